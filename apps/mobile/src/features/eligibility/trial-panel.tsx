import { useLingui } from "@lingui/react/macro";
import { whyUnreachable } from "@overseas/domain/eligibility/education-level";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { qualificationInputSchema } from "@overseas/domain/eligibility/qualification-input";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Banner } from "@/ui/banner";
import { Card } from "@/ui/card";
import { FormSelectField, FormTextField } from "@/ui/form-fields";
import { Heading } from "@/ui/heading";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useDebounced } from "@/ui/use-debounced";
import { WrapItem } from "@/ui/wrap-item";
import { CgpaQuestion } from "./doubt-questions";
import { ScoreField } from "./score-field";
import { TestField } from "./test-field";
import { useCgpaDoubt } from "./use-doubts";
import { asTyped, useQualificationForm } from "./use-qualification-form";
import { shortLevelLabel, summariseFacts } from "./wording";

const NEW_SITTING = { english_taken_on: null, english_lowest_section: null };

/** Another score means another sitting, of which the saved date and sections say nothing. */
function withSavedSitting(
  tried: QualificationFacts,
  saved: QualificationFacts,
): QualificationFacts {
  const { english_test, english_score, english_taken_on, english_lowest_section } = saved;
  const isSame = tried.english_test === english_test && tried.english_score === english_score;
  return isSame ? { ...tried, english_taken_on, english_lowest_section } : tried;
}

interface TrialPanelProps {
  saved: QualificationFacts;
  onClose: () => void;
  /** Draws the results, and is called only with the figures that are on screen. */
  children: (facts: QualificationFacts) => ReactNode;
}

export function TrialPanel({ saved, onClose, children }: TrialPanelProps): ReactElement {
  const { t } = useLingui();
  const form = useQualificationForm(asTyped({ ...saved, ...NEW_SITTING }, null), "onChange");
  const { control } = form;
  const cgpaDoubt = useCgpaDoubt(form);
  // The 7 of 72 is no CGPA.
  const hasPausedOnDoubt = useDebounced(cgpaDoubt !== undefined);
  const typed = useWatch({ control });
  const facts = cgpaDoubt ? undefined : qualificationInputSchema.safeParse(typed).data;
  const figures = facts && summariseFacts(facts);
  const levels = TARGET_LEVELS.filter((level) => !whyUnreachable(saved.education_level, level));

  return (
    <>
      <Card tone="blue" aria-label={t`Try other scores`}>
        <Stack row>
          <Stack fill gap="xxs">
            <Heading>{t`Try other scores`}</Heading>
            <Text variant="caption" color="muted">{t`Nothing here is saved`}</Text>
          </Stack>
          <IconButton variant="plain" icon={IconX} label={t`Back to my scores`} onPress={onClose} />
        </Stack>
        <Stack row wrap style={styles.fields}>
          <WrapItem width={120}>
            <FormSelectField
              control={control}
              name="target_level"
              label={t`Target level`}
              options={levels.map((value) => ({ value, label: shortLevelLabel(value) }))}
            />
          </WrapItem>
          <WrapItem width={120}>
            <FormTextField
              control={control}
              name="grade_pct"
              label={t`Grade percentage`}
              inputMode="decimal"
            />
          </WrapItem>
          <WrapItem width={120}>
            <TestField form={form} kind="english" label={t`English test`} />
          </WrapItem>
          <WrapItem width={120}>
            <ScoreField control={control} kind="english" />
          </WrapItem>
        </Stack>
        {cgpaDoubt && hasPausedOnDoubt && <CgpaQuestion {...cgpaDoubt} />}
      </Card>
      <Banner
        tone={figures ? "blue" : "neutral"}
        text={figures ? t`If you had: ${figures}` : t`Complete the figures above to see results`}
      />
      {facts && children(withSavedSitting(facts, saved))}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start" },
});
