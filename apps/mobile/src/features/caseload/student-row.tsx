import { useLingui } from "@lingui/react/macro";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconClock from "@tabler/icons-react-native/IconClock";
import IconFile from "@tabler/icons-react-native/IconFile";
import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import IconUserShare from "@tabler/icons-react-native/IconUserShare";
import type { ReactElement } from "react";
import { statusName } from "@/features/applications/status-words";
import { daysLeft } from "@/features/applications/urgency";
import { Avatar } from "@/ui/avatar";
import { formatElapsed } from "@/ui/format-date";
import { Row } from "@/ui/row";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import type { Action } from "@/ui/touchable";
import { studentName } from "./student-name";

interface StudentRowProps extends Action {
  student: StudentSummary;
  selected: boolean;
  /** One row of the list takes the Tab key; the arrow keys reach the rest. */
  tabIndex: 0 | -1;
  now: Date;
}

export function StudentRow({ student, now, ...rest }: StudentRowProps): ReactElement {
  const { t } = useLingui();
  const { applications, waiting_since } = student;
  const [leading] = applications;
  const wait = waiting_since && formatElapsed(waiting_since, now);
  const standing = leading ? statusName(leading.status) : t`No applications`;
  const name = studentName(student);
  return (
    <Row
      {...rest}
      title={name}
      subtitle={wait ? t`${standing} · waiting ${wait}` : standing}
      leading={<Avatar name={name} />}
    >
      {(wait || student.unread_messages > 0) && <Reasons student={student} now={now} />}
    </Row>
  );
}

/** Why the student is waiting. */
function Reasons({ student, now }: Pick<StudentRowProps, "student" | "now">): ReactElement {
  const { t } = useLingui();
  const { unread_messages: unread, pending_documents: pending } = student;
  const steps = student.applications.flatMap(({ next_step }) => next_step ?? []);
  const days = Math.min(...steps.map((step) => daysLeft(step, now)));
  const mine = steps.filter(({ owner }) => owner === "counsellor");
  const toConfirm = mine.some(({ done_by_student }) => done_by_student);
  return (
    <Stack row wrap gap="xs">
      {unread > 0 && <Tag icon={IconMessageCircle} tone="blue" label={t`${unread} unread`} />}
      {unread === 0 && student.awaiting_reply && (
        <Tag icon={IconMessageCircle} tone="blue" label={t`Needs a reply`} />
      )}
      {pending > 0 && <Tag icon={IconFile} tone="amber" label={t`${pending} pending`} />}
      {days < 0 && <Tag icon={IconClock} tone="red" label={t`Step overdue`} />}
      {days === 0 && <Tag icon={IconClock} tone="amber" label={t`Step due today`} />}
      {toConfirm && <Tag icon={IconCheck} tone="green" label={t`Step to confirm`} />}
      {days > 0 && !toConfirm && mine.length > 0 && (
        <Tag icon={IconRoute} tone="amber" label={t`Your step`} />
      )}
      {student.handed_over && <Tag icon={IconUserShare} tone="violet" label={t`Handed over`} />}
    </Stack>
  );
}
