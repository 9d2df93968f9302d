import { t } from "@lingui/core/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import { intakeOutlook, intakesAt } from "@overseas/domain/destinations/intake-calendar";
import type { TargetLevel } from "@overseas/domain/eligibility/target-level";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import type { ReactElement } from "react";
import {
  describeBasis,
  describeSooner,
  formatPeriod,
  monthName,
  whenToApply,
} from "@/features/destinations/wording";
import { levelLabel } from "@/features/eligibility/wording";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { Well } from "@/ui/well";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";
import { MonthStrip } from "./month-strip";

interface IntakesCardProps {
  guide: Guide;
  level: TargetLevel;
  today: Date;
}

export function IntakesCard({ guide, level, today }: IntakesCardProps): ReactElement {
  const { intakes } = guide;
  const starts = intakesAt(guide, level);
  const { next, inTime, sooner } = intakeOutlook(starts, today);
  const upcoming = [
    { label: t`Next intake`, dated: next },
    { label: t`In good time for`, dated: inTime === next ? undefined : inTime },
  ];
  return (
    <GuideCard
      title={t`Intakes`}
      subtitle={`${levelLabel(level)} · ${describeBasis(intakes.basis)}`}
      icon={IconCalendarEvent}
      tone="blue"
    >
      <MonthStrip starts={starts} today={today} />
      {upcoming.map(
        ({ label, dated }) =>
          dated && (
            <Well key={label}>
              <Text variant="strong">{`${label}: ${formatPeriod(dated.starts)}`}</Text>
              <Text variant="caption">{whenToApply(dated)}</Text>
            </Well>
          ),
      )}
      {sooner && <Text variant="caption">{describeSooner(sooner)}</Text>}
      <Stack gap="xs">
        {starts.map(({ month, note }) => (
          <Text key={month} variant="caption" color="muted">
            <Text variant="captionStrong">{monthName(month, "MMMM")}.</Text> {note}
          </Text>
        ))}
      </Stack>
      <FactList facts={intakes.facts} />
    </GuideCard>
  );
}
