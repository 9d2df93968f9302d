import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "./tokens";

interface WrapItemProps {
  /** The least that it needs at the usual text size. Larger text needs more. */
  width: number;
  children: ReactNode;
}

/** Shares a line of a wrapping `Stack` while its words fit, and otherwise takes the next line. */
export function WrapItem({ width, children }: WrapItemProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.item, { flexBasis: width * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({ item: { flexGrow: 1, flexShrink: 1, gap: space.xxs } });
