import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "./tokens";
import { useColors } from "./use-colors";

/** A sunken panel inside a card, for a note or a piece of advice. */
export function Well({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return <View style={[styles.well, { backgroundColor: colors.well }]}>{children}</View>;
}

const styles = StyleSheet.create({
  well: { gap: space.xs, padding: space.md, borderRadius: radius.tile },
});
