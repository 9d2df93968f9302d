import type { Application } from "@overseas/domain/applications/application";
import { markApplicationSeen } from "@overseas/domain/applications/endpoints";
import { latestSeq } from "@overseas/domain/applications/history";
import { useEffect, useState } from "react";
import { useIsAttended } from "@/ui/use-is-attended";
import { useIsOnline } from "@/ui/use-is-online";
import { hasNews } from "./has-news";
import { useApplicationChange } from "./use-application-change";

/**
 * Tells the server what the student has had on screen. Returns the mark as it was
 * when they arrived, so that "New" stays up for as long as they are reading.
 */
export function useSeenMark(application: Application): number {
  const [markOnArrival] = useState(application.seen_seq);
  const { mutate } = useApplicationChange(markApplicationSeen, ({ params, body }) => ({
    applicationId: params.id,
    isIn: ({ seen_seq }) => seen_seq >= body.seq,
  }));
  const isAttended = useIsAttended();
  const isOnline = useIsOnline();
  const shouldMark = isAttended && isOnline && hasNews(application);
  const { id } = application;
  const seq = latestSeq(application);

  useEffect(() => {
    if (shouldMark) mutate({ params: { id }, body: { seq } });
  }, [shouldMark, id, seq, mutate]);
  return markOnArrival;
}
