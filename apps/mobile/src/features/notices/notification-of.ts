import { t } from "@lingui/core/macro";
import type { PushPayload } from "@overseas/domain/contract/push-payload";
import type { SystemNotification } from "@/device/notifications-types";
import type { Account } from "@/session/account";

export const threadSubject = (studentId: string): string => `thread ${studentId}`;

/** What a push says and where it leads. The words give nothing away, since a lock screen may show them. */
export function notificationOf(
  account: Account,
  { kind, id, student_id }: PushPayload,
): SystemNotification {
  const student = `/staff/students/${student_id}?section=`;
  const words = {
    student: {
      application: { title: t`Your application has an update`, href: `/applications/${id}` },
      message: { title: t`New message from your counsellor`, href: `/messages?message_id=${id}` },
      document: { title: t`A document has been reviewed or added`, href: "/documents" },
      visit: { title: t`A visit that you booked has changed`, href: "/visits" },
      batch: { title: t`A batch that you joined has changed`, href: "/test-prep" },
      counsellor: { title: t`You have a new counsellor`, href: "/messages" },
    },
    counsellor: {
      application: {
        title: t`A student has updated an application`,
        href: `${student}applications&application_id=${id}`,
      },
      message: {
        title: t`New message from a student`,
        href: `/staff/inbox/${student_id}?message_id=${id}`,
      },
      document: { title: t`A document is waiting for review`, href: `${student}documents` },
      visit: { title: t`A visit has changed`, href: "/staff/events" },
      batch: { title: t`A batch has changed`, href: "/staff/events" },
      counsellor: { title: t`You have a new student`, href: `${student}applications` },
    },
  };
  const { title, href } = words[account.profile().role][kind];
  const subject = kind === "message" ? threadSubject(student_id) : href;
  return { subject, title, link: { account_id: account.id, href } };
}
