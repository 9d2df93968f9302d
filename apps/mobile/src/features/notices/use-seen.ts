import type { NoticeKind } from "@overseas/domain/notices/notice";
import { useEffect } from "react";
import { useIsAttended } from "@/ui/use-is-attended";
import { useIsOnline } from "@/ui/use-is-online";
import { useMarkSeen, useNotices } from "./use-notices";

interface Shown {
  kind: NoticeKind;
  /** On a counsellor's page of one student. */
  student_id?: string;
}

/** Says that this screen shows every subject of a kind, which settles their notices while someone is looking. */
export function useSeen({ kind, student_id }: Shown, isShown = true): void {
  const { mutate } = useMarkSeen();
  const isAttended = useIsAttended();
  const isOnline = useIsOnline();
  const unseen = useNotices()
    .filter((notice) => notice.kind === kind && (!student_id || notice.student_id === student_id))
    .map(({ id }) => id)
    .join();
  const toSettle = isShown && isAttended && isOnline ? unseen : "";

  useEffect(() => {
    if (toSettle) mutate({ body: { ids: toSettle.split(",") } });
  }, [toSettle, mutate]);
}
