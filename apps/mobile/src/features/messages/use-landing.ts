import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useEffectEvent, useState } from "react";
import type { ThreadRow } from "./thread-rows";

/** A little of what came before stays in view above the divider or a search result. */
export const LEAD_IN = -72;
/** Longer than the 100 ms for which a new FlashList repeats its first scroll. */
const HOLD_MS = 150;
/** A list that still has not arrived is being scrolled by a wheel or a key, which send no drag event. */
const MOST_HOLDS = 4;

interface Options {
  list: RefObject<FlashListRef<ThreadRow> | null>;
  rows: ThreadRow[];
  /** The row that a new list opens at. */
  first: ThreadRow | undefined;
  isAttended: boolean;
  /** Whether the last scroll event came from where the list belongs. */
  hasArrived: () => boolean;
  onLanded: () => void;
}

interface Landing {
  /** Meanwhile the list's scrolling is not the reader's, and says nothing of what they see or want. */
  isLanding: boolean;
  landOn: (row: ThreadRow) => void;
  /** The offset of the row while the list lands. Ask whenever the rows may have moved. */
  aim: () => number | undefined;
  onLoad: () => void;
  letGo: () => void;
}

/**
 * A list moves to a row by guessed heights, which one long message puts out by screens.
 * A landing lasts until the list is there, and measuring the rows around no longer moves it.
 */
export function useLanding({
  list,
  rows,
  first,
  isAttended,
  hasArrived,
  onLanded,
}: Options): Landing {
  const [goal, setGoal] = useState(first && { key: first.key, holds: 1 });
  const [lastAim, setLastAim] = useState<number>();
  const [isLoaded, setIsLoaded] = useState(false);
  const index = goal ? rows.findIndex(({ key }) => key === goal.key) : -1;

  function onLoad(): void {
    // A new list that opens at a tall row can lay the later ones over it (Shopify/flash-list#2307).
    const [row, next] = [list.current?.getLayout(index), list.current?.getLayout(index + 1)];
    const overlap = row && next ? row.y + row.height - next.y : 0;
    if (overlap > 1) list.current?.clearLayoutCacheOnUpdate();
    setIsLoaded(true);
  }

  function aim(): number | undefined {
    if (!goal || !list.current) return undefined;
    const layout = list.current.getLayout(index);
    const offset = layout && Math.max(0, list.current.getFirstItemOffset() + layout.y + LEAD_IN);
    setLastAim(offset);
    return offset;
  }

  function letGo(): void {
    if (goal) onLanded();
    setGoal(undefined);
  }

  const onStill = useEffectEvent(() => {
    if (goal && goal.holds < MOST_HOLDS && !hasArrived())
      setGoal({ ...goal, holds: goal.holds + 1 });
    else letGo();
  });
  useEffect(() => {
    if (!goal || !isLoaded || !isAttended) return undefined;
    const timer = setTimeout(onStill, HOLD_MS);
    return (): void => clearTimeout(timer);
  }, [goal, isLoaded, isAttended, lastAim]);

  return {
    isLanding: goal !== undefined,
    landOn: ({ key }) => setGoal({ key, holds: 1 }),
    aim,
    onLoad,
    letGo,
  };
}
