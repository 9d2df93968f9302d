import { useEffect, useEffectEvent } from "react";

/** What lies over the page, topmost last. */
const closers: (() => void)[] = [];

// A browser without the Navigation API leaves the page, as does a second Back with no tap between.
globalThis.navigation?.addEventListener("navigate", (event) => {
  const close = closers.at(-1);
  if (!close || event.navigationType !== "traverse") return;
  if (!event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  close();
});

/** While the caller is mounted, the browser's Back closes it and the page stays, as on Android. */
export function useBrowserBack(close: () => void): void {
  const onBack = useEffectEvent(close);
  useEffect(() => {
    const closer = (): void => onBack();
    closers.push(closer);
    return (): void => void closers.splice(closers.indexOf(closer), 1);
  }, []);
}
