import "./activate-english";
import { DMMono_400Regular } from "@expo-google-fonts/dm-mono/400Regular";
import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { useFonts } from "expo-font";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Toaster } from "sonner-native";
import { KeyboardProvider } from "@/device/keyboard";
import { ConfirmHost } from "./confirm";
import { textStyles } from "./text";
import { palettes, radius } from "./tokens";
import { useColors } from "./use-colors";

/** Everything that the kit needs around it. The router already supplies the safe area. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColors();
  const [loaded, failure] = useFonts({
    DMMono_400Regular,
    DMMono_500Medium,
    DMSerifDisplay_400Regular,
  });
  // Without its fonts the app still works, in the system's.
  if (!loaded && !failure) return null;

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
    <GestureHandlerRootView role="main" style={[styles.root, { backgroundColor: colors.page }]}>
      <I18nProvider i18n={i18n}>
        <KeyboardProvider>
          <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
          <ConfirmHost />
          <Toaster
            theme="system"
            closeButton={false}
            toastOptions={{
              style: { ...styles.toast, backgroundColor: colors.card, borderColor: colors.outline },
              titleStyle: { ...textStyles.strong, fontWeight: "normal", color: colors.ink },
              descriptionStyle: { ...textStyles.caption, color: colors.muted },
            }}
          />
          <StatusBar style="auto" />
        </KeyboardProvider>
      </I18nProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  toast: { borderRadius: radius.card, borderWidth: 1 },
});
