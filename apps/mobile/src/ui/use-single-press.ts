import { useRef, useState } from "react";

/** Runs a handler, and ignores further presses until the promise that it returns has settled. */
export function useSinglePress(onPress?: () => unknown): { press: () => void; pending: boolean } {
  // State alone would miss a second press that comes before the next render.
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  function press(): void {
    if (running.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setPending(true);
    void result.finally(() => {
      running.current = false;
      setPending(false);
    });
  }

  return { press, pending };
}
