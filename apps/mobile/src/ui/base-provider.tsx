import "./activate-english";
import { DMMono_400Regular } from "@expo-google-fonts/dm-mono/400Regular";
import { DMMono_500Medium } from "@expo-google-fonts/dm-mono/500Medium";
import { DMSerifDisplay_400Regular } from "@expo-google-fonts/dm-serif-display/400Regular";
import { i18n } from "@lingui/core";
import { I18nProvider } from "@lingui/react";
import { FontDisplay, useFonts } from "expo-font";
import type { ReactElement, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastLayer } from "@/device/toast-layer";
import { fonts, radius, size } from "./tokens";
import { useColors } from "./use-colors";

const FONT_FILES = {
  DMMono_400Regular: { uri: DMMono_400Regular, display: FontDisplay.SWAP },
  DMMono_500Medium: { uri: DMMono_500Medium, display: FontDisplay.SWAP },
  DMSerifDisplay_400Regular: { uri: DMSerifDisplay_400Regular, display: FontDisplay.SWAP },
};

/** As much of `UiProvider` as Sign in needs. On the web, the router's own safe area is always zero. */
export function BaseProvider({ children }: { children: ReactNode }): ReactElement | null {
  const colors = useColors();
  const [loaded, failure] = useFonts(FONT_FILES);
  // Without its fonts the app still works, in the system's. A browser swaps them in as they come.
  if (!loaded && !failure && process.env.EXPO_OS !== "web") return null;

  const toastLook = {
    color: colors.ink,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radius.card,
    fontFamily: fonts.monoMedium,
    fontSize: 14,
  };
  const actionLook = {
    color: colors.page,
    backgroundColor: colors.ink,
    borderRadius: radius.pill,
    height: size.target,
  };
  return (
    <SafeAreaProvider>
      <ToastLayer look={toastLook} actionLook={actionLook}>
        <I18nProvider i18n={i18n}>{children}</I18nProvider>
      </ToastLayer>
    </SafeAreaProvider>
  );
}
