import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { editStep } from "@overseas/domain/applications/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { useStepChange } from "../steps/use-step-change";
import type { StepSheetProps } from "./action-sheet-props";

/** Hands a claimed step back to the student. The server insists on the reason. */
export function NotDoneSheet({ step, onClose }: StepSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(editStep.body.pick({ note: true })),
    defaultValues: { note: "" },
  });
  const { setState } = useStepChange(step);
  return (
    <FormSheet
      title={t`Not done`}
      subtitle={step.text}
      form={form}
      saveLabel={t`Hand it back`}
      onSave={({ note }) => setState("claimed", "open", note)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t`Reason`}
        hint={t`The student sees it. The step keeps its date.`}
        multiline
      />
    </FormSheet>
  );
}
