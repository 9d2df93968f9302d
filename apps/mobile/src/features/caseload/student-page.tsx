import { useLingui } from "@lingui/react/macro";
import { hasStatus } from "@overseas/client/api-error";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconUserShare from "@tabler/icons-react-native/IconUserShare";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { StaffApplications } from "@/features/applications/staff/staff-applications";
import { StaffDocuments } from "@/features/documents/staff/staff-documents";
import { StudentEligibility } from "@/features/eligibility/student-eligibility";
import { ThreadSearch } from "@/features/messages/thread-search";
import { ThreadView } from "@/features/messages/thread-view";
import { Avatar } from "@/ui/avatar";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { space } from "@/ui/tokens";
import { HandOverNotice } from "./hand-over-notice";
import { NextWaitingButton } from "./next-waiting-button";
import { StudentContact } from "./student-contact";
import { studentName } from "./student-name";
import { SECTIONS, StudentSections } from "./student-sections";
import { useStudent } from "./use-students";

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

  const section = SECTIONS.find((name) => name === params.section) ?? "applications";
  const name = studentName(student);
  const { phone } = student;
  const actions = (
    <Stack row gap="sm">
      {section === "messages" ? (
        <ThreadSearch key={id} studentId={id} otherName={name} />
      ) : (
        phone && <IconButton icon={IconPhone} label={t`Call ${name}`} onPress={() => dial(phone)} />
      )}
      {besideList && <NextWaitingButton openId={id} />}
    </Stack>
  );

  // The header outlives a change of student or section, and so does the keyboard's focus in it.
  return (
    <Screen
      {...frame}
      title={name}
      subtitle={[phone, student.branch_name].filter(Boolean).join(" · ")}
      leading={<Avatar name={name} />}
      action={actions}
      scroll={false}
    >
      <StudentSections
        student={student}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {section === "messages" ? (
        <ThreadView key={id} studentId={id} otherName={name} />
      ) : (
        <ScrollView
          key={`${id} ${section}`}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {section === "applications" && (
            <>
              {student.handed_over && <HandOverNotice studentId={id} />}
              <StaffApplications studentId={id} focusId={params.application_id} />
            </>
          )}
          {section === "documents" && <StaffDocuments studentId={id} />}
          {section === "profile" && (
            <>
              <StudentContact student={student} />
              <StudentEligibility studentId={id} />
            </>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
