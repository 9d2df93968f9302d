import { t } from "@lingui/core/macro";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";

export function studentName({ full_name, email, phone }: StudentSummary): string {
  return full_name ?? email ?? phone ?? t`New student`;
}
