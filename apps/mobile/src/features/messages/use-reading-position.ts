import type { Thread } from "@overseas/client/messages/thread";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import {
  type ComponentRef,
  type RefObject,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import type { ScrollView } from "react-native";
import { putRowsInReadingOrder } from "@/device/reading-order";
import type { ThreadRow } from "./thread-rows";
import { BUBBLE_FOOT, useGaze } from "./use-gaze";

/** The list follows new messages while the last one's words are in view. */
const NEAR_END = BUBBLE_FOOT;
/** How long the list must hold still before it is measured and put in order. */
const SETTLE_MS = 250;
/** A little of what came before stays in view above the divider or a search result. */
const LEAD_IN = -72;
/** The next page is asked for this many screens before the list runs out. */
const SCREENS_AHEAD = 1.5;

interface Options {
  thread: Thread;
  state: ThreadState;
  rows: ThreadRow[];
  isAttended: boolean;
  /** Of those that float over the foot of the list while it is not at its end. */
  buttonsHeight: number;
}

interface ReadingPosition {
  list: RefObject<FlashListRef<ThreadRow> | null>;
  listProps: Partial<FlashListProps<ThreadRow>>;
  /** The first message that is not above the screen. */
  topSeq: number;
  isAtEnd: boolean;
  seenThrough: () => number;
  goToEnd: () => void;
}

function startOf(rows: ThreadRow[], seq: number | undefined): number | undefined {
  const index = rows.findIndex((row) =>
    seq === undefined ? row.kind === "divider" : row.kind === "message" && row.entry.seq === seq,
  );
  return index < 0 ? undefined : index;
}

/** Keeps a list at its end or wherever the reader took it, and reports what they have seen. */
export function useReadingPosition({
  thread,
  state,
  rows,
  isAttended,
  buttonsHeight,
}: Options): ReadingPosition {
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const [start] = useState(() => startOf(rows, state.landing.seq));
  const [isAtEnd, setIsAtEnd] = useState(true);
  // While the list moves to a row it does not hold its place, so a page added then would make it jump.
  const [phase, setPhase] = useState<"placing" | "placed" | "steady">("placing");
  const following = useRef(start === undefined);
  const lastOffset = useRef(0);
  const lastHeight = useRef(Infinity);
  const isPlaced = phase !== "placing";
  const hiddenBelow = isAtEnd ? 0 : buttonsHeight;
  const { look, topSeq, seenThrough } = useGaze({
    thread,
    list,
    rows,
    offset: lastOffset,
    isPlaced,
    isAttended,
    hiddenBelow,
  });

  function follow(isFollowing: boolean): void {
    following.current = isFollowing && !thread.state.isDetached;
    setIsAtEnd(following.current);
  }

  /** On its way to a row the list goes by guessed heights, so it may touch an end that is screens away. */
  function mayRestAtEnd(): boolean {
    const goal = phase === "steady" ? undefined : startOf(rows, state.landing.seq);
    const layout = goal === undefined ? undefined : list.current?.getLayout(goal);
    if (!layout || !list.current) return true;
    const rest = list.current.getChildContainerDimensions().height - layout.y;
    return rest <= list.current.getWindowSize().height;
  }

  function stickToEnd(): void {
    // The list's own `scrollToEnd` waits a tick, in which a new bubble would be drawn out of sight.
    const scroller = list.current?.getNativeScrollRef() as
      | ComponentRef<typeof ScrollView>
      | null
      | undefined;
    if (following.current) scroller?.scrollToEnd({ animated: false });
  }

  function loadUnlessFailed(end: "older" | "newer"): void {
    if (thread.state.paging[end] !== "failed") void thread.load(end);
  }

  // Messages that came while the reader was away are read from their first, not their last.
  const dividerAfter = state.divider?.after;
  const shownDivider = useRef(dividerAfter);
  const showDivider = useEffectEvent(() => {
    const index = startOf(rows, undefined);
    if (shownDivider.current === dividerAfter || index === undefined) return;
    shownDivider.current = dividerAfter;
    if (!following.current || !list.current) return;
    following.current = false;
    setPhase("placing");
    void list.current?.scrollToIndex({ index, viewOffset: LEAD_IN }).then(() => setPhase("placed"));
  });
  useLayoutEffect(() => {
    if (isAttended) showDivider();
  }, [isAttended, state.divider]);

  const takeStock = useEffectEvent(() => {
    if (!list.current) return;
    setPhase("steady");
    putRowsInReadingOrder(list.current);
    look();
    // A list that had nowhere to go made no scroll event, so its ends are measured here.
    const { height } = list.current.getWindowSize();
    const above = lastOffset.current - list.current.getFirstItemOffset();
    const below = list.current.getChildContainerDimensions().height - above - height;
    follow(following.current || below < NEAR_END);
    if (above < SCREENS_AHEAD * height) loadUnlessFailed("older");
    if (below < SCREENS_AHEAD * height) loadUnlessFailed("newer");
  });
  useEffect(() => {
    if (!isAttended || !isPlaced) return undefined;
    const timer = setTimeout(takeStock, SETTLE_MS);
    return (): void => clearTimeout(timer);
  }, [isAttended, isPlaced, topSeq, state.messages]);

  function goToEnd(): void {
    follow(true);
    stickToEnd();
  }

  return {
    list,
    topSeq,
    seenThrough,
    isAtEnd,
    goToEnd,
    listProps: {
      initialScrollIndex: start,
      initialScrollIndexParams: start === undefined ? undefined : { viewOffset: LEAD_IN },
      maintainVisibleContentPosition: { startRenderingFromBottom: true },
      onLoad: () => setPhase("placed"),
      onStartReached: phase === "steady" ? () => void thread.load("older") : undefined,
      onEndReached: phase === "steady" ? () => void thread.load("newer") : undefined,
      onStartReachedThreshold: SCREENS_AHEAD,
      onEndReachedThreshold: SCREENS_AHEAD,
      // This comes before the frame is drawn, and the size event only after it.
      onCommitLayoutEffect() {
        const height = list.current?.getChildContainerDimensions().height ?? 0;
        if (height > lastHeight.current) stickToEnd();
        lastHeight.current = height;
        look();
      },
      onContentSizeChange: stickToEnd,
      onLayout: stickToEnd,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // A hidden screen measures nothing, and has not been scrolled.
        if (layoutMeasurement.height === 0) return;
        const isNear = contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END;
        const wentUp = contentOffset.y < lastOffset.current;
        lastOffset.current = contentOffset.y;
        follow(following.current ? isNear || !wentUp : isNear && mayRestAtEnd());
        look();
      },
    },
  };
}
