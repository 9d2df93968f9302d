import { useLingui } from "@lingui/react/macro";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { FormDateField, FormTextField } from "@/ui/form-fields";
import { useNow } from "@/ui/use-now";
import type { QualificationForm } from "./use-qualification-form";

/** What a counsellor would go on to ask about an English test. The answers raise cautions only. */
export function EnglishDetails({
  control,
}: Pick<QualificationForm, "control">): ReactElement | null {
  const { t } = useLingui();
  const today = lightFormat(useNow(), "yyyy-MM-dd");
  const test = useWatch({ control, name: "english_test" });
  if (!test || test === "none") return null;
  return (
    <>
      <FormTextField
        control={control}
        name="english_lowest_section"
        label={t`Lowest section`}
        hint={t`Optional. Your lowest of listening, reading, writing and speaking.`}
        inputMode="decimal"
      />
      <FormDateField
        optional
        control={control}
        name="english_taken_on"
        label={t`Date taken`}
        hint={t`Optional. A score lasts two years.`}
        max={today}
      />
    </>
  );
}
