import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { editStep } from "@overseas/domain/applications/endpoints";
import { stepOwnerSchema } from "@overseas/domain/applications/step";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";
import { FormSheet } from "@/ui/form-sheet";
import { formatWeekday } from "@/ui/format-date";
import { Text } from "@/ui/text";
import { useEdit } from "@/ui/use-edit";
import { confirmPastDates } from "../steps/confirm-past-dates";
import { ownerName } from "../steps/step-words";
import { useStepChange } from "../steps/use-step-change";
import { useMoment } from "../use-moment";
import type { StepSheetProps } from "./action-sheet-props";
import { StepFields } from "./step-fields";

const formSchema = editStep.body
  .pick({ text: true, owner: true, due_on: true, due_time: true })
  .required();

function describe(name: string, value: unknown): string | undefined {
  if (name === "owner") return ownerName(stepOwnerSchema.parse(value));
  return name === "due_on" ? formatWeekday(String(value)) : undefined;
}

export function EditStepSheet({ application, step, onClose }: StepSheetProps): ReactElement {
  const { t } = useLingui();
  const moment = useMoment();
  const { text, owner, due_on, due_time } = step;
  const opening = { text, owner, due_on, due_time };
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: opening });
  const saveEdit = useEdit(opening, describe);
  const { edit, setState } = useStepChange(step);
  // The student's choice lands on the reply, so only a choice or Keep as spare changes its owner.
  const isReply = step.kind === "reply";

  async function drop(): Promise<void> {
    const agreed = await confirm({
      title: t`Drop this step?`,
      message: t`“${text}” will no longer be asked of anyone. The timeline keeps it.`,
      confirmLabel: t`Drop it`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (!agreed) return;
    await setState(step.state, "dropped").then(onClose, (error: unknown) =>
      form.setError("root", { message: errorMessage(error) }),
    );
  }

  return (
    <FormSheet
      title={t`Change the step`}
      subtitle={application.institute.name}
      form={form}
      saveLabel={t`Save the step`}
      onSave={async (values) => {
        const newDates = values.due_on === due_on ? [] : [values.due_on];
        return (await confirmPastDates(newDates, moment)) && saveEdit(values, edit);
      }}
      onClose={onClose}
    >
      {step.usual_for && (
        <Text variant="caption" color="muted">
          {t`The next move finishes this step. For another task, add a step of its own.`}
        </Text>
      )}
      <FormProvider {...form}>
        <StepFields ownerIsFixed={isReply} />
      </FormProvider>
      {!isReply && <Button compact variant="destructive" label={t`Drop the step`} onPress={drop} />}
    </FormSheet>
  );
}
