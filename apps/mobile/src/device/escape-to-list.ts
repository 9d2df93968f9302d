import type { ViewProps } from "react-native";

/** Props for a list and the page beside it, so that Escape takes the keyboard back to the open row. */
export const escapesToList: ViewProps = {};
