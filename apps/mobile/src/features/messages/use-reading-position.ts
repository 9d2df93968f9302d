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

/** Within this many points of the end, the list follows new messages. */
const NEAR_END = 48;
/** A message that only flashes by, as the list finds its place, has not been read. */
const GLANCE_MS = 250;
/** A little of what came before stays in view above the divider or a search result. */
const LEAD_IN = -72;
/** The next page is asked for this many screens before the list runs out. */
const SCREENS_AHEAD = 1.5;
const VIEWABILITY = { minimumViewTime: 0 };

interface Options {
  thread: Thread;
  state: ThreadState;
  rows: ThreadRow[];
  isAttended: boolean;
}

interface ReadingPosition {
  list: RefObject<FlashListRef<ThreadRow> | null>;
  listProps: Partial<FlashListProps<ThreadRow>>;
  isAtStart: boolean;
  isAtEnd: boolean;
  goToEnd: () => void;
}

function startOf(rows: ThreadRow[], seq: number | undefined): number | undefined {
  const index = rows.findIndex((row) =>
    seq === undefined ? row.kind === "divider" : row.kind === "message" && row.entry.seq === seq,
  );
  return index < 0 ? undefined : index;
}

/** Keeps a list at its end or wherever the reader took it, and reports what they have seen. */
export function useReadingPosition({ thread, state, rows, isAttended }: Options): ReadingPosition {
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const [start] = useState(() => startOf(rows, state.landing.seq));
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [isAtStart, setIsAtStart] = useState(false);
  const [lastVisible, setLastVisible] = useState<string>();
  // While the list moves to a row it does not hold its place, so a page added then would make it jump.
  const [phase, setPhase] = useState<"placing" | "placed" | "steady">("placing");
  const following = useRef(start === undefined);
  const lastOffset = useRef(0);
  const lastHeight = useRef(Infinity);

  function follow(isFollowing: boolean): void {
    following.current = isFollowing && !thread.state.isDetached;
    setIsAtEnd(following.current);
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
  const shownDivider = useRef(state.divider);
  const showDivider = useEffectEvent(() => {
    const index = startOf(rows, undefined);
    if (shownDivider.current === state.divider || index === undefined) return;
    shownDivider.current = state.divider;
    if (!following.current || !list.current) return;
    following.current = false;
    setPhase("placing");
    void list.current?.scrollToIndex({ index, viewOffset: LEAD_IN }).then(() => setPhase("placed"));
  });
  useLayoutEffect(() => showDivider(), [state.divider]);

  const takeStock = useEffectEvent(() => {
    if (!list.current) return;
    setPhase("steady");
    putRowsInReadingOrder(list.current);
    // A list that had nowhere to go made no scroll event, so its ends are measured here.
    const { height } = list.current.getWindowSize();
    const above = list.current.getAbsoluteLastScrollOffset() - list.current.getFirstItemOffset();
    const below = list.current.getChildContainerDimensions().height - above - height;
    follow(following.current || below < NEAR_END);
    if (above < SCREENS_AHEAD * height) loadUnlessFailed("older");
    if (below < SCREENS_AHEAD * height) loadUnlessFailed("newer");

    const { endIndex } = list.current.computeVisibleIndices();
    // This side's own messages may be from beyond a hole, and say nothing of what was read.
    const seen = rows
      .slice(0, endIndex + 1)
      .findLast((row) => row.kind === "message" && row.entry.state === undefined);
    if (seen?.kind === "message") thread.markRead(seen.entry.seq ?? 0);
  });
  const isPlaced = phase !== "placing";
  useEffect(() => {
    if (!isAttended || !isPlaced) return undefined;
    const timer = setTimeout(takeStock, GLANCE_MS);
    return (): void => clearTimeout(timer);
  }, [isAttended, isPlaced, lastVisible, state.messages]);

  function goToEnd(): void {
    follow(true);
    stickToEnd();
  }

  return {
    list,
    isAtStart,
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
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged({ viewableItems }) {
        setIsAtStart(viewableItems[0]?.index === 0);
        setLastVisible(viewableItems.at(-1)?.key);
      },
      // This comes before the frame is drawn, and the size event only after it.
      onCommitLayoutEffect() {
        const height = list.current?.getChildContainerDimensions().height ?? 0;
        if (height > lastHeight.current) stickToEnd();
        lastHeight.current = height;
      },
      onContentSizeChange: stickToEnd,
      onLayout: stickToEnd,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        // A hidden screen measures nothing, and has not been scrolled.
        if (layoutMeasurement.height === 0) return;
        const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const wentUp = contentOffset.y < lastOffset.current;
        lastOffset.current = contentOffset.y;
        follow(below < NEAR_END || (following.current && !wentUp));
      },
    },
  };
}
