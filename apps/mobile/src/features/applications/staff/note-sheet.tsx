import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { addApplicationNote } from "@overseas/domain/applications/endpoints";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { useApplicationChange } from "../use-application-change";
import { newEventTrace } from "../write-traces";
import { useClientId } from "@/session/use-client-id";
import type { ActionSheetProps } from "./action-sheet-props";

export function NoteSheet({ application: { id }, onClose }: ActionSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(addApplicationNote.body),
    defaultValues: { note: "" },
  });
  const add = useApplicationChange(addApplicationNote, newEventTrace);
  const idFor = useClientId();
  return (
    <FormSheet
      title={t`Add a note`}
      form={form}
      saveLabel={t`Add to the timeline`}
      onSave={(values) =>
        add.mutateAsync({ params: { id }, body: { ...values, id: idFor(values) } })
      }
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note`}
        hint={t`The student sees it. The status stays as it is.`}
        multiline
      />
    </FormSheet>
  );
}
