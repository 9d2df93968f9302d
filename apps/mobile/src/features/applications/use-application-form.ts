import { zodResolver } from "@hookform/resolvers/zod";
import type { Application } from "@overseas/domain/applications/application";
import { editApplication, startApplication } from "@overseas/domain/applications/endpoints";
import type { InstituteLabel } from "@overseas/domain/institutes/institute";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { submitForm } from "@/ui/submit-form";
import { useApplicationChange } from "./use-applications";
import { useClientId } from "@/session/use-client-id";

const formSchema = startApplication.body
  .pick({ institute_id: true, course: true, intake: true })
  .extend({ note: editApplication.body.shape.note });
type Values = z.input<typeof formSchema>;

export interface ApplicationFormOptions {
  studentId: string;
  /** The application to edit. Without it a draft is started. */
  editing?: Application;
  /** The closed application that the new one follows. */
  previous?: Application;
  suggested?: { institute?: InstituteLabel; course?: string };
  onSaved: (application: Application) => void;
}

export interface ApplicationForm {
  form: UseFormReturn<Values>;
  institute: InstituteLabel | undefined;
  chooseInstitute: (institute: InstituteLabel | undefined) => void;
  save: () => Promise<unknown>;
}

/** The state and saving of institute, course and intake, whoever starts or edits an application. */
export function useApplicationForm({
  studentId,
  editing,
  previous,
  suggested,
  onSaved,
}: ApplicationFormOptions): ApplicationForm {
  const initial = editing ?? previous ?? suggested;
  const [institute, setInstitute] = useState(initial?.institute);
  const form = useForm<Values>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      institute_id: institute?.id,
      course: initial?.course ?? "",
      intake: editing?.intake ?? "",
      note: "",
    },
  });
  const start = useApplicationChange(startApplication);
  const edit = useApplicationChange(editApplication);
  const idFor = useClientId();

  function write({ note, ...choice }: Values): Promise<Application> {
    if (editing) return edit.mutateAsync({ params: { id: editing.id }, body: { ...choice, note } });
    return start.mutateAsync({
      body: {
        ...choice,
        id: idFor(choice),
        student_id: studentId,
        previous_application_id: previous?.id,
      },
    });
  }

  return {
    form,
    institute,
    chooseInstitute(chosen) {
      setInstitute(chosen);
      if (chosen) form.setValue("institute_id", chosen.id, { shouldDirty: true });
    },
    save: () => submitForm(form, async (values) => onSaved(await write(values))),
  };
}
