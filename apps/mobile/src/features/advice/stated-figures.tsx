import { useLingui } from "@lingui/react/macro";
import type { Qualification } from "@overseas/domain/eligibility/qualification";
import { formatRupees } from "@overseas/domain/money/format-money";
import type { ReactElement } from "react";
import { educationLabel, englishLabel, gapLabel, levelLabel } from "@/features/eligibility/wording";
import { Card } from "@/ui/card";
import { formatDate } from "@/ui/format-date";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";

interface StatedFiguresProps {
  qualification: Qualification;
  budget: number | null;
}

/** What a student has stated. An optional answer that they left out takes no line. */
export function StatedFigures({ qualification, budget }: StatedFiguresProps): ReactElement {
  const { t } = useLingui();
  const { aptitude_test, aptitude_score, passing_year, english_taken_on } = qualification;
  const expected = passing_year > useNow().getFullYear();
  const figures = [
    [t`Education`, educationLabel(qualification.education_level)],
    [t`Grade`, `${qualification.grade_pct}%`],
    [t`Year of passing`, expected ? t`${String(passing_year)}, expected` : String(passing_year)],
    [t`Study gap`, gapLabel(qualification.gap_years)],
    [t`Backlogs`, qualification.backlogs],
    [t`English`, englishLabel(qualification)],
    [t`Lowest section`, qualification.english_lowest_section],
    [t`Date taken`, english_taken_on && formatDate(english_taken_on)],
    [t`Aptitude test`, aptitude_score === null ? null : `${aptitude_test} ${aptitude_score}`],
    [t`Target level`, levelLabel(qualification.target_level)],
    [t`First-year budget`, budget === null ? t`Not given` : formatRupees(budget)],
    [t`Last updated`, formatDate(qualification.updated_at)],
  ].filter(([, value]) => value !== null);
  return (
    <Card>
      <Stack gap="xs">
        {figures.map(([label, value]) => (
          <Stack key={label} row wrap spread gap="xs">
            <Text color="muted">{label}</Text>
            <Text variant="strong">{value}</Text>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
