import { z } from "zod";
import { intakeLabel } from "../applications/intake.ts";
import { isFinal, statusSchema } from "../applications/status.ts";
import { stepOwnerSchema, waitsOn } from "../applications/step.ts";
import { optionalText, searchField } from "../contract/fields.ts";
import { destinationSchema } from "../destinations/destination.ts";
import { matchesPhone } from "../search/matches-phone.ts";
import { matchesSearch } from "../search/search-words.ts";
import type { AgendaItem } from "./agenda-item.ts";
import type { ApplicationBrief } from "./application-brief.ts";
import type { Contact } from "./student-label.ts";

const applicationFilterSchema = z.object({
  /** Without one, a destination or an intake finds only open applications. */
  status: statusSchema.optional(),
  destination: destinationSchema.optional(),
  intake: optionalText(200).overwrite(intakeLabel).optional(),
});
export type ApplicationFilter = z.infer<typeof applicationFilterSchema>;

export const studentFilterSchema = applicationFilterSchema.extend({
  /** Part of a name, e-mail, phone number, institute, course or offer reference. */
  q: searchField,
});
export type StudentFilter = z.infer<typeof studentFilterSchema>;

export const agendaFilterSchema = applicationFilterSchema.omit({ status: true }).extend({
  /** Who has to act now, which for a claimed step is the counsellor. */
  owner: stepOwnerSchema.optional(),
});
export type AgendaFilter = z.infer<typeof agendaFilterSchema>;

export function passes(
  application: ApplicationBrief,
  { status, destination, intake }: ApplicationFilter,
): boolean {
  if (destination && application.institute.destination !== destination) return false;
  if (intake && application.intake_label !== intake) return false;
  if (status) return application.status === status;
  return !(destination || intake) || !isFinal(application.status);
}

export function isOnAgenda(
  { step, application }: Pick<AgendaItem, "step" | "application">,
  filter: AgendaFilter,
): boolean {
  return (!filter.owner || waitsOn(step) === filter.owner) && passes(application, filter);
}

type Searched<A> = Contact & { applications: readonly A[] };

function isFound(q: string | undefined, student: Contact, application?: ApplicationBrief): boolean {
  if (!q || matchesPhone(student.phone, q)) return true;
  const { institute, course, offer } = application ?? {};
  const { full_name, email, phone } = student;
  return matchesSearch(
    [full_name, email, phone, institute?.name, course, offer?.reference].join(" "),
    q,
  );
}

/** Whether the student matches whatever they have applied for, and so even with no application. */
export function matchesInPerson(student: Contact, filter: StudentFilter): boolean {
  return !(filter.status || filter.destination || filter.intake) && isFound(filter.q, student);
}

/** One application must meet every part of the filter: an offer in Canada, not an offer and Canada. */
export function matchingApplications<A extends ApplicationBrief>(
  student: Searched<A>,
  filter: StudentFilter,
): A[] {
  return student.applications.filter(
    (application) => passes(application, filter) && isFound(filter.q, student, application),
  );
}

export function isListed(student: Searched<ApplicationBrief>, filter: StudentFilter): boolean {
  return matchesInPerson(student, filter) || matchingApplications(student, filter).length > 0;
}
