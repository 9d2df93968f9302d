import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { type Colors, fonts } from "./tokens";
import { useColors } from "./use-colors";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: keyof Colors;
}

export function Text({ variant = "body", color = "ink", style, ...rest }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      {...rest}
      style={[styles.text, textStyles[variant], { color: colors[color] }, style]}
    />
  );
}

const textStyles = StyleSheet.create({
  title: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 29 },
  subheading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 21 },
  strong: { fontFamily: fonts.monoMedium, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.monoMedium, fontSize: 12, lineHeight: 18 },
});

const styles = StyleSheet.create({
  // Beside an icon or a tag, text wraps instead of pushing its neighbour off the screen.
  text: { flexShrink: 1 },
});
