import { useWindowDimensions } from "react-native";

/** The window's width, in points of text, below which a long word no longer fits beside a picture. */
const ROOMY_WIDTH = 260;

/** Whether large text has left so little room that decoration should give way to words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
