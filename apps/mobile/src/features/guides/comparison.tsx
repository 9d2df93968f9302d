import { t } from "@lingui/core/macro";
import { DESTINATION_NAMES } from "@overseas/domain/destinations/destination";
import type { Basis, Guide } from "@overseas/domain/destinations/guide";
import type { Assessment } from "@overseas/domain/eligibility/assessment";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import { Fragment, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { OUTCOME_LOOKS } from "@/features/eligibility/outcome-looks";
import { outcomeLabel } from "@/features/eligibility/wording";
import { sumAsFact } from "@/features/destinations/cost-wording";
import { Card } from "@/ui/card";
import { Divider } from "@/ui/divider";
import { Flag } from "@/ui/flag";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useNow } from "@/ui/use-now";
import {
  describeBasis,
  intakeInTime,
  monthName,
  tuitionRange,
} from "@/features/destinations/wording";

interface Cell {
  value: string;
  basis?: Basis;
}

interface Topic {
  title: string;
  rows: { label: string; cellOf: (guide: Guide) => Cell }[];
}

function minimums({ entry }: Guide, level: TargetLevel): Cell {
  const { min_grade_pct, min_ielts, stricter = [] } = entry.thresholds[level];
  const lines = [
    `${min_grade_pct}%`,
    `IELTS ${min_ielts.toFixed(1)}`,
    ...stricter.map((each) => `${each.country}: ${each.min_grade_pct}%`),
  ];
  return { value: lines.join("\n"), basis: entry.basis };
}

function topicsAt(level: TargetLevel, today: Date): Topic[] {
  return [
    {
      title: t`Getting in`,
      rows: [
        { label: t`Minimum grade and English`, cellOf: (guide) => minimums(guide, level) },
        {
          label: t`Intakes`,
          cellOf: ({ intakes }) => ({
            value: intakes.starts.map(({ month }) => monthName(month)).join(", "),
            basis: intakes.basis,
          }),
        },
        {
          label: t`In good time for`,
          cellOf: (guide) => ({ value: intakeInTime(guide, today) }),
        },
      ],
    },
    {
      title: t`Money`,
      rows: [
        {
          label: t`A year's tuition`,
          cellOf: (guide) => ({
            value: tuitionRange(guide, level),
            basis: guide.costs.tuition[level]?.basis,
          }),
        },
        {
          label: t`Living funds to show`,
          cellOf: (guide) => sumAsFact(guide.costs.living_funds, guide.destination),
        },
        { label: t`Visa fee`, cellOf: (guide) => sumAsFact(guide.visa.fee, guide.destination) },
      ],
    },
    {
      title: t`Work`,
      rows: [
        { label: t`While you study`, cellOf: ({ work }) => work.during },
        { label: t`After you graduate`, cellOf: ({ work }) => work.after },
      ],
    },
  ];
}

interface ComparisonProps {
  guides: Guide[];
  level: TargetLevel;
  /** The student's results, if they are for this level. */
  results: Assessment[];
}

/** Room for a word of ten letters, at the usual text size. */
const NARROWEST_COLUMN = 84;

/** Each card repeats the flags, so that a column is never far from its name. */
export function Comparison({ guides, level, results }: ComparisonProps): ReactElement[] {
  const { fontScale } = useWindowDimensions();
  const minWidth = guides.length * NARROWEST_COLUMN * fontScale;
  return topicsAt(level, useNow()).map(({ title, rows }, index) => (
    <Card key={title} aria-label={title}>
      <Heading>{title}</Heading>
      <ScrollView horizontal contentContainerStyle={{ width: "100%", minWidth }}>
        <Stack fill>
          <Cells>
            {guides.map(({ destination }) => {
              const result = results.find((each) => each.destination === destination);
              return (
                <Stack key={destination} fill gap="xs">
                  <Flag destination={destination} />
                  <Text variant="captionStrong">{DESTINATION_NAMES[destination]}</Text>
                  {index === 0 && result && (
                    <Text variant="captionStrong" color={OUTCOME_LOOKS[result.outcome].tone}>
                      {outcomeLabel(result.outcome)}
                    </Text>
                  )}
                </Stack>
              );
            })}
          </Cells>
          {rows.map(({ label, cellOf }) => (
            <Stack key={label} gap="sm">
              <Divider />
              <Text role="heading" aria-level={3} variant="strong">
                {label}
              </Text>
              <Cells>
                {guides.map((guide) => (
                  <ComparedCell key={guide.destination} name={guide.name} cell={cellOf(guide)} />
                ))}
              </Cells>
            </Stack>
          ))}
        </Stack>
      </ScrollView>
    </Card>
  ));
}

/** One cell for each destination, ruled apart so that a line of one does not run into the next. */
function Cells({ children }: { children: ReactElement[] }): ReactElement {
  const rule = [styles.rule, { backgroundColor: useColors().hairline }];
  return (
    <Stack row gap="xs" style={styles.cells}>
      {children.map((cell, index) => (
        <Fragment key={cell.key}>
          {index > 0 && <View style={rule} />}
          {cell}
        </Fragment>
      ))}
    </Stack>
  );
}

function ComparedCell({ name, cell }: { name: string; cell: Cell }): ReactElement {
  const { value, basis } = cell;
  const dated = basis ? describeBasis(basis) : "";
  return (
    <Stack fill gap="xxs" accessible role="group" aria-label={`${name}: ${value}. ${dated}`}>
      <Text variant="captionStrong">{value}</Text>
      {basis && (
        <Text variant="caption" color="muted">
          {dated}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cells: { alignItems: "stretch" },
  rule: { width: 1, marginEnd: space.xxs },
});
