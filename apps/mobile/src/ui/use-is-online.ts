import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (notify: () => void): (() => void) => onlineManager.subscribe(notify);
const isOnline = (): boolean => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
