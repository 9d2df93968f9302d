import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

export const hasGlass = isLiquidGlassAvailable();

export function Glass({ style }: Pick<ViewProps, "style">): ReactElement {
  return <GlassView pointerEvents="none" style={style} />;
}
