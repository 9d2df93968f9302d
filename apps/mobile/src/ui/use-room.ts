import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

interface Room {
  /** In points of text, so larger text has less. It is the window's until the view is laid out. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The width of a view that may have only part of the window, such as a pane beside a list. */
export function useRoom(): Room {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<number>();
  return {
    width: (measured ?? window.width) / window.fontScale,
    // A screen under another measures as nothing.
    onLayout: ({ nativeEvent: { layout } }) => setMeasured((last) => layout.width || last),
  };
}
