import { useEffect, useId } from "react";
import { create } from "zustand";

/** Makes a hook that tells each component using it whether one mounted later lies over it. */
export function createOverlayStack(): () => boolean {
  const useOverlays = create<string[]>(() => []);
  return function useIsCovered(): boolean {
    const id = useId();
    useEffect(() => {
      useOverlays.setState((ids) => [...ids, id], true);
      return (): void => useOverlays.setState((ids) => ids.filter((other) => other !== id), true);
    }, [id]);
    return useOverlays((ids) => ids.slice(0, -1).includes(id));
  };
}
