import { createContext, type ReactElement, use, useId, useLayoutEffect } from "react";
import { create } from "zustand";
import { TopLayer } from "@/device/top-layer";
import type { TopLayerProps } from "@/device/top-layer-props";

/** The open overlays, topmost last. */
const useOverlays = create<string[]>(() => []);
const EnclosingOverlay = createContext<string | undefined>(undefined);

/** Whether a sheet, question or viewer lies over the caller. */
export function useIsCovered(): boolean {
  const enclosing = use(EnclosingOverlay);
  return useOverlays((ids) => ids.length > 0 && ids.at(-1) !== enclosing);
}

/** Lies over the whole app for as long as it is mounted. */
export function Overlay({ children, ...layer }: Omit<TopLayerProps, "covered">): ReactElement {
  const id = useId();
  const covered = useOverlays((ids) => ids.slice(0, -1).includes(id));
  useLayoutEffect(() => {
    useOverlays.setState((ids) => [...ids, id], true);
    return (): void => useOverlays.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return (
    <TopLayer {...layer} covered={covered}>
      <EnclosingOverlay value={id}>{children}</EnclosingOverlay>
    </TopLayer>
  );
}
