import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { useIsCovered } from "./overlay";

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** Whether this screen is the one showing, with nothing over it, in an app that is in the foreground. */
export function useIsAttended(): boolean {
  const isForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const isCovered = useIsCovered();
  return useIsFocused() && isForeground && !isCovered;
}
