import type { Application } from "@overseas/domain/applications/application";
import { markApplicationSeen } from "@overseas/domain/applications/endpoints";
import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useIsOnline } from "@/ui/use-is-online";
import { hasNews } from "./urgency";
import { useApplicationChange } from "./use-applications";

const watchForeground = (notify: () => void): (() => void) => focusManager.subscribe(notify);

/**
 * Tells the server what the student has had on screen. Returns the mark as it was
 * when they arrived, so that "New" stays up for as long as they are reading.
 */
export function useSeenMark(application: Application): number {
  const [markOnArrival] = useState(application.seen_seq);
  const { mutate } = useApplicationChange(markApplicationSeen);
  const inForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldMark = isFocused && inForeground && isOnline && hasNews(application);
  const { id } = application;
  const seq = application.events.length;

  useEffect(() => {
    if (shouldMark) mutate({ params: { id }, body: { seq } });
  }, [shouldMark, id, seq, mutate]);
  return markOnArrival;
}
