import type { Thread } from "@overseas/client/messages/thread";
import type { ThreadState } from "@overseas/client/messages/thread-state";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import {
  type ComponentRef,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { ScrollView } from "react-native";
import type { ThreadRow } from "./thread-rows";

/** Within this many points of the end, the list follows new messages. */
const NEAR_END = 48;
/** A message that only flashes by, as the list finds its place, has not been read. */
const GLANCE_MS = 250;
/** A little of what came before stays in view above the divider or a search result. */
const LEAD_IN = -72;

interface Options {
  thread: Thread;
  state: ThreadState;
  rows: ThreadRow[];
  isAttended: boolean;
}

interface ReadingPosition {
  list: RefObject<FlashListRef<ThreadRow> | null>;
  listProps: Partial<FlashListProps<ThreadRow>>;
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
  const [visibleRows, setVisibleRows] = useState("");
  const following = useRef(start === undefined);
  const lastOffset = useRef(0);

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

  /** For when the list was placed, which makes no scroll event if it had nowhere to go. */
  function followIfAtEnd(): void {
    if (!list.current) return;
    const below =
      list.current.getChildContainerDimensions().height +
      list.current.getFirstItemOffset() -
      list.current.getAbsoluteLastScrollOffset() -
      list.current.getWindowSize().height;
    follow(following.current || below < NEAR_END);
  }

  // Messages that came while the reader was away are read from their first, not their last.
  const shownDivider = useRef(state.divider);
  const showDivider = useEffectEvent(() => {
    const index = startOf(rows, undefined);
    if (shownDivider.current === state.divider || index === undefined) return;
    shownDivider.current = state.divider;
    if (!following.current) return;
    following.current = false;
    void list.current?.scrollToIndex({ index, viewOffset: LEAD_IN }).then(followIfAtEnd);
  });
  useEffect(() => showDivider(), [state.divider]);

  const markVisible = useEffectEvent(() => {
    followIfAtEnd();
    const { endIndex = -1 } = list.current?.computeVisibleIndices() ?? {};
    // This side's own messages may be from beyond a hole, and say nothing of what was read.
    const seen = rows
      .slice(0, endIndex + 1)
      .findLast((row) => row.kind === "message" && row.entry.state === undefined);
    if (seen?.kind === "message") thread.markRead(seen.entry.seq ?? 0);
  });
  useEffect(() => {
    if (!isAttended) return undefined;
    const timer = setTimeout(markVisible, GLANCE_MS);
    return (): void => clearTimeout(timer);
  }, [isAttended, visibleRows, state.messages]);

  function goToEnd(): void {
    follow(true);
    stickToEnd();
  }

  return {
    list,
    isAtEnd,
    goToEnd,
    listProps: {
      initialScrollIndex: start,
      initialScrollIndexParams: start === undefined ? undefined : { viewOffset: LEAD_IN },
      maintainVisibleContentPosition: { startRenderingFromBottom: true },
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged: ({ viewableItems }) => setVisibleRows(`${viewableItems.at(-1)?.key}`),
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

const VIEWABILITY = { minimumViewTime: 0 };
