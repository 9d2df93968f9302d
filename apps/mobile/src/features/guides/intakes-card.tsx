import { t } from "@lingui/core/macro";
import type { Guide } from "@overseas/domain/destinations/guide";
import { type DatedIntake, intakeOutlook } from "@overseas/domain/destinations/intake-calendar";
import IconCalendarEvent from "@tabler/icons-react-native/IconCalendarEvent";
import type { ReactElement } from "react";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { Well } from "@/ui/well";
import { FactList } from "./fact-list";
import { GuideCard } from "./guide-card";
import { MonthStrip } from "./month-strip";
import { describeBasis, formatPeriod, monthName } from "@/features/destinations/wording";

function whenToApply({ window }: DatedIntake): string {
  if (!window) return t`Each institute sets its own date, so ask now.`;
  const opens = formatPeriod(window.opens);
  const closes = formatPeriod(window.closes);
  return {
    ahead: t`Apply between ${opens} and ${closes}.`,
    open: t`Apply now. Most applications are in by ${closes}.`,
    closed: t`Most applications were in by ${closes}.`,
  }[window.state];
}

export function IntakesCard({ intakes }: Pick<Guide, "intakes">): ReactElement {
  const today = useNow();
  const { next, inTime } = intakeOutlook(intakes.starts, today);
  const upcoming = [
    { label: t`Next intake`, dated: next },
    { label: t`In good time for`, dated: inTime === next ? undefined : inTime },
  ];
  return (
    <GuideCard
      title={t`Intakes`}
      subtitle={describeBasis(intakes.basis)}
      icon={IconCalendarEvent}
      tone="blue"
    >
      <MonthStrip starts={intakes.starts} today={today} />
      {upcoming.map(
        ({ label, dated }) =>
          dated && (
            <Well key={label}>
              <Text variant="strong">{`${label}: ${formatPeriod(dated.starts)}`}</Text>
              <Text variant="caption">{whenToApply(dated)}</Text>
            </Well>
          ),
      )}
      <Stack gap="xs">
        {intakes.starts.map(({ month, note }) => (
          <Text key={month} variant="caption" color="muted">
            <Text variant="captionStrong">{monthName(month, "MMMM")}.</Text> {note}
          </Text>
        ))}
      </Stack>
      <FactList facts={intakes.facts} />
    </GuideCard>
  );
}
