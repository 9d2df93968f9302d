import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { ScrollView, StyleSheet, type ViewProps } from "react-native";
import { Stack } from "./stack";
import { space } from "./tokens";
import { useIsWide } from "./use-is-wide";

interface ChipLineProps extends Pick<ViewProps, "role" | "children"> {
  /** Names the line for screen readers. */
  label: string;
  /** Wrap onto more lines instead of scrolling. Wide windows always do, for the mouse's sake. */
  wrap?: boolean;
  /** The end to scroll to, for a chosen chip that may be out of sight. */
  shownEnd?: "first" | "last";
}

/** Chips in a line that scrolls to the screen's edges. */
export function ChipLine({
  label,
  wrap,
  shownEnd,
  role = "group",
  children,
}: ChipLineProps): ReactElement {
  const wraps = useIsWide() || wrap;
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (shownEnd === "first") scroller.current?.scrollTo({ x: 0 });
    if (shownEnd === "last") scroller.current?.scrollToEnd();
  }, [shownEnd]);

  const chips = (
    <Stack row wrap={wraps} gap="sm" role={role} aria-label={label}>
      {children}
    </Stack>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  // The vertical padding leaves room for the focus ring.
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
