import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { type Batch, BATCH_MODES, batchFields, EXAMS } from "@overseas/domain/batches/batch";
import { createBatch, editBatch } from "@overseas/domain/batches/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { toast } from "sonner-native";
import type { z } from "zod";
import { useClientId } from "@/session/use-client-id";
import { modeName } from "../batch-words";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { FormDateField, FormNumberField, FormSelectField, FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";

/** Publishes a batch, or edits `batch`. */
export function BatchFormSheet({
  batch,
  onClose,
}: {
  batch?: Batch;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(batchFields),
    defaultValues: batch ?? { timing: "", mode: "in_person" },
  });
  const { control } = form;
  const idFor = useClientId();
  const creating = useEndpointMutation(createBatch, { invalidates: ["batches"] });
  const editing = useEndpointMutation(editBatch, { invalidates: ["batches"] });

  async function save(body: z.output<typeof batchFields>): Promise<void> {
    if (batch) await editing.mutateAsync({ params: { id: batch.id }, body });
    else await creating.mutateAsync({ body: { ...body, id: idFor(body) } });
    toast.success(batch ? t`Batch saved` : t`Batch published`);
  }

  return (
    <FormSheet
      title={batch ? t`Edit batch` : t`New batch`}
      form={form}
      saveLabel={batch ? t`Save` : t`Publish`}
      onSave={save}
      onClose={onClose}
    >
      <FormSelectField
        control={control}
        name="exam"
        label={t`Exam`}
        options={EXAMS.map((value) => ({ value, label: value }))}
      />
      <FormDateField control={control} name="start_date" label={t`Start date`} />
      <FormTextField
        control={control}
        name="timing"
        label={t`Timing`}
        placeholder={t`Mon to Fri, 18:00 to 20:00`}
      />
      <FormSelectField
        control={control}
        name="mode"
        label={t`Mode`}
        options={BATCH_MODES.map((value) => ({ value, label: modeName(value) }))}
      />
      <FormNumberField control={control} name="capacity" label={t`Seats`} inputMode="numeric" />
    </FormSheet>
  );
}
