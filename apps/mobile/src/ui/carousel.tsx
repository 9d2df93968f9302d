import { useLingui } from "@lingui/react/macro";
import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type ComponentRef, type ReactElement, useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { hasMouse, SwipeDeck, useSwipeDeck } from "@/device/swipe-deck";
import { useReducedMotion } from "@/device/use-reduced-motion";
import { IconButton } from "./icon-button";
import { Stack } from "./stack";
import { space } from "./tokens";

interface CarouselProps<Item> {
  /** Names the carousel for screen readers. */
  label: string;
  data: readonly Item[];
  keyOf: (item: Item) => string;
  /** Give the card `flex: 1`, so that all are equally tall. */
  renderItem: (item: Item) => ReactElement;
  /** At the usual text size. Cards grow with larger text. */
  itemWidth?: number;
}

/**
 * Cards that run to the screen's edges. The swipe deck hides all but its current card from
 * screen readers and keyboards, so they get a plain scroller, with arrows for a mouse.
 */
export function Carousel<Item>({
  label,
  data,
  keyOf,
  renderItem,
  itemWidth = 148,
}: CarouselProps<Item>): ReactElement {
  const { t } = useLingui();
  const { fontScale } = useWindowDimensions();
  const swipes = useSwipeDeck();
  const animated = !useReducedMotion();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = useRef(0);
  const step = itemWidth * Math.max(1, fontScale) + space.sm;
  const cards = data.map((item) => (
    <View key={keyOf(item)} style={[styles.card, { width: step }]}>
      {renderItem(item)}
    </View>
  ));

  function move(cardCount: number): void {
    scroller.current?.scrollTo({ x: offset.current + cardCount * step, animated });
  }

  return (
    <Stack gap="xs" role="group" aria-label={label}>
      <View style={styles.bleed}>
        {swipes ? (
          <SwipeDeck cards={cards} step={step} inset={space.lg} />
        ) : (
          <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            onScroll={(event) => {
              offset.current = event.nativeEvent.contentOffset.x;
            }}
            contentContainerStyle={styles.content}
          >
            {cards}
          </ScrollView>
        )}
      </View>
      {hasMouse && (
        <Stack row gap="xxs" style={styles.arrows}>
          <IconButton
            variant="plain"
            icon={IconChevronLeft}
            label={t`Scroll left`}
            onPress={() => move(-2)}
          />
          <IconButton
            variant="plain"
            icon={IconChevronRight}
            label={t`Scroll right`}
            onPress={() => move(2)}
          />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  content: { paddingLeft: space.lg, paddingRight: space.sm },
  card: { flexGrow: 1, paddingRight: space.sm, paddingVertical: space.xs },
  arrows: { justifyContent: "flex-end" },
});
