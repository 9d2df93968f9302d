import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { KeyboardProvider } from "@/device/keyboard";
import { TopLayerHost } from "@/device/top-layer";
import { BaseProvider } from "./base-provider";
import { ConfirmHost } from "./confirm";
import { TapShield } from "./tap-shield";
import { palettes } from "./tokens";
import { useColors } from "./use-colors";

/** Everything that the kit needs around it. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colors === palettes.dark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
    },
  };
  return (
    <BaseProvider>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <TopLayerHost>{children}</TopLayerHost>
        </ThemeProvider>
        <TapShield />
        <ConfirmHost />
        <StatusBar style="auto" />
      </KeyboardProvider>
    </BaseProvider>
  );
}
