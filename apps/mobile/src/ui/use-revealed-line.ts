import {
  type ComponentProps,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { FlatList } from "react-native";

type ListProps<Line> = Partial<ComponentProps<typeof FlatList<Line>>>;

/** Props for a FlatList that scroll to the line with `key` whenever that changes, unless it is in view. */
export function useRevealedLine<Line extends { key: string }>(
  lines: readonly Line[],
  key: string | undefined,
): ListProps<Line> & { ref: RefObject<FlatList<Line> | null> } {
  const ref = useRef<FlatList<Line>>(null);
  const inView = useRef<string[]>([]);
  // FlatList refuses a change of these after its first render.
  const [props] = useState<ListProps<Line>>(() => ({
    viewabilityConfig: { itemVisiblePercentThreshold: 1 },
    onViewableItemsChanged({ viewableItems }) {
      inView.current = viewableItems.map((line) => line.key);
    },
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  }));

  const reveal = useEffectEvent((wanted: string) => {
    const index = lines.findIndex((line) => line.key === wanted);
    if (index < 0 || inView.current.includes(wanted)) return;
    ref.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  });
  useEffect(() => {
    if (key) reveal(key);
  }, [key]);

  return { ...props, ref };
}
