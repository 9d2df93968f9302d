import { useColorScheme } from "react-native";
import { type Colors, palettes } from "./tokens";

/** The palette of the system's mode, which follows it as it changes. */
export function useColors(): Colors {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}
