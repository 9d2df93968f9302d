import { useLingui } from "@lingui/react/macro";
import { EDUCATION_LEVELS } from "@overseas/domain/eligibility/education-level";
import type { QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { passingYears } from "@overseas/domain/eligibility/qualification-input";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { type ReactElement, useEffect } from "react";
import { useFormState } from "react-hook-form";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Columns } from "@/ui/columns";
import { FormDateField, FormError, FormSelectField, FormTextField } from "@/ui/form-fields";
import { Heading } from "@/ui/heading";
import { submitForm } from "@/ui/submit-form";
import { Text } from "@/ui/text";
import { useUnsavedGuard } from "@/ui/use-unsaved-guard";
import { CgpaQuestion, GapQuestion } from "./doubt-questions";
import { EnglishDetails } from "./english-details";
import { FamilyBudgetField } from "./family-budget-field";
import { ScoreField } from "./score-field";
import { TestField } from "./test-field";
import { useCgpaDoubt, useGapDoubt } from "./use-doubts";
import { useSaveQualification, useSetFamilyBudget } from "./use-eligibility";
import { type Answers, asTyped, useQualificationForm } from "./use-qualification-form";
import { educationLabel, levelLabel } from "./wording";

interface QualificationsFormProps {
  saved: QualificationFacts | null;
  budget: number | null;
  onSaved: () => void;
}

export function QualificationsForm({
  saved,
  budget,
  onSaved,
}: QualificationsFormProps): ReactElement {
  const { t } = useLingui();
  const form = useQualificationForm(asTyped(saved, budget));
  const { control, reset } = form;
  const { errors, isSubmitted, touchedFields, dirtyFields } = useFormState({ control });
  const saveQualification = useSaveQualification();
  const setBudget = useSetFamilyBudget();
  const allowLeaving = useUnsavedGuard(form);
  const cgpaDoubt = useCgpaDoubt(form);
  const gapDoubt = useGapDoubt(form);
  const { earliest, latest } = passingYears();

  // The form may have opened on a stored copy that another device has since changed.
  useEffect(() => {
    if (saved) reset(asTyped(saved, budget), { keepDirtyValues: true });
  }, [saved, budget, reset]);

  async function save({ budget: typed, ...facts }: Answers): Promise<void> {
    if (cgpaDoubt ?? gapDoubt) {
      form.setFocus(cgpaDoubt ? "grade_pct" : "gap_years");
      return;
    }
    // First, because only the server can question it.
    if (dirtyFields.budget) await setBudget.mutateAsync({ body: { budget: typed } });
    await saveQualification(facts);
    allowLeaving();
    onSaved();
  }

  const education = (
    <Card>
      <Heading>{t`Your studies`}</Heading>
      <FormSelectField
        control={control}
        name="education_level"
        label={t`Highest education`}
        hint={t`A course that you are still taking counts`}
        options={EDUCATION_LEVELS.map((value) => ({ value, label: educationLabel(value) }))}
      />
      <FormTextField
        control={control}
        name="grade_pct"
        label={t`Grade percentage`}
        hint={t`As on your marksheet, or your average so far`}
        inputMode="decimal"
      />
      {cgpaDoubt && (touchedFields.grade_pct || isSubmitted) && <CgpaQuestion {...cgpaDoubt} />}
      <FormDateField
        control={control}
        name="passing_year"
        mode="year"
        label={t`Year of passing`}
        hint={t`Or the year you expect to pass`}
        min={String(earliest)}
        max={String(latest)}
      />
      <FormTextField
        control={control}
        name="gap_years"
        label={t`Study gap in years`}
        hint={t`Whole years out of study, working or not. 0 for none.`}
        inputMode="numeric"
      />
      {gapDoubt && (touchedFields.gap_years || isSubmitted) && <GapQuestion {...gapDoubt} />}
      <FormTextField
        control={control}
        name="backlogs"
        label={t`Backlogs`}
        hint={t`Optional. Papers that you failed, even if you have cleared them since.`}
        inputMode="numeric"
      />
    </Card>
  );
  const plans = (
    <>
      <Card>
        <Heading>{t`Your tests`}</Heading>
        <TestField form={form} kind="english" label={t`English test`} />
        <ScoreField control={control} kind="english" />
        <EnglishDetails control={control} />
        <TestField
          form={form}
          kind="aptitude"
          label={t`Aptitude test`}
          hint={t`Optional. Your counsellor sees it; the check does not use it.`}
        />
        <ScoreField control={control} kind="aptitude" />
      </Card>
      <Card>
        <Heading>{t`Your goal`}</Heading>
        <FormSelectField
          control={control}
          name="target_level"
          label={t`Target level`}
          options={TARGET_LEVELS.map((value) => ({ value, label: levelLabel(value) }))}
        />
        <FamilyBudgetField control={control} name="budget" />
      </Card>
    </>
  );
  const hasFieldError = Object.keys(errors).some((name) => name !== "root");
  return (
    <>
      <Columns left={education} right={plans} />
      <FormError control={control} />
      {isSubmitted && (hasFieldError || cgpaDoubt || gapDoubt) && (
        <Text
          variant="caption"
          color="red"
        >{t`Not saved yet. Check the answers marked above.`}</Text>
      )}
      <Button label={t`Save and check eligibility`} onPress={() => submitForm(form, save)} />
    </>
  );
}
