import { useWindowDimensions } from "react-native";

/** In points of text. A laptop's window has this much, and a tablet's does not. */
const DESK_WIDTH = 1260;

/** Whether there is room for Due's table, and for a button beside a student's sections. */
export function useIsDesk(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= DESK_WIDTH;
}
