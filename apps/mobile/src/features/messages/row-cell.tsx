import { type ReactElement, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * A browser reports a cell's size a tick late, to the handler of the row that the cell held then.
 * FlashList throws if that row has since gone (Shopify/flash-list#2291), so the present one is told.
 */
export function RowCell({ onLayout, ...props }: ViewProps): ReactElement {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
  }, [onLayout]);
  return <View {...props} onLayout={(event) => present.current?.(event)} />;
}
