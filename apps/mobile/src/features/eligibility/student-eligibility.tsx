import { useLingui } from "@lingui/react/macro";
import type { Qualification } from "@overseas/domain/eligibility/qualification";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { Card } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { formatDate } from "@/ui/format-date";
import { QueryView } from "@/ui/query-view";
import { Section } from "@/ui/section";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { AssessmentCard } from "./assessment-card";
import { OutcomeCounts } from "./outcome-counts";
import { useEligibility } from "./use-eligibility";
import { educationLabel, englishLabel, gapLabel, levelLabel } from "./wording";

/** For staff: what a student has stated, and the results in the words that the student reads. */
export function StudentEligibility({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLingui();
  return (
    <QueryView query={useEligibility(studentId)}>
      {({ qualification, items }) =>
        qualification ? (
          <>
            <Section title={t`Qualifications`}>
              <StatedFigures qualification={qualification} />
            </Section>
            <Section title={t`Eligibility`}>
              <OutcomeCounts assessments={items} />
              <Text variant="caption" color="muted">{t`Worded as the student sees it`}</Text>
              {items.map((result) => (
                <AssessmentCard
                  key={result.destination}
                  assessment={result}
                  facts={qualification}
                />
              ))}
            </Section>
          </>
        ) : (
          <EmptyState
            icon={IconChecklist}
            title={t`No qualifications yet`}
            message={t`Ask the student to run the eligibility check from their Home screen.`}
          />
        )
      }
    </QueryView>
  );
}

function StatedFigures({ qualification }: { qualification: Qualification }): ReactElement {
  const { t } = useLingui();
  const { aptitude_test, aptitude_score, passing_year } = qualification;
  const expected = passing_year > useNow().getFullYear();
  const figures = [
    [t`Education`, educationLabel(qualification.education_level)],
    [t`Grade`, `${qualification.grade_pct}%`],
    [t`Year of passing`, expected ? t`${String(passing_year)}, expected` : String(passing_year)],
    [t`Study gap`, gapLabel(qualification.gap_years)],
    [t`English`, englishLabel(qualification)],
    [t`Aptitude test`, aptitude_score === null ? t`None` : `${aptitude_test} ${aptitude_score}`],
    [t`Target level`, levelLabel(qualification.target_level)],
    [t`Last updated`, formatDate(qualification.updated_at)],
  ];
  return (
    <Card>
      {figures.map(([label, value]) => (
        <Stack key={label} row wrap spread gap="xs">
          <Text color="muted">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Stack>
      ))}
    </Card>
  );
}
