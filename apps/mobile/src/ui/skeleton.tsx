import { useLingui } from "@lingui/react/macro";
import { type ReactElement, useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { useReducedMotion } from "@/device/use-reduced-motion";
import { Card } from "./card";
import { Stack } from "./stack";
import { radius, size, space } from "./tokens";
import { useColors } from "./use-colors";

/** Cards in outline, shown while the real ones load. */
export function Skeleton({ count = 3 }: { count?: number }): ReactElement {
  const { t } = useLingui();
  const block = { backgroundColor: useColors().hairline };
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== "web" });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    if (!still) pulse.start();
    return (): void => pulse.stop();
  }, [opacity, still]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t`Loading`}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Stack row>
            <View style={[styles.tile, block]} />
            <Stack fill gap="sm">
              <View style={[styles.line, styles.short, block]} />
              <View style={[styles.line, block]} />
            </Stack>
          </Stack>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  tile: { width: size.target, height: size.target, borderRadius: radius.tile },
  line: { width: "85%", height: 12, borderRadius: radius.pill },
  short: { width: "50%" },
});
