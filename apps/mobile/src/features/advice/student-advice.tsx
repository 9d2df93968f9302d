import { useLingui } from "@lingui/react/macro";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StudentShortlist } from "@/features/shortlist/student-shortlist";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Section } from "@/ui/section";
import { Stack } from "@/ui/stack";
import { WrapItem } from "@/ui/wrap-item";
import { Prospects } from "./prospects";
import { StatedFigures } from "./stated-figures";
import { useAnswers } from "./use-answers";

/** As wide as a phone, for which the student's components are drawn. */
const COLUMN_WIDTH = 360;

/** For staff: a student's answers and shortlist, in the components and words that the student sees. */
export function StudentAdvice({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLingui();
  return (
    <QueryView query={useAnswers(studentId)}>
      {(answered) =>
        answered ? (
          <Stack key={studentId} row wrap gap="lg" style={styles.columns}>
            <WrapItem width={COLUMN_WIDTH}>
              <Section title={t`Where they can go`}>
                <Prospects key={answered.facts.updated_at} {...answered} />
              </Section>
            </WrapItem>
            <WrapItem width={COLUMN_WIDTH}>
              <Stack>
                <Section title={t`Qualifications`}>
                  <StatedFigures qualification={answered.facts} budget={answered.outlook.budget} />
                </Section>
                <Section title={t`Shortlist`}>
                  <StudentShortlist
                    qualification={answered.facts}
                    results={answered.outlook.assessments}
                  />
                </Section>
              </Stack>
            </WrapItem>
          </Stack>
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

const styles = StyleSheet.create({ columns: { alignItems: "flex-start" } });
