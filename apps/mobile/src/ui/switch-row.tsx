import type { ReactElement } from "react";
import { Switch } from "react-native";
import { Row } from "./row";
import { palettes } from "./tokens";
import { useColors } from "./use-colors";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.outline, true: colors.blue }}
          thumbColor={palettes.light.card}
          // The web has a second colour for the thumb, which is teal unless told.
          {...{ activeThumbColor: palettes.light.card }}
        />
      }
    />
  );
}
