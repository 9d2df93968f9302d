import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Glass, hasGlass } from "@/device/glass";
import { Icon, type IconSource } from "./icon";
import { radius, size } from "./tokens";
import { type Action, Touchable } from "./touchable";
import { useColors } from "./use-colors";
import { useSinglePress } from "./use-single-press";

interface IconButtonProps extends Action {
  icon: IconSource;
  /** Spoken in place of the icon. */
  label: string;
  variant?: "floating" | "primary" | "plain";
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "floating",
  onPress,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const { press } = useSinglePress(onPress);
  const glass = variant === "floating" && hasGlass;
  const looks = {
    floating: {
      backgroundColor: colors.card,
      borderColor: colors.hairline,
      borderWidth: 1,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    primary: { backgroundColor: colors.ink },
    plain: null,
  };
  return (
    <Touchable
      {...rest}
      aria-label={label}
      onPress={press}
      style={[styles.button, !glass && looks[variant], rest.disabled && styles.disabled]}
    >
      {glass && <Glass style={[StyleSheet.absoluteFill, styles.button]} />}
      <Icon icon={icon} color={variant === "primary" ? "page" : "ink"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
