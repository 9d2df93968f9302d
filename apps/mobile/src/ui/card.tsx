import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { radius, space, type Tone } from "./tokens";
import { type Action, Touchable } from "./touchable";
import { useColors } from "./use-colors";

interface CardProps extends Action {
  children: ReactNode;
  /** Colours the bar on the leading edge. Say the state in words too. */
  tone?: Tone;
  "aria-label"?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** With `href` or `onPress` the whole card is one control, so it must hold no other. */
export function Card({ children, tone, href, onPress, style, ...rest }: CardProps): ReactElement {
  const colors = useColors();
  const look = [styles.card, { backgroundColor: colors.card, borderColor: colors.hairline }, style];
  const bar = tone && <View style={[styles.bar, { backgroundColor: colors[tone] }]} />;
  if (href === undefined && onPress === undefined) {
    return (
      <View role={rest["aria-label"] === undefined ? undefined : "group"} {...rest} style={look}>
        {bar}
        {children}
      </View>
    );
  }
  return (
    <Touchable {...rest} href={href} onPress={onPress} style={look}>
      {bar}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: "hidden",
  },
  bar: { position: "absolute", top: 0, bottom: 0, start: 0, width: 4 },
});
