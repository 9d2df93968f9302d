import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import { addPrivateNote, editPrivateNote } from "@overseas/domain/notes/endpoints";
import type { PrivateNote } from "@overseas/domain/notes/private-note";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useClientId } from "@/session/use-client-id";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { FormTextField } from "@/ui/form-fields";
import { FormSheet } from "@/ui/form-sheet";
import { useEdit } from "@/ui/use-edit";

interface PrivateNoteSheetProps {
  studentId: string;
  /** The note to correct. Without one, the sheet writes a new note. */
  note?: PrivateNote;
  onClose: () => void;
}

export function PrivateNoteSheet({
  studentId,
  note,
  onClose,
}: PrivateNoteSheetProps): ReactElement {
  const { t } = useLingui();
  const form = useForm({
    resolver: zodResolver(addPrivateNote.body),
    defaultValues: { text: note?.text ?? "" },
  });
  const add = useEndpointMutation(addPrivateNote, { invalidates: ["notes", "caseload"] });
  const correct = useEndpointMutation(editPrivateNote, { invalidates: ["notes"] });
  const edit = useEdit(note);
  const idFor = useClientId();

  function save({ text }: { text: string }): Promise<PrivateNote> {
    if (note)
      return edit({ text }, (body) => correct.mutateAsync({ params: { id: note.id }, body }));
    return add.mutateAsync({ params: { id: studentId }, body: { id: idFor(text), text } });
  }

  return (
    <FormSheet
      title={note ? t`Edit the note` : t`Private note`}
      form={form}
      saveLabel={t`Save note`}
      onSave={save}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t`Note`}
        hint={t`The student never sees it.`}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
