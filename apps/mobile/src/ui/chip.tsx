import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { size, space } from "./tokens";
import { type Action, Touchable } from "./touchable";
import { useColors } from "./use-colors";

interface ChipProps extends Action {
  label: string;
  /** Leave it out for a chip that acts rather than toggles. */
  selected?: boolean;
  icon?: IconSource;
  disabled?: boolean;
  /** For a chip that switches between the sections of a page. */
  role?: "tab";
  "aria-label"?: string;
}

/** A toggle button is "pressed" in ARIA, and "selected" on phones. */
const CHOSEN = Platform.OS === "web" ? "aria-pressed" : "aria-selected";

export function Chip({ label, selected, icon, ...rest }: ChipProps): ReactElement {
  const colors = useColors();
  const restingColor = rest.disabled ? "muted" : "ink";
  const color = selected ? "page" : restingColor;
  return (
    <Touchable
      {...rest}
      {...{ [rest.role === "tab" ? "aria-selected" : CHOSEN]: selected }}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.ink, borderColor: colors.ink }
          : { backgroundColor: colors.card, borderColor: colors.hairline },
        rest.disabled && styles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: size.target,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: size.control / 2,
    borderWidth: 1,
  },
  disabled: { opacity: 0.6 },
});
