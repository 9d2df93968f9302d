import { t } from "@lingui/core/macro";
import type { StudentLabel } from "@overseas/domain/caseload/student-label";

export function studentName({ full_name }: Pick<StudentLabel, "full_name">): string {
  return full_name ?? t`New student`;
}

/** With what tells them from a namesake: "Rahul Kumar ··4410". */
export function markedName(student: StudentLabel): string {
  return [studentName(student), student.name_mark].filter(Boolean).join(" ");
}
