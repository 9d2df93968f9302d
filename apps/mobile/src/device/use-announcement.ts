import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Pair it with `aria-live`, which browsers and Android act on but iOS ignores. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
}
