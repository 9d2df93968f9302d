import IconSquare from "@tabler/icons-react-native/IconSquare";
import IconSquareCheck from "@tabler/icons-react-native/IconSquareCheck";
import type { ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { Icon } from "./icon";
import { Stack } from "./stack";
import { Text } from "./text";
import { radius, size, space } from "./tokens";
import { Touchable } from "./touchable";

interface CheckRowProps {
  title: string;
  subtitle?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** One of several things that can be ticked. */
export function CheckRow({ title, subtitle, checked, onChange }: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      // On the web, Pressable answers to Space only if it is a button.
      onKeyDown={(event) => {
        if (Platform.OS !== "web" || event.nativeEvent.key !== " ") return;
        event.preventDefault();
        onChange(!checked);
      }}
      style={styles.row}
    >
      <Icon
        icon={checked ? IconSquareCheck : IconSquare}
        color={checked ? "blue" : "outline"}
        size={24}
      />
      <Stack fill gap="xxs">
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.control,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
});
