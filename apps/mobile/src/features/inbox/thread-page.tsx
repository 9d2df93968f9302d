import { useLingui } from "@lingui/react/macro";
import { leadingApplication } from "@overseas/domain/applications/leading-application";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { standingName } from "@/features/applications/status-words";
import { useApplications } from "@/features/applications/use-applications";
import { studentName } from "@/features/caseload/student-name";
import { useRoster } from "@/features/caseload/use-roster";
import { useStudent } from "@/features/caseload/use-students";
import { ThreadSearch } from "@/features/messages/thread-search";
import { ThreadView } from "@/features/messages/thread-view";
import { Avatar } from "@/ui/avatar";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";

/** Below this width, in points of text, the header has no room for the institute. */
const ROOM_FOR_INSTITUTE = 520;

interface ThreadPageProps {
  studentId: string;
  besideList?: boolean;
  focusRequests?: number;
}

export function ThreadPage({
  studentId,
  besideList,
  focusRequests,
}: ThreadPageProps): ReactElement {
  const { t } = useLingui();
  const { width, fontScale } = useWindowDimensions();
  const details = useStudent(studentId).data;
  // The roster names every student offline, also those whose page was never loaded.
  const label = useRoster({}).data?.find(({ id }) => id === studentId);
  const student = label ?? details;
  const leading = leadingApplication(useApplications(studentId).data ?? []);
  const name = student ? studentName(student) : t`Student`;
  const phone = details?.phone;
  const facts = [
    label?.name_mark,
    leading && standingName(leading),
    width / fontScale >= ROOM_FOR_INSTITUTE && leading?.institute.name,
  ];

  return (
    <Screen
      scroll={false}
      title={name}
      subtitle={facts.filter(Boolean).join(" · ")}
      titleHref={`/staff/students/${studentId}`}
      back={besideList ? undefined : "/staff/inbox"}
      leading={<Avatar name={name} />}
      offlineText={besideList ? null : t`Offline · we'll send when you're back`}
      action={
        <Stack row gap="xs">
          <ThreadSearch key={studentId} studentId={studentId} otherName={name} />
          {phone ? (
            <IconButton icon={IconPhone} label={t`Call ${name}`} onPress={() => dial(phone)} />
          ) : null}
        </Stack>
      }
    >
      <ThreadView studentId={studentId} otherName={name} focusRequests={focusRequests} />
    </Screen>
  );
}
