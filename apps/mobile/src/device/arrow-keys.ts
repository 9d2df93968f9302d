import type { ViewProps } from "react-native";

/** Props for a list whose rows are walked with the arrow keys. Phones move focus by themselves. */
export const walkedByArrowKeys: ViewProps = {};

/** Props for each row of such a list. */
export const arrowKeyRow: ViewProps = {};
