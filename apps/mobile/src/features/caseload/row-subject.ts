import type { AgendaItem } from "@overseas/domain/caseload/agenda-item";
import type { ApplicationBrief } from "@overseas/domain/caseload/application-brief";
import {
  matchesInPerson,
  matchingApplications,
  type StudentFilter,
} from "@overseas/domain/caseload/filters";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";

export type NamedStep = Pick<AgendaItem, "group" | "step" | "application">;

/** The student's most pressing step, unless that is only the routine wait of a status. */
export function namedStep({ pressing, applications }: StudentSummary): NamedStep | undefined {
  if (!pressing || pressing.group === "waiting") return undefined;
  const { group, step } = pressing;
  const isRoutine = group === "later" && !step.due_on && step.usual_for && step.owner !== "student";
  const application = applications.find(({ id }) => id === step.application_id);
  return application && !isRoutine ? { group, step, application } : undefined;
}

/** The application for whose sake a search or filter lists the student, unless it lists them in person. */
export function matchedApplication(
  student: StudentSummary,
  filter: StudentFilter,
): ApplicationBrief | undefined {
  if (matchesInPerson(student, filter)) return undefined;
  const matching = matchingApplications(student, filter);
  const pressing = namedStep(student)?.application;
  return matching.find((application) => application === pressing) ?? matching[0];
}

/** The id of the application that the student's row speaks of. */
export function applicationToOpen(
  student: StudentSummary,
  filter: StudentFilter,
): string | undefined {
  const [furthest] = student.applications;
  return (matchedApplication(student, filter) ?? namedStep(student)?.application ?? furthest)?.id;
}
