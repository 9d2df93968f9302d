import { plural, t } from "@lingui/core/macro";
import type { Role } from "@overseas/domain/accounts/profile";
import type { NextStep } from "@overseas/domain/applications/next-step";
import { formatDate } from "@/ui/format-date";

function whoOwes({ owner, done_by_student }: NextStep, viewer: Role): string {
  const forStudent = viewer === "student";
  if (done_by_student) {
    return forStudent ? t`Done · your counsellor will confirm` : t`Student says done · confirm`;
  }
  return {
    student: forStudent ? t`Your next step` : t`With the student`,
    counsellor: forStudent ? t`With your counsellor` : t`Your next step`,
    institute: t`With the institute`,
    visa_office: t`With the visa office`,
  }[owner];
}

/** "Your next step · by 10 Jan" */
export function stepCaption(step: NextStep, viewer: Role, now: Date): string {
  const who = whoOwes(step, viewer);
  if (!step.due_on) return who;
  const date = formatDate(step.due_on, now);
  const isOurs = step.owner === "student" || step.owner === "counsellor";
  return isOurs ? t`${who} · by ${date}` : t`${who} · expected by ${date}`;
}

/** For the timeline, where the step may be long past: "For you, by 10 Jan". */
export function stepTerms({ owner, due_on }: NextStep, viewer: Role, now: Date): string {
  const others = {
    student: t`the student`,
    counsellor: t`your counsellor`,
    institute: t`the institute`,
    visa_office: t`the visa office`,
  };
  const who = owner === viewer ? t`you` : others[owner];
  const date = due_on && formatDate(due_on, now);
  return date ? t`For ${who}, by ${date}` : t`For ${who}`;
}

export function dueWords(daysLeft: number): string {
  if (daysLeft < 0) return plural(-daysLeft, { one: "# day overdue", other: "# days overdue" });
  if (daysLeft === 0) return t`Due today`;
  return plural(daysLeft, { one: "Tomorrow", other: "In # days" });
}
