import { Appearance } from "react-native";
import { create } from "zustand";
import { type Colors, palettes } from "./tokens";

// Asked once, then told. `useColorScheme` asks at every render, and in Chromium a render just
// as the mode switched left the screen in the old one.
const useIsDark = create(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark", true));

/** The palette of the system's mode, which follows it as it changes. */
export function useColors(): Colors {
  return useIsDark() ? palettes.dark : palettes.light;
}
