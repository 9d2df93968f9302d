import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCovered } from "./overlay";

const DOUBLE_TAP_MS = 400;

/** Takes the second half of a double tap that closed the last overlay, which would land on whatever lay under it. */
export function TapShield(): ReactElement | null {
  const isCovered = useIsCovered();
  const [wasCovered, setWasCovered] = useState(false);
  if (isCovered && !wasCovered) setWasCovered(true);
  const isUp = wasCovered && !isCovered;

  useEffect(() => {
    if (!isUp) return undefined;
    const timer = setTimeout(() => setWasCovered(false), DOUBLE_TAP_MS);
    return (): void => clearTimeout(timer);
  }, [isUp]);

  return isUp ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
