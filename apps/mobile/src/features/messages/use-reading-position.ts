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
import { LEAD_IN, useLanding } from "./use-landing";

/** The list follows new messages while the last one's words are in view. */
const NEAR_END = BUBBLE_FOOT;
/** How long the list must hold still before it is measured and put in order. */
const SETTLE_MS = 250;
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
  // Pages are asked for only once the list has been still, and so knows which end it is near.
  const [isSteady, setIsSteady] = useState(false);
  const following = useRef(start === undefined);
  const lastOffset = useRef(0);
  const lastHeight = useRef(Infinity);
  const first = rows.at(start ?? -1);
  const { isLanding, landOn, aim, onLoad, letGo } = useLanding({
    list,
    rows,
    first,
    isAttended,
    hasArrived,
    onLanded,
  });
  const isPlaced = !isLanding;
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

  /** How much of the list lies below the screen at this offset. */
  function roomBelow(offset: number): number {
    if (!list.current) return 0;
    const { height } = list.current.getChildContainerDimensions();
    return (
      list.current.getFirstItemOffset() + height - offset - list.current.getWindowSize().height
    );
  }

  function keepPlace(): void {
    // The list's own `scrollToEnd` waits a tick, in which a new bubble would be drawn out of sight.
    const scroller = list.current?.getNativeScrollRef() as
      | ComponentRef<typeof ScrollView>
      | null
      | undefined;
    const y = aim();
    if (following.current) scroller?.scrollToEnd({ animated: false });
    else if (y !== undefined) scroller?.scrollTo({ y, animated: false });
  }

  function hasArrived(): boolean {
    const end = Math.max(0, roomBelow(0));
    const goal = following.current ? end : Math.min(end, aim() ?? lastOffset.current);
    return Math.abs(goal - lastOffset.current) < NEAR_END;
  }

  function onLanded(): void {
    keepPlace();
    follow(following.current || roomBelow(aim() ?? lastOffset.current) < NEAR_END);
  }

  function loadUnlessFailed(end: "older" | "newer"): void {
    if (thread.state.paging[end] !== "failed") void thread.load(end);
  }

  // Messages that came while the reader was away are read from their first, not their last.
  const dividerAfter = state.divider?.after;
  const shownDivider = useRef(dividerAfter);
  const showDivider = useEffectEvent(() => {
    const divider = rows.find(({ kind }) => kind === "divider");
    if (shownDivider.current === dividerAfter || !divider) return;
    shownDivider.current = dividerAfter;
    if (!following.current || !list.current) return;
    following.current = false;
    setIsSteady(false);
    landOn(divider);
  });
  useLayoutEffect(() => {
    if (isAttended) showDivider();
  }, [isAttended, state.divider]);

  const takeStock = useEffectEvent(() => {
    if (!list.current) return;
    setIsSteady(true);
    putRowsInReadingOrder(list.current);
    look();
    // A list that had nowhere to go made no scroll event, so its ends are measured here.
    const { height } = list.current.getWindowSize();
    const above = lastOffset.current - list.current.getFirstItemOffset();
    const below = roomBelow(lastOffset.current);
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
    keepPlace();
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
      onLoad,
      onScrollBeginDrag: letGo,
      onStartReached: isSteady ? () => void thread.load("older") : undefined,
      onEndReached: isSteady ? () => void thread.load("newer") : undefined,
      onStartReachedThreshold: SCREENS_AHEAD,
      onEndReachedThreshold: SCREENS_AHEAD,
      // This comes before the frame is drawn, and the size event only after it.
      onCommitLayoutEffect() {
        const height = list.current?.getChildContainerDimensions().height ?? 0;
        if (isLanding || height > lastHeight.current) keepPlace();
        lastHeight.current = height;
        look();
      },
      onContentSizeChange: keepPlace,
      onLayout: keepPlace,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // A hidden screen measures nothing, and has not been scrolled.
        if (layoutMeasurement.height === 0) return;
        const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const wentUp = contentOffset.y < lastOffset.current;
        lastOffset.current = contentOffset.y;
        if (isLanding) keepPlace();
        else follow(below < NEAR_END || (following.current && !wentUp));
        look();
      },
    },
  };
}
