import { useLingui } from "@lingui/react/macro";
import { APTITUDE_TESTS, ENGLISH_TESTS } from "@overseas/domain/eligibility/score-scale";
import type { ReactElement } from "react";
import type { FieldProps } from "@/ui/field";
import { SelectField } from "@/ui/select-field";
import { useFormField } from "@/ui/use-form-field";
import type { QualificationForm } from "./use-qualification-form";

const TESTS = { english: ENGLISH_TESTS, aptitude: APTITUDE_TESTS };
/** What was said of one test says nothing of another: IELTS 5.5 would pass as a high TOEFL band. */
const ANSWERS_ABOUT = {
  english: ["english_score", "english_lowest_section", "english_taken_on"],
  aptitude: ["aptitude_score"],
} as const;

interface TestFieldProps extends Pick<FieldProps, "label" | "hint"> {
  form: QualificationForm;
  kind: "english" | "aptitude";
}

export function TestField({ form, kind, ...words }: TestFieldProps): ReactElement {
  const { t } = useLingui();
  const { field, fieldState } = useFormField({ control: form.control, name: `${kind}_test` });

  function choose(test: string): void {
    if (test === field.value) return;
    for (const name of ANSWERS_ABOUT[kind]) form.setValue(name, "", { shouldDirty: true });
    form.clearErrors(ANSWERS_ABOUT[kind]);
    field.onChange(test);
  }

  return (
    <SelectField
      {...words}
      options={TESTS[kind].map((value) => ({ value, label: value === "none" ? t`None` : value }))}
      value={field.value}
      onChange={choose}
      error={fieldState.error?.message}
    />
  );
}
