import { useLingui } from "@lingui/react/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { shortLevelLabel } from "@/features/eligibility/wording";
import { sumAsFact } from "@/features/destinations/cost-wording";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useNow } from "@/ui/use-now";
import { describeBasis, intakeInTime, tuitionRange } from "@/features/destinations/wording";

/** Two fit across the smallest phone, at the usual text size. */
const NARROWEST_TILE = 136;

interface KeyFiguresProps {
  guide: Guide;
  level: TargetLevel;
}

/** The four answers that most students came for, each in the colour of its section below. */
export function KeyFigures({ guide, level }: KeyFiguresProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const minWidth = NARROWEST_TILE * useWindowDimensions().fontScale;
  const { intakes, costs, work } = guide;
  const levelName = shortLevelLabel(level);
  const figures = [
    {
      tone: "blue",
      label: t`Aim to start`,
      value: intakeInTime(guide, useNow()),
      basis: intakes.basis,
    },
    { ...work.after, tone: "green", label: t`Work afterwards` },
    {
      tone: "amber",
      label: t`${levelName} fees a year`,
      value: tuitionRange(guide, level),
      basis: costs.tuition[level]?.basis,
    },
    { ...sumAsFact(costs.living_funds, guide.destination), tone: "amber", label: t`Living funds` },
  ] as const;
  return (
    <Stack row wrap gap="sm" role="group" aria-label={t`Key figures`} style={styles.tiles}>
      {figures.map(({ tone, label, value, basis }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { minWidth, backgroundColor: colors[`${tone}Tint`] }]}
        >
          <Text variant="captionStrong" color={tone}>
            {label}
          </Text>
          <Text variant="strong" style={styles.value}>
            {value}
          </Text>
          {basis && (
            <Text variant="caption" color="muted">
              {describeBasis(basis)}
            </Text>
          )}
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: "stretch" },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
  },
  value: { flexGrow: 1 },
});
