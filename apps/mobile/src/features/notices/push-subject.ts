import { t } from "@lingui/core/macro";
import type { Role } from "@overseas/domain/accounts/profile";
import type { PushPayload } from "@overseas/domain/contract/push-payload";

/** What a push says and where it leads. The words give nothing away, since a lock screen may show them. */
export function pushSubject(
  { kind, id, student_id }: PushPayload,
  role: Role,
): { title: string; href: string } {
  const student = `/staff/students/${student_id}?section=`;
  const subjects = {
    student: {
      application: { title: t`Your application has an update`, href: `/applications/${id}` },
      message: { title: t`New message from your counsellor`, href: "/messages" },
      document: { title: t`A document has been reviewed`, href: "/documents" },
      visit: { title: t`A visit that you booked has changed`, href: "/visits" },
      batch: { title: t`A batch that you joined has changed`, href: "/test-prep" },
      counsellor: { title: t`You have a new counsellor`, href: "/messages" },
    },
    counsellor: {
      application: {
        title: t`A student has updated an application`,
        href: `${student}applications&application_id=${id}`,
      },
      message: { title: t`New message from a student`, href: `${student}messages` },
      document: { title: t`A document is waiting for review`, href: `${student}documents` },
      visit: { title: t`A visit has changed`, href: "/staff/events" },
      batch: { title: t`A batch has changed`, href: "/staff/events" },
      counsellor: { title: t`You have a new student`, href: `${student}applications` },
    },
  };
  return subjects[role][kind];
}
