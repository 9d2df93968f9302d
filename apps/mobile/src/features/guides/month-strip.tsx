import { useLingui } from "@lingui/react/macro";
import type { Intake } from "@overseas/domain/destinations/guide";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { monthName } from "@/features/destinations/wording";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The year's intakes at a glance. The list beneath it says the same in words. */
export function MonthStrip({ starts, today }: { starts: Intake[]; today: Date }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const looks = {
    main: { backgroundColor: colors.blue, borderColor: colors.blue },
    smaller: { backgroundColor: colors.blueTint, borderColor: colors.blue },
    none: { backgroundColor: colors.well, borderColor: colors.well },
  };
  const letters = { main: "card", smaller: "blue", none: "muted" } as const;
  const dot = <View style={[styles.dot, { backgroundColor: colors.ink }]} />;

  function kindOf(month: number): keyof typeof looks {
    const intake = starts.find((start) => start.month === month);
    if (!intake) return "none";
    return intake.main ? "main" : "smaller";
  }
  const keys = [
    { mark: <View style={[styles.key, looks.main]} />, label: t`Main` },
    ...(starts.every(({ main }) => main)
      ? []
      : [{ mark: <View style={[styles.key, looks.smaller]} />, label: t`Smaller` }]),
    { mark: dot, label: t`This month` },
  ];

  return (
    <Stack gap="xs" aria-hidden>
      <Stack row gap="xxs" style={styles.strip}>
        {MONTHS.map((month) => (
          <Stack key={month} fill gap="xs">
            <View style={[styles.month, looks[kindOf(month)]]}>
              <Text
                variant="captionStrong"
                color={letters[kindOf(month)]}
                maxFontSizeMultiplier={1.5}
              >
                {monthName(month, "MMMMM")}
              </Text>
            </View>
            {month === today.getMonth() + 1 && dot}
          </Stack>
        ))}
      </Stack>
      <Stack row wrap>
        {keys.map(({ mark, label }) => (
          <Stack key={label} row gap="xs">
            {mark}
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: "flex-start" },
  month: {
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: radius.sm,
  },
  key: { width: 10, height: 10, borderWidth: 1, borderRadius: 3 },
  dot: { width: 5, height: 5, borderRadius: radius.pill, alignSelf: "center" },
});
