import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "./chip";
import type { Option } from "./option";
import { Stack } from "./stack";
import { space } from "./tokens";
import { useIsWide } from "./use-is-wide";

interface ChipGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Wrap onto more lines instead of scrolling. Wide windows always do, for the mouse's sake. */
  wrap?: boolean;
}

/** One choice among a few, in a line that scrolls to the screen's edges. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipGroupProps<Value>): ReactElement {
  const wide = useIsWide();
  const wraps = wrap === true || wide;
  const chips = (
    <Stack row wrap={wraps} gap="sm" role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Stack>
  );
  if (wraps) return chips;
  return (
    <ScrollView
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
