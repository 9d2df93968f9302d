import type { ReactElement } from "react";
import { Chip } from "./chip";
import { ChipLine } from "./chip-line";
import type { Option } from "./option";

interface ChipGroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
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
  return (
    <ChipLine label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipLine>
  );
}
