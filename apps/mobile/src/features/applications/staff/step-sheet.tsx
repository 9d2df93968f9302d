import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { setNextStep } from "@overseas/domain/applications/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { FormDateField, FormSelectField, FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { useApplicationChange } from "../use-applications";
import { useClientId } from "@/session/use-client-id";
import type { ActionSheetProps } from "./action-sheet-props";

export function StepSheet({
  application: { id, next_step },
  onClose,
}: ActionSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(setNextStep.body),
    defaultValues: {
      text: next_step?.text ?? "",
      owner: next_step?.owner ?? "student",
      due_on: next_step?.due_on ?? null,
    },
  });
  const { control } = form;
  const setStep = useApplicationChange(setNextStep);
  const idFor = useClientId();
  return (
    <FormSheet
      title={t`Set the next step`}
      form={form}
      saveLabel={t`Set the step`}
      onSave={(values) =>
        setStep.mutateAsync({ params: { id }, body: { ...values, id: idFor(values) } })
      }
      onClose={onClose}
    >
      <FormTextField control={control} name="text" label={t`What happens next`} />
      <FormSelectField
        control={control}
        name="owner"
        label={t`Who owes it`}
        options={[
          { value: "student", label: t`The student` },
          { value: "counsellor", label: t`Me` },
          { value: "institute", label: t`The institute` },
          { value: "visa_office", label: t`The visa office` },
        ]}
      />
      <FormDateField control={control} name="due_on" label={t`Due date`} />
    </FormSheet>
  );
}
