import { plural, t } from "@lingui/core/macro";
import { daysSince, daysUntil, type Moment } from "@overseas/domain/applications/moment";
import { choiceToConfirm } from "@overseas/domain/applications/offer";
import { awaitsChoice, daysWaited } from "@overseas/domain/applications/urgency";
import type { ApplicationBrief } from "@overseas/domain/caseload/application-brief";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import type { Wait } from "@overseas/domain/caseload/pressing";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import { matchesSearch } from "@overseas/domain/search/search-words";
import { statusName } from "@/features/applications/status-words";
import { dueWords } from "@/features/applications/steps/step-words";
import { formatDate, formatElapsed } from "@/ui/format-date";
import type { Tone } from "@/ui/tokens";
import { type NamedStep, namedStep } from "./row-subject";

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function dayCount(days: number): string {
  return plural(days, { 0: "today", one: "# day", other: "# days" });
}

function waitWords(wait: Wait, { pending_documents }: StudentSummary, { at }: Moment): string {
  const what = {
    answer: t`Awaits your reply`,
    review: plural(pending_documents, { one: "Review a document", other: "Review # documents" }),
    hand_over: t`Handed over to you`,
  };
  return dotted(what[wait.for], formatElapsed(wait.since, new Date(at)));
}

function stepWords({ group, step, application }: NamedStep, moment: Moment): string {
  const { text } = step;
  const institute = application.institute.name;
  const choice = choiceToConfirm(step, application);
  if (choice) return choice === "accept" ? t`Chose ${institute}` : t`Declined ${institute}`;
  if (step.state === "claimed") return t`Confirm: ${text}`;
  if (awaitsChoice(step, application)) return dotted(t`Deposit, if chosen`, institute);
  if (group === "quiet") {
    const wait = dayCount(daysWaited(step, moment));
    return dotted(t`Chase after ${wait}`, step.owner === "institute" ? institute : text);
  }
  // Its day is in the tag beside these words.
  return step.due_time ? `${text}, ${step.due_time}` : dotted(text, institute);
}

/** The day on which the step that the row names is due, if a person gave one. */
export function dueTag(
  student: StudentSummary,
  { today }: Moment,
): { label: string; tone: Tone } | undefined {
  const step = namedStep(student)?.step;
  if (!step?.due_on) return undefined;
  const days = daysUntil(step.due_on, { today });
  const countdown = days <= 1 && dueWords({ ...step, due_time: null }, today);
  if (!countdown) return { label: formatDate(step.due_on), tone: "neutral" };
  return { label: countdown, tone: days < 0 ? "red" : "amber" };
}

/** Where a student stands when nothing presses, by the application that has come furthest. */
function standingWords({ applications, pressing }: StudentSummary, moment: Moment): string {
  const [furthest] = applications;
  if (!furthest) return t`No application yet`;
  const { id, status, institute } = furthest;
  const alike = applications.filter((other) => other.status === status).length;
  if (alike > 1 && status === "draft") return t`${alike} drafts`;
  if (alike > 1 && status === "submitted") return t`${alike} awaiting a decision`;
  const waited =
    status === "visa_filed" &&
    pressing?.group === "later" &&
    pressing.step.application_id === id &&
    dayCount(daysSince(pressing.step.since, moment));
  return dotted(statusName(status), waited || institute.name);
}

/** A student's most pressing thing, in one line. */
export function pressingWords(student: StudentSummary, moment: Moment): string {
  const { pressing } = student;
  if (pressing?.group === "waiting") return waitWords(pressing, student, moment);
  const named = namedStep(student);
  return named ? stepWords(named, moment) : standingWords(student, moment);
}

/** The application that matched, beginning with what it matched by. */
export function matchWords(
  application: ApplicationBrief,
  { status, intake, q }: StudentFilter,
): string {
  const { institute, course, offer } = application;
  const reference = offer?.reference;
  const isByReference = q && reference && matchesSearch(reference, q);
  const isByCourse = q && matchesSearch(course, q);
  return dotted(
    status && statusName(status),
    isByReference && t`Ref. ${reference}`,
    ...(isByCourse ? [course, institute.name] : [institute.name, intake ?? course]),
  );
}
