import { useLingui } from "@lingui/react/macro";
import { EDUCATION_LEVELS } from "@overseas/domain/eligibility/education-level";
import {
  looksLikeCgpa,
  passingYears,
  type QualificationFacts,
} from "@overseas/domain/eligibility/qualification";
import { APTITUDE_TESTS, ENGLISH_TESTS } from "@overseas/domain/eligibility/score-scale";
import { TARGET_LEVELS } from "@overseas/domain/eligibility/target-level";
import { router } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Columns } from "@/ui/columns";
import { FormDateField, FormError, FormSelectField, FormTextField } from "@/ui/form-fields";
import { Heading } from "@/ui/heading";
import { submitForm } from "@/ui/submit-form";
import { Text } from "@/ui/text";
import { useUnsavedGuard } from "@/ui/use-unsaved-guard";
import { CgpaQuestion } from "./cgpa-question";
import { ScoreField } from "./score-field";
import { useSaveQualification } from "./use-eligibility";
import { asTyped, useQualificationForm } from "./use-qualification-form";
import { educationLabel, levelLabel, testOptions } from "./wording";

export function QualificationsForm({ saved }: { saved: QualificationFacts | null }): ReactElement {
  const { t } = useLingui();
  const form = useQualificationForm(saved);
  const { control, reset } = form;
  const { errors, isSubmitted, touchedFields } = useFormState({ control });
  const save = useSaveQualification();
  const allowLeaving = useUnsavedGuard(form);
  const { earliest, latest } = passingYears();

  const grade = useWatch({ control, name: "grade_pct" });
  const [confirmedGrade, setConfirmedGrade] = useState<number | string>();
  const mayBeCgpa = looksLikeCgpa(grade) && grade !== confirmedGrade;

  // The form may have opened on a stored copy that another device has since changed.
  useEffect(() => {
    if (saved) reset(asTyped(saved), { keepDirtyValues: true });
  }, [saved, reset]);

  async function saveAndShow(facts: QualificationFacts): Promise<void> {
    if (mayBeCgpa) {
      form.setFocus("grade_pct");
      return;
    }
    await save(facts);
    allowLeaving();
    router.dismissTo("/eligibility");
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
      {mayBeCgpa && (touchedFields.grade_pct || isSubmitted) && (
        <CgpaQuestion onDeny={() => setConfirmedGrade(grade)} />
      )}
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
        hint={t`Whole years out of study, working or not`}
        inputMode="numeric"
      />
    </Card>
  );
  const plans = (
    <>
      <Card>
        <Heading>{t`Your tests`}</Heading>
        <FormSelectField
          control={control}
          name="english_test"
          label={t`English test`}
          options={testOptions(ENGLISH_TESTS)}
        />
        <ScoreField control={control} kind="english" />
        <FormSelectField
          control={control}
          name="aptitude_test"
          label={t`Aptitude test`}
          hint={t`Optional. Your counsellor sees it; the check does not use it.`}
          options={testOptions(APTITUDE_TESTS)}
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
      </Card>
    </>
  );
  const needsAttention = mayBeCgpa || Object.keys(errors).some((name) => name !== "root");
  return (
    <>
      <Columns left={education} right={plans} />
      <FormError control={control} />
      {isSubmitted && needsAttention && (
        <Text
          variant="caption"
          color="red"
        >{t`Not saved yet. Check the answers marked above.`}</Text>
      )}
      <Button label={t`Save and check eligibility`} onPress={() => submitForm(form, saveAndShow)} />
    </>
  );
}
