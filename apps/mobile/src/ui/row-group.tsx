import type { ReactElement, ReactNode } from "react";
import { Children, isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./card";
import { space } from "./tokens";
import { useColors } from "./use-colors";

/** Rows in one card, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColors();
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  if (rows.length === 0) return null;
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.later, { borderColor: colors.hairline }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: space.xs },
  later: { borderTopWidth: 1 },
});
