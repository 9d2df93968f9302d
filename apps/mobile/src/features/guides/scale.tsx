import { formatRupees } from "@overseas/domain/money/format-money";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/use-colors";
import { useIsCramped } from "@/ui/use-is-cramped";

/** Each has a round half too. */
const ROUND_STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];

/** The round figure at which to end a scale that must hold all these values. */
export function scaleEnd(values: number[]): number {
  const largest = Math.max(1, ...values);
  const magnitude = 10 ** Math.floor(Math.log10(largest));
  return magnitude * (ROUND_STEPS.find((step) => step * magnitude >= largest) ?? 10);
}

interface ScaleProps {
  max: number;
  format?: (value: number) => string;
}

/** The figures along the meters next to it: zero, the middle and the end. In rupees, unless told. */
export function Scale({ max, format = formatRupees }: ScaleProps): ReactElement {
  const cramped = useIsCramped();
  const look = { variant: "caption", color: "muted" } as const;
  return (
    <Stack row gap="xxs" aria-hidden>
      <Text {...look} style={styles.start}>
        {format(0)}
      </Text>
      {!cramped && <Text {...look}>{format(max / 2)}</Text>}
      <Text {...look} style={styles.end}>
        {format(max)}
      </Text>
    </Stack>
  );
}

/** Says what the tick on the meters stands for. */
export function MarkLegend({ text }: { text: string }): ReactElement {
  const { ink } = useColors();
  return (
    <Stack row gap="xs">
      <View style={[styles.tick, { backgroundColor: ink }]} />
      <Text variant="caption">{text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  tick: { width: 2, height: 14, borderRadius: 1 },
  start: { flex: 1 },
  end: { flex: 1, textAlign: "right" },
});
