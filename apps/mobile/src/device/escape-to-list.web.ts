import type { KeyboardEvent } from "react";

export const escapesToList = {
  // A text box keeps its keys from bubbling.
  onKeyDownCapture({ key, target, currentTarget, nativeEvent }: KeyboardEvent<HTMLElement>): void {
    // A sheet's keys come this way too, though it is drawn elsewhere in the page.
    if (key !== "Escape" || nativeEvent.isComposing || !currentTarget.contains(target as Node))
      return;
    const rows = [...currentTarget.querySelectorAll<HTMLElement>("[data-row] button")];
    (rows.find((row) => row.ariaCurrent === "true") ?? rows[0])?.focus();
  },
};
