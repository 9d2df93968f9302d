import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { type Colors, size, space } from "./tokens";
import { type Action, Touchable } from "./touchable";
import { useColors } from "./use-colors";
import { useIsCramped } from "./use-is-cramped";
import { useSinglePress } from "./use-single-press";

type Variant = "primary" | "secondary" | "destructive" | "plain";
type Look = { text: keyof Colors; fill?: keyof Colors; border?: keyof Colors };

interface ButtonProps extends Action {
  label: string;
  variant?: Variant;
  icon?: IconSource;
  /** As wide as its label and 44 high, for use inside cards and rows. */
  compact?: boolean;
  /** Also shown by itself while a promise from `onPress` is pending. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name, for a label that repeats down a list. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

const LOOKS: Record<Variant | "disabled", Look> = {
  primary: { text: "page", fill: "ink" },
  secondary: { text: "ink", fill: "well", border: "hairline" },
  destructive: { text: "red", fill: "redTint" },
  plain: { text: "blue" },
  disabled: { text: "muted", border: "hairline" },
};

export function Button({
  label,
  variant = "primary",
  icon,
  compact,
  busy,
  disabled,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const cramped = useIsCramped();
  const { press, pending } = useSinglePress(onPress);
  const working = busy === true || pending;
  const { text, fill, border } = LOOKS[disabled ? "disabled" : variant];
  return (
    <Touchable
      {...rest}
      disabled={disabled}
      aria-busy={working}
      // A busy button stays enabled, since disabling it would drop the keyboard's focus.
      onPress={working ? undefined : press}
      style={[
        styles.button,
        compact && styles.compact,
        {
          backgroundColor: fill && colors[fill],
          borderColor: border ? colors[border] : "transparent",
        },
        style,
      ]}
    >
      {working ? (
        <ActivityIndicator aria-hidden size="small" color={colors[text]} />
      ) : (
        icon && !cramped && <Icon icon={icon} size={compact ? 16 : 18} color={text} />
      )}
      <Text variant={compact ? "captionStrong" : "strong"} color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: size.control,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    // A pill on one line, and still clear of the words on several.
    borderRadius: size.control / 2,
    borderWidth: 1,
  },
  compact: { minHeight: size.target, paddingHorizontal: 14, alignSelf: "flex-start" },
  label: { textAlign: "center" },
});
