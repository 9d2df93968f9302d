import { t } from "@lingui/core/macro";
import type { Fact, Guide } from "@overseas/domain/destinations/guide";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { TARGET_LEVELS, type TargetLevel } from "@overseas/domain/eligibility/target-level";
import IconCertificate from "@tabler/icons-react-native/IconCertificate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { describeBasis } from "@/features/destinations/wording";
import { englishLabel, shortLevelLabel } from "@/features/eligibility/wording";
import { Stack } from "@/ui/stack";
import { Text, type TextProps } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useIsCramped } from "@/ui/use-is-cramped";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";

interface EntryCardProps extends Pick<Guide, "entry"> {
  level: TargetLevel;
  own: QualificationFacts | undefined;
}

/** The rules of thumb behind the cautions. */
function typicalAsks({ thresholds, typical, basis }: Guide["entry"], level: TargetLevel): Fact[] {
  const { min_ielts } = thresholds[level];
  const overall = min_ielts.toFixed(1);
  const section = (min_ielts - typical.section_margin).toFixed(1);
  const backlogs = typical.max_backlogs;
  const higher = typical.higher_scores.filter(({ ielts }) => ielts === min_ielts);
  return [
    { label: t`Each section`, value: t`IELTS ${section}, with ${overall} overall` },
    { label: t`Backlogs`, value: t`Up to ${backlogs}, all cleared before the course` },
    ...higher.map(({ test, score }) => ({
      label: t`In place of IELTS ${overall}`,
      value: `${test} ${score}`,
    })),
  ].map((ask) => ({ ...ask, basis: { ...basis, standing: "typical" } }));
}

/** The minimums by level, with the student's own figures straight under the level that they want. */
export function EntryCard({ entry, level: shown, own }: EntryCardProps): ReactElement {
  const colors = useColors();
  const stricterCountries = TARGET_LEVELS.flatMap((level) =>
    (entry.thresholds[level].stricter ?? []).map(({ country, min_grade_pct, also }) => {
      const levelName = shortLevelLabel(level);
      return {
        label: t`${country} asks for more`,
        value: t`${min_grade_pct}% for ${levelName}`,
        detail: also && t`It also asks for ${also}.`,
        basis: entry.basis,
      };
    }),
  );
  return (
    <GuideCard
      title={t`Entry requirements`}
      subtitle={describeBasis(entry.basis)}
      icon={IconCertificate}
      tone="green"
    >
      <View role="table" aria-label={t`Minimums by level`} style={styles.table}>
        <TableRow heads cells={[t`Level`, t`Grade`, t`English`]} variant="caption" color="muted" />
        {TARGET_LEVELS.map((level) => {
          const { min_grade_pct, min_ielts } = entry.thresholds[level];
          const wanted = own?.target_level === level;
          return (
            <View
              key={level}
              role="rowgroup"
              style={[styles.level, wanted && { backgroundColor: colors.blueTint }]}
            >
              <TableRow
                cells={[
                  shortLevelLabel(level),
                  `${min_grade_pct}%`,
                  `IELTS ${min_ielts.toFixed(1)}`,
                ]}
              />
              {wanted && (
                <TableRow
                  cells={[t`You`, `${own.grade_pct}%`, englishLabel(own)]}
                  variant="strong"
                  color="blue"
                />
              )}
            </View>
          );
        })}
      </View>
      <FactList facts={[...stricterCountries, ...typicalAsks(entry, shown), ...entry.facts]} />
    </GuideCard>
  );
}

interface TableRowProps extends Pick<TextProps, "variant" | "color"> {
  cells: string[];
  heads?: boolean;
}

/** English takes the most room, as in "TOEFL 100". */
const COLUMN_SHARES = [1, 0.9, 1.3];

function TableRow({ cells, heads, ...look }: TableRowProps): ReactElement {
  // With no room for three columns, the cells run on like words.
  const cramped = useIsCramped();
  return (
    <Stack row wrap={cramped} role="row" gap="sm" style={styles.row}>
      {cells.map((cell, column) => (
        <View
          key={cell}
          role={heads ? "columnheader" : "cell"}
          style={!cramped && { flex: COLUMN_SHARES[column] }}
        >
          <Text {...look}>{cell}</Text>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -space.sm },
  level: { borderRadius: radius.tile, paddingVertical: space.xxs },
  row: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
