import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";

export const hasMouse = false;

/** Whether cards are swiped, which they are unless a screen reader is on. */
export function useSwipeDeck(): boolean {
  const [reading, setReading] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setReading);
    const listener = AccessibilityInfo.addEventListener("screenReaderChanged", setReading);
    return (): void => listener.remove();
  }, []);
  return !reading;
}

interface SwipeDeckProps {
  cards: ReactElement[];
  /** The width of one card with its gap. */
  step: number;
  inset: number;
}

export function SwipeDeck({ cards, step, inset }: SwipeDeckProps): ReactElement {
  return (
    <View>
      {/* The carousel has no height of its own, so an unseen copy of the cards gives it one. */}
      <View aria-hidden style={styles.ruler}>
        {cards}
      </View>
      <View style={[StyleSheet.absoluteFill, { paddingHorizontal: inset }]}>
        <Carousel
          data={cards}
          renderItem={({ item }) => item}
          itemSize={step}
          loop={false}
          overscrollEnabled={false}
          snapMode="nearest"
          // Leaves upward and downward drags to the page.
          onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
          style={styles.deck}
          contentContainerStyle={styles.deck}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { flexDirection: "row", opacity: 0, overflow: "hidden", pointerEvents: "none" },
  deck: { width: "100%", height: "100%", overflow: "visible" },
});
