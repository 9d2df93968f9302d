import { useLingui } from "@lingui/react/macro";
import { hasStatus } from "@overseas/client/api-error";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconUserShare from "@tabler/icons-react-native/IconUserShare";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { StaffApplications } from "@/features/applications/staff/staff-applications";
import { StaffDocuments } from "@/features/documents/staff/staff-documents";
import { StudentEligibility } from "@/features/eligibility/student-eligibility";
import { ThreadSearch } from "@/features/messages/thread-search";
import { ThreadView } from "@/features/messages/thread-view";
import { Avatar } from "@/ui/avatar";
import { ChipGroup } from "@/ui/chip-group";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { HandOverNotice } from "./hand-over-notice";
import { StudentContact } from "./student-contact";
import { studentName } from "./student-name";
import { useStudent } from "./use-students";

function counted(label: string, count: number): string {
  return count > 0 ? `${label} ${count}` : label;
}

export function StudentPage({
  id,
  besideList,
}: {
  id: string;
  besideList?: boolean;
}): ReactElement {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ section?: string; application_id?: string }>();
  const query = useStudent(id);
  const student = query.data;
  const frame = besideList ? { offlineText: null } : ({ back: "/staff/students" } as const);

  if (!student) {
    return (
      <Screen {...frame} title={t`Student`}>
        {hasStatus(query.error, 404) || hasStatus(query.error, 400) ? (
          <EmptyState
            icon={IconUserShare}
            tone="violet"
            title={t`Not one of your students`}
            message={t`They may have been handed to another counsellor.`}
          />
        ) : (
          <QueryView query={query}>{() => null}</QueryView>
        )}
      </Screen>
    );
  }

  const sections = [
    { value: "applications", label: t`Applications` },
    { value: "messages", label: counted(t`Messages`, student.unread_messages) },
    { value: "documents", label: counted(t`Documents`, student.pending_documents) },
    { value: "profile", label: t`Profile` },
  ] as const;
  const section = sections.find(({ value }) => value === params.section)?.value ?? "applications";
  const name = studentName(student);
  const { phone } = student;
  const isThread = section === "messages";
  const call = phone && (
    <IconButton icon={IconPhone} label={t`Call ${name}`} onPress={() => dial(phone)} />
  );

  return (
    <Screen
      {...frame}
      title={name}
      subtitle={[phone, student.branch_name].filter(Boolean).join(" · ")}
      leading={<Avatar name={name} />}
      action={isThread ? <ThreadSearch studentId={id} otherName={name} /> : call}
      scroll={!isThread}
    >
      <ChipGroup
        label={t`Sections`}
        options={sections}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {section === "applications" && (
        <>
          {student.handed_over && <HandOverNotice studentId={id} />}
          <StaffApplications studentId={id} focusId={params.application_id} />
        </>
      )}
      {isThread && <ThreadView studentId={id} otherName={name} />}
      {section === "documents" && <StaffDocuments studentId={id} />}
      {section === "profile" && (
        <>
          <StudentContact student={student} />
          <StudentEligibility studentId={id} />
        </>
      )}
    </Screen>
  );
}
