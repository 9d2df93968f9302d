import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);
const isOnline = (): boolean => onlineManager.isOnline();

/** Whether our server answers, whatever the system says of the network. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
