import { useLingui } from "@lingui/react/macro";
import { STEP_OWNERS, type Step } from "@overseas/domain/applications/step";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { ChipGroup } from "@/ui/chip-group";
import { Field } from "@/ui/field";
import { FormDateField, FormTextField } from "@/ui/form-fields";
import { useFormField } from "@/ui/use-form-field";
import { ownerName } from "../steps/step-words";
import { useClockNote } from "../steps/use-clock-note";

type StepValues = Pick<Step, "text" | "owner" | "due_on" | "due_time">;

export function StepFields({ ownerIsFixed }: { ownerIsFixed?: boolean }): ReactElement {
  const { t } = useLingui();
  const { control } = useFormContext<StepValues>();
  const owner = useFormField({ control, name: "owner" });
  const isDated = useWatch({ control, name: ["due_on", "due_time"] }).some(Boolean);
  const clockNote = useClockNote();
  return (
    <>
      <FormTextField control={control} name="text" label={t`What has to be done`} />
      {!ownerIsFixed && (
        <Field label={t`Who owes it`} error={owner.fieldState.error?.message}>
          <ChipGroup
            wrap
            label={t`Who owes it`}
            options={STEP_OWNERS.map((value) => ({ value, label: ownerName(value) }))}
            value={owner.field.value}
            onChange={owner.field.onChange}
          />
        </Field>
      )}
      <FormDateField
        control={control}
        name="due_on"
        label={t`Due date`}
        hint={t`Optional. Give one only if it is real.`}
        optional
      />
      {isDated && (
        <FormDateField
          control={control}
          name="due_time"
          mode="time"
          label={t`Time`}
          hint={clockNote ?? t`Optional.`}
          optional
        />
      )}
    </>
  );
}
