import type { ComponentRef, ReactElement, ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "./tokens";
import { useColors } from "./use-colors";

export type Pane = ComponentRef<typeof View>;

interface TwoPanesProps {
  list: ReactNode;
  /** Shown in the middle of the second pane while nothing is open. */
  vacant: ReactNode;
  /** What is open beside the list. */
  children?: ReactNode;
  /** Focus it on opening a row, so that the keyboard goes on from there. */
  paneRef?: Ref<Pane>;
}

/** A wide window's list, with the open row's page beside it. */
export function TwoPanes({ list, vacant, children, paneRef }: TwoPanesProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.panes, { backgroundColor: colors.page }]}>
      <View style={[styles.list, { borderColor: colors.hairline }]}>{list}</View>
      <View ref={paneRef} tabIndex={-1} style={[styles.page, !children && styles.vacant]}>
        {children || vacant}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  list: { width: "31%", minWidth: 400, maxWidth: 480, borderEndWidth: 1 },
  page: { flex: 1, outlineWidth: 0 },
  vacant: { alignItems: "center", justifyContent: "center", padding: space.xl },
});
