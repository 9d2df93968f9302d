import { useState } from "react";
import { create } from "zustand";

/** Longer than the gap of a double tap. */
const SETTLE_MS = 600;

const useWasJustPressed = create(() => false);
let settling: ReturnType<typeof setTimeout> | undefined;

/** Every control says when it is pressed. */
export function notePress(): void {
  clearTimeout(settling);
  useWasJustPressed.setState(true, true);
  settling = setTimeout(() => useWasJustPressed.setState(false, true), SETTLE_MS);
}

/**
 * Holds what decides a list's order as it was until a moment after the last press, so that a second
 * tap cannot land on another row. A first value shows at once, and so does one for a new `view`,
 * such as a filter that the person chose. `value` must keep its identity between renders.
 */
export function useSteady<Value>(value: Value, view?: string): Value {
  const [shown, setShown] = useState({ value, view });
  const isSameView = shown.view === view;
  const isHeld = useWasJustPressed(
    (wasJustPressed) =>
      wasJustPressed && isSameView && shown.value !== undefined && shown.value !== value,
  );
  if (isHeld) return shown.value;
  if (shown.value !== value || !isSameView) setShown({ value, view });
  return value;
}
