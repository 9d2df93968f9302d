import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/device/use-announcement";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { radius, space, type Tone } from "./tokens";
import { useColors } from "./use-colors";

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconSource;
}

/** A red banner interrupts a screen reader; the others wait their turn. */
export function Banner({ text, tone = "amber", icon }: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(text);
  return (
    <View
      role={tone === "red" ? "alert" : "status"}
      aria-live={tone === "red" ? "assertive" : "polite"}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      {icon && <Icon icon={icon} size={16} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
    borderRadius: radius.card,
  },
});
