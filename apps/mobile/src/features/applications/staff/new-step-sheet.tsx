import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import { addStep } from "@overseas/domain/applications/endpoints";
import { byProgress } from "@overseas/domain/applications/leading-application";
import { isFinal } from "@overseas/domain/applications/status";
import { type ReactElement, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { toast } from "sonner-native";
import { useClientId } from "@/session/use-client-id";
import { CheckRow } from "@/ui/check-row";
import { FormSheet } from "@/ui/form-sheet";
import { QueryView } from "@/ui/query-view";
import { SelectField } from "@/ui/select-field";
import { Text } from "@/ui/text";
import { courseLine } from "../status-words";
import { confirmPastDates } from "../steps/confirm-past-dates";
import { useApplicationChange } from "../use-application-change";
import { useApplications } from "../use-applications";
import { useMoment } from "../use-moment";
import { newEventTrace } from "../write-traces";
import { StepFields } from "./step-fields";

interface NewStepSheetProps {
  studentId: string;
  /** Chosen at first, if it is open. Otherwise the one that has come furthest is. */
  applicationId?: string;
  /** Words to start from, such as a message's. */
  text?: string;
  onClose: () => void;
}

export function NewStepSheet({
  studentId,
  applicationId,
  text = "",
  onClose,
}: NewStepSheetProps): ReactElement {
  const moment = useMoment();
  const query = useApplications(studentId);
  const open = query.data?.filter(({ status }) => !isFinal(status)).sort(byProgress) ?? [];
  // Fixed once known, so that a change made elsewhere never slides the step onto another application.
  const [chosenId, setChosenId] = useState<string>();
  const first = open.find(({ id }) => id === applicationId) ?? open[0];
  if (!chosenId && first) setChosenId(first.id);
  const application = open.find(({ id }) => id === chosenId);

  const [isCondition, setCondition] = useState(false);
  const form = useForm({
    resolver: zodResolver(addStep.body),
    defaultValues: {
      text: text.replaceAll(/\s+/g, " "),
      owner: "student",
      due_on: null,
      due_time: null,
    },
  });
  const add = useApplicationChange(addStep, newEventTrace);
  const idFor = useClientId();

  return (
    <FormSheet
      title={t`Add a step`}
      form={form}
      saveLabel={t`Add the step`}
      disabled={!application}
      onSave={async (step) => {
        if (!application || !(await confirmPastDates([step.due_on], moment))) return false;
        const params = { id: application.id };
        const kind = isCondition && application.offer ? "condition" : "task";
        await add.mutateAsync({ params, body: { ...step, kind, id: idFor([params, kind, step]) } });
        return toast.success(t`Step added`);
      }}
      onClose={onClose}
    >
      <QueryView query={query}>
        {() =>
          open.length === 0 ? (
            <Text color="muted">{t`A step belongs to an open application. Add one first.`}</Text>
          ) : (
            <FormProvider {...form}>
              <SelectField
                label={t`Application`}
                options={open.map((each) => ({
                  value: each.id,
                  label: `${each.institute.name} · ${courseLine(each)}`,
                }))}
                value={chosenId}
                onChange={setChosenId}
              />
              <StepFields />
              {application?.offer && (
                <CheckRow
                  title={t`It is a condition of the offer`}
                  checked={isCondition}
                  onChange={setCondition}
                />
              )}
            </FormProvider>
          )
        }
      </QueryView>
    </FormSheet>
  );
}
