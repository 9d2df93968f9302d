import type { Thread } from "@overseas/client/messages/thread";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect, useState } from "react";
import type { ThreadRow } from "./thread-rows";

/** At least this much of a bubble's foot holds its time, and no words. */
export const BUBBLE_FOOT = 32;
/** The padding above a bubble's first line. */
const BUBBLE_HEAD = 8;

type List = FlashListRef<ThreadRow>;

interface Options {
  thread: Thread;
  list: RefObject<List | null>;
  rows: ThreadRow[];
  /** From the last scroll event. The list's own figure may be a place that it was too short to reach. */
  offset: RefObject<number>;
  /** False until the list has found its place, and so can be measured. */
  isPlaced: boolean;
  /** False while the list is covered, hidden or in the background. */
  isAttended: boolean;
  /** How much of the list's foot lies under floating buttons. */
  hiddenBelow: number;
}

interface Looking {
  /** Call it whenever the rows may have moved. */
  look: () => void;
  /** The first message that is not above the screen. */
  topSeq: number;
  seenThrough: () => number;
}

interface Survey extends Pick<Looking, "topSeq"> {
  seqs: number[];
}

/**
 * The indices of the rows between two heights, found from the list's own first visible row.
 * Asking for the layout of a row that is not yet measured changes its height, and can make the list jump.
 */
function rowsBetween(list: List, top: number, bottom: number): number[] {
  let index = Math.max(0, list.getFirstVisibleIndex());
  while (index > 0 && (list.getLayout(index)?.y ?? 0) > top) index -= 1;
  const indices: number[] = [];
  for (let layout; (layout = list.getLayout(index)); index += 1) {
    if (layout.y + layout.height >= top) indices.push(index);
    if (layout.y + layout.height >= bottom) break;
  }
  return indices;
}

/** A message is on screen when all its words are, or enough from its first to fill half the list. */
function survey(list: List, rows: ThreadRow[], offset: number, hiddenBelow: number): Survey {
  const { height } = list.getWindowSize();
  const top = offset - list.getFirstItemOffset();
  const bottom = top + height - hiddenBelow;
  const near = rowsBetween(list, top, top + height).flatMap((index) => {
    const [row, layout] = [rows[index], list.getLayout(index)];
    if (!layout || row?.kind !== "message" || row.entry.seq === undefined) return [];
    const [from, to] = [layout.y + BUBBLE_HEAD, layout.y + layout.height - BUBBLE_FOOT];
    const isAbove = from < top;
    const isShown = !isAbove && Math.min(to, from + height / 2) <= bottom;
    return { seq: row.entry.seq, isShown, isAbove };
  });
  return {
    seqs: near.filter(({ isShown }) => isShown).map(({ seq }) => seq),
    topSeq: near.find(({ isAbove }) => !isAbove)?.seq ?? (near.at(-1)?.seq ?? Infinity) + 1,
  };
}

/** Tells a thread which of its messages are before the reader's eyes. */
export function useGaze({
  thread,
  list,
  rows,
  offset,
  isPlaced,
  isAttended,
  hiddenBelow,
}: Options): Looking {
  const [gaze] = useState(() => thread.newGaze());
  const [topSeq, setTopSeq] = useState(0);

  function restGaze(): Survey | undefined {
    const view =
      isPlaced && list.current
        ? survey(list.current, rows, offset.current, hiddenBelow)
        : undefined;
    gaze.restOn(view && isAttended ? view.seqs : []);
    return view;
  }

  function look(): void {
    const view = restGaze();
    if (view) setTopSeq(view.topSeq);
  }

  useLayoutEffect(() => void restGaze());
  useLayoutEffect(() => (): void => gaze.restOn([]), [gaze]);
  return { look, topSeq, seenThrough: () => thread.seenThrough(gaze.seqs) };
}
