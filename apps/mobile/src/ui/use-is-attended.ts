import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether this screen is the one showing, in an app that is in the foreground. */
export function useIsAttended(): boolean {
  const isForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}
