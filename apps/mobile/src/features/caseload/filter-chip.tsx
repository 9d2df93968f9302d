import { useLingui } from "@lingui/react/macro";
import { type ReactElement, type ReactNode, useState } from "react";
import { Chip } from "@/ui/chip";
import { ChoiceSheet } from "@/ui/choice-sheet";
import type { Option } from "@/ui/option";

interface FilterChipProps<Value extends string> {
  name: string;
  options: readonly (Option<Value> & { subtitle?: string; leading?: ReactNode })[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A filter with too many choices for a chip each. It reads as its name until one is chosen. */
export function FilterChip<Value extends string>({
  name,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <Chip
        label={chosen ?? name}
        aria-label={chosen && `${name}: ${chosen}`}
        selected={value !== undefined}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet<Value | "">
          title={name}
          options={[{ value: "", label: t`Any` }, ...options]}
          value={value ?? ""}
          onChoose={(choice) => onChange(choice || undefined)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
