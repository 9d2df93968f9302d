import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { space } from "./tokens";

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side, centred on one line. */
  row?: boolean;
  wrap?: boolean;
  /** Push the first and last child to opposite ends. */
  spread?: boolean;
  /** Take the room that siblings leave. */
  fill?: boolean;
}

/** Lays children out with a gap from the spacing scale. */
export function Stack({
  gap = "md",
  row,
  wrap,
  spread,
  fill,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap] },
        row && styles.row,
        wrap && styles.wrap,
        spread && styles.spread,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  fill: { flex: 1 },
});
