import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import type { Colors } from "./tokens";
import { useColors } from "./use-colors";

/** A Tabler icon, imported by its own path so that the rest stay out of the bundle. */
export type IconSource = ComponentType<{ color: string; size: number; strokeWidth: number }>;

interface IconProps {
  icon: IconSource;
  size?: number;
  color?: keyof Colors;
}

/** Decoration: the word beside it, or the control around it, carries the meaning. */
export function Icon({ icon: Glyph, size = 20, color = "ink" }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={size < 18 ? 2.2 : 1.9} />
    </View>
  );
}
