import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Stack } from "./stack";
import { space } from "./tokens";
import { useIsWide } from "./use-is-wide";

/** Two columns in a wide window, and one above the other on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
  const wide = useIsWide();
  return (
    <Stack style={wide && styles.wide}>
      <Stack fill={wide}>{left}</Stack>
      <Stack fill={wide}>{right}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: "row", alignItems: "flex-start", gap: space.lg },
});
