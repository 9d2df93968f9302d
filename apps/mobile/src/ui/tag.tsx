import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { radius, space, type Tone } from "./tokens";
import { useColors } from "./use-colors";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactElement {
  const colors = useColors();
  return (
    // The outer row keeps the pill as wide as its word inside a column.
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && <Icon icon={icon} size={14} color={tone} />}
        <Text variant="captionStrong" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  tag: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
});
