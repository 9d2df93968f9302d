import { useEffect, useId } from "react";
import { create } from "zustand";

/** Makes a hook that tells each component using it whether one mounted later lies over it. */
export function createPile(): () => boolean {
  const usePile = create<string[]>(() => []);
  return function useIsCovered(): boolean {
    const id = useId();
    useEffect(() => {
      usePile.setState((ids) => [...ids, id], true);
      return (): void => usePile.setState((ids) => ids.filter((other) => other !== id), true);
    }, [id]);
    return usePile((ids) => ids.slice(0, -1).includes(id));
  };
}
