import { zodResolver } from "@hookform/resolvers/zod";
import { plural, t } from "@lingui/core/macro";
import { createVisit, editVisit } from "@overseas/domain/visits/endpoints";
import { planOf, planSlots, visitPlanSchema } from "@overseas/domain/visits/slot-plan";
import type { Visit } from "@overseas/domain/visits/visit";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { toast } from "sonner-native";
import type { z } from "zod";
import { useClientId } from "@/session/use-client-id";
import { InstitutePicker } from "@/features/institutes/institute-picker";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { ButtonField } from "@/ui/button-field";
import { FormDateField, FormNumberField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { formatWeekday } from "@/ui/format-date";
import { useEdit } from "@/ui/use-edit";
import { useFormField } from "@/ui/use-form-field";
import { Sheet } from "@/ui/sheet";

type Plan = z.output<typeof visitPlanSchema>;

const USUAL_PLAN = { start: "10:00", end: "13:00", minutes: 20 };

function describe(name: string, value: unknown): string | undefined {
  if (name === "institute_id") return t`another institute`;
  return name === "date" ? formatWeekday(String(value)) : undefined;
}

/** Publishes a visit, or edits `visit`. */
export function VisitFormSheet({
  visit,
  onClose,
}: {
  visit?: Visit;
  onClose: () => void;
}): ReactElement {
  const opening = visit && { institute_id: visit.institute_id, ...planOf(visit) };
  const form = useForm<Plan>({
    resolver: zodResolver(visitPlanSchema),
    defaultValues: opening ?? USUAL_PLAN,
  });
  const { control } = form;
  const institute = useFormField({ control, name: "institute_id" });
  const [instituteName, setInstituteName] = useState(visit?.institute.name);
  const [picking, setPicking] = useState(false);
  const idFor = useClientId();
  const creating = useEndpointMutation(createVisit, { invalidates: ["visits"] });
  const editing = useEndpointMutation(editVisit, { invalidates: ["visits"] });
  const edit = useEdit(opening, describe);
  const plan = visitPlanSchema.safeParse(useWatch({ control })).data;
  const count = plan ? planSlots(plan).length : 0;

  async function save(values: Plan): Promise<void> {
    if (visit) {
      await edit(values, (body) => editing.mutateAsync({ params: { id: visit.id }, body }));
    } else {
      const body = {
        institute_id: values.institute_id,
        date: values.date,
        slots: planSlots(values),
      };
      await creating.mutateAsync({ body: { ...body, id: idFor(body) } });
    }
    toast.success(visit ? t`Visit saved` : t`Visit published`);
  }

  return (
    <FormSheet
      title={visit ? t`Edit visit` : t`New visit`}
      form={form}
      saveLabel={visit ? t`Save` : t`Publish`}
      onSave={save}
      onClose={onClose}
    >
      <ButtonField
        label={t`Institute`}
        value={instituteName}
        placeholder={t`Choose`}
        error={institute.fieldState.error?.message}
        onPress={() => setPicking(true)}
      />
      <FormDateField control={control} name="date" label={t`Date`} />
      <FormDateField
        control={control}
        name="start"
        mode="time"
        label={t`First slot starts`}
        hint={t`On your branch's clock`}
      />
      <FormDateField control={control} name="end" mode="time" label={t`Last slot ends`} />
      <FormNumberField
        control={control}
        name="minutes"
        label={t`Minutes per slot`}
        inputMode="numeric"
        hint={
          count > 0 ? plural(count, { one: "Makes # slot", other: "Makes # slots" }) : undefined
        }
      />
      <Sheet open={picking} tall title={t`Choose an institute`} onClose={() => setPicking(false)}>
        <InstitutePicker
          onChoose={({ id, name }) => {
            institute.field.onChange(id);
            setInstituteName(name);
            setPicking(false);
          }}
        />
      </Sheet>
    </FormSheet>
  );
}
