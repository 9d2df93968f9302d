import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, size, type Tone } from "./tokens";
import { useColors } from "./use-colors";

/** The tinted square behind an icon or initials. */
export function Tile({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
  },
});
