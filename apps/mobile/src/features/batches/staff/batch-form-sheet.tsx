import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import {
  type Batch,
  BATCH_MODES,
  batchFields,
  type BatchMode,
  EXAMS,
} from "@overseas/domain/batches/batch";
import { createBatch, editBatch } from "@overseas/domain/batches/endpoints";
import { foldForSearch } from "@overseas/domain/search/search-words";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { toast } from "sonner-native";
import type { z } from "zod";
import { useClientId } from "@/session/use-client-id";
import { modeName } from "../batch-words";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { confirm } from "@/ui/confirm";
import { FormDateField, FormNumberField, FormSelectField, FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { formatWeekday } from "@/ui/format-date";
import { useEdit } from "@/ui/use-edit";

type Fields = z.output<typeof batchFields>;

interface BatchFormSheetProps {
  batch?: Batch;
  /** The branch's batches, so that a new one is not published twice by mistake. */
  listed?: Batch[];
  onClose: () => void;
}

function describe(name: string, value: unknown): string | undefined {
  if (name === "start_date") return formatWeekday(String(value));
  return name === "mode" ? modeName(value as BatchMode) : undefined;
}

function isTwin(other: Batch, { exam, start_date, mode, timing }: Fields): boolean {
  return (
    other.status === "scheduled" &&
    other.exam === exam &&
    other.start_date === start_date &&
    other.mode === mode &&
    foldForSearch(other.timing) === foldForSearch(timing)
  );
}

/** Publishes a batch, or edits `batch`. */
export function BatchFormSheet({ batch, listed = [], onClose }: BatchFormSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(batchFields),
    defaultValues: batch ?? { timing: "", mode: "in_person" },
  });
  const { control } = form;
  const idFor = useClientId();
  const creating = useEndpointMutation(createBatch, { invalidates: ["batches"] });
  const editing = useEndpointMutation(editBatch, { invalidates: ["batches"] });
  const edit = useEdit(batch, describe);

  async function save(id: string, values: Fields): Promise<void> {
    await edit(values, (body) => editing.mutateAsync({ params: { id }, body }));
    toast.success(t`Batch saved`);
  }

  async function publish(values: Fields): Promise<boolean> {
    const id = idFor(values);
    // Two rooms may hold the same course at once, so this is a question and not a rule.
    const question = {
      title: t`Publish a second batch?`,
      message: t`One with this exam, date, timing and mode is already published.`,
      confirmLabel: t`Publish another`,
    };
    const hasTwin = listed.some((other) => other.id !== id && isTwin(other, values));
    if (hasTwin && !(await confirm(question))) return false;
    await creating.mutateAsync({ body: { ...values, id } });
    toast.success(t`Batch published`);
    return true;
  }

  return (
    <FormSheet
      title={batch ? t`Edit batch` : t`New batch`}
      form={form}
      saveLabel={batch ? t`Save` : t`Publish`}
      onSave={(values) => (batch ? save(batch.id, values) : publish(values))}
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
