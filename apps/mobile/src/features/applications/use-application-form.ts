import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { editApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { intakeProblem } from "@overseas/domain/applications/intake";
import { stepsAhead } from "@overseas/domain/applications/status";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import type { InstituteLabel } from "@overseas/domain/institutes/institute";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { useClientId } from "@/session/use-client-id";
import { useEdit } from "@/ui/use-edit";
import { offerDates, readOffer, type TypedOffer, typedOffer } from "./offers/offer-form";
import { confirmPastDates } from "./steps/confirm-past-dates";
import { useApplicationChange } from "./use-application-change";
import { useMoment } from "./use-moment";
import { useOrTwin } from "./use-or-twin";
import { holdsEdit, newApplicationTrace } from "./write-traces";

const valuesSchema = startApplication.body
  .pick({ institute_id: true, course: true, intake: true, status: true, offer: true })
  .extend({ note: editApplication.body.shape.note });
type Values = z.infer<typeof valuesSchema>;
export type TypedApplication = Omit<Values, "offer"> & { offer: TypedOffer };

/** Whether an application entered at this status has had its offer. */
export function comesWithOffer(status: Values["status"] = "draft"): boolean {
  return !stepsAhead(status).includes("offer_received");
}

/** What was typed into fields that the chosen status hides is neither judged nor sent. */
function readValues({ status, offer, ...values }: TypedApplication): Values {
  if (status === "draft") return values;
  if (!comesWithOffer(status)) return { ...values, status };
  const reply_by = status === "offer_received" ? offer.reply_by : null;
  return { ...values, status, offer: readOffer({ ...offer, reply_by }) };
}

export interface ApplicationFormOptions {
  studentId: string;
  /** The application to edit. Without it one is started. */
  editing?: Application;
  /** The closed application that the new one follows. */
  previous?: Application;
  suggested?: { institute?: InstituteLabel; course?: string };
}

interface ApplicationForm {
  form: UseFormReturn<TypedApplication, unknown, Values>;
  institute: InstituteLabel | undefined;
  chooseInstitute: (institute: InstituteLabel | undefined) => void;
  /** Resolves to false if a question was declined. */
  save: (values: Values) => Promise<Application | false>;
}

/** The state and saving of institute, course and intake, whoever starts or edits an application. */
export function useApplicationForm({
  studentId,
  editing,
  previous,
  suggested,
}: ApplicationFormOptions): ApplicationForm {
  const moment = useMoment();
  const initial = editing ?? previous ?? suggested;
  const [institute, setInstitute] = useState(initial?.institute);
  const [opening] = useState({
    institute_id: institute?.id,
    course: initial?.course ?? "",
    intake: editing?.intake ?? "",
  });
  const intake = valuesSchema.shape.intake.superRefine((typed, context) => {
    const problem = typed && typed !== opening.intake && intakeProblem(typed, moment.today);
    if (problem) context.addIssue(problem);
  });
  const form = useForm({
    resolver: zodResolver(
      z.custom<TypedApplication>().transform(readValues).pipe(valuesSchema.extend({ intake })),
    ),
    defaultValues: {
      ...opening,
      status: "draft",
      offer: typedOffer(institute?.destination),
      note: "",
    },
  });

  const start = useApplicationChange(startApplication, newApplicationTrace);
  const edit = useApplicationChange(editApplication, ({ params, body }) => ({
    applicationId: params.id,
    isIn: (stored) => holdsEdit(stored, body),
  }));
  const saveEdit = useEdit(opening, (name, value) => {
    if (name !== "institute_id") return undefined;
    return editing && value === editing.institute_id
      ? editing.institute.name
      : t`another institute`;
  });
  const idFor = useClientId();
  const orTwin = useOrTwin();

  async function save({ note, ...values }: Values): Promise<Application | false> {
    if (editing) {
      return saveEdit(values, (changes) =>
        edit.mutateAsync({ params: { id: editing.id }, body: { ...changes, note } }),
      );
    }
    if (!(await confirmPastDates(offerDates(values.offer), moment))) return false;
    const links = { student_id: studentId, previous_application_id: previous?.id };
    return orTwin(start.mutateAsync({ body: { ...values, ...links, id: idFor(values) } }));
  }

  return {
    form,
    institute,
    chooseInstitute(chosen) {
      setInstitute(chosen);
      if (!chosen) return;
      form.setValue("institute_id", chosen.id, { shouldDirty: true });
      form.setValue("offer.currency", DESTINATION_CURRENCIES[chosen.destination]);
    },
    save,
  };
}
