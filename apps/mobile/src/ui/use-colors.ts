import { Appearance } from "react-native";
import { create } from "zustand";
import { type Colors, palettes } from "./tokens";

// One listener for the whole app. On the web, `useColorScheme` listens anew at every render,
// so a component whose parent has just redrawn it can miss the change and stay in the old mode.
const useIsDark = create(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark", true));

/** The palette of the system's mode, which follows it as it changes. */
export function useColors(): Colors {
  return useIsDark() ? palettes.dark : palettes.light;
}
