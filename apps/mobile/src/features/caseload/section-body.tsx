import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { StudentAdvice } from "@/features/advice/student-advice";
import { AddApplicationButton } from "@/features/applications/staff/add-application-button";
import { StaffApplications } from "@/features/applications/staff/staff-applications";
import { useOfferLetters } from "@/features/documents/offer-letters";
import { StaffDocuments } from "@/features/documents/staff/staff-documents";
import { ThreadView } from "@/features/messages/thread-view";
import { PrivateNotes } from "@/features/notes/private-notes";
import { useSeen } from "@/features/notices/use-seen";
import { space } from "@/ui/tokens";
import { HandOverNotice } from "./hand-over-notice";
import { StudentContact } from "./student-contact";
import { studentName } from "./student-name";
import type { SectionName } from "./student-sections";
import { useIsDesk } from "./use-is-desk";
import type { Student } from "./use-students";

interface SectionBodyProps {
  student: Student;
  section: SectionName;
}

export function SectionBody({ student, section }: SectionBodyProps): ReactElement {
  const { id } = student;
  if (section === "messages") return <ThreadView studentId={id} otherName={studentName(student)} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {section === "applications" && <Applications student={student} />}
      {section === "documents" && <StaffDocuments studentId={id} />}
      {section === "advice" && <StudentAdvice studentId={id} />}
      {section === "notes" && (
        <>
          <PrivateNotes studentId={id} />
          <StudentContact student={student} />
        </>
      )}
    </ScrollView>
  );
}

function Applications({ student }: { student: Student }): ReactElement {
  const { application_id } = useLocalSearchParams<{ application_id?: string }>();
  const isDesk = useIsDesk();
  const letters = useOfferLetters();
  useSeen({ kind: "application", student_id: student.id });
  return (
    <>
      {student.handed_over && <HandOverNotice studentId={student.id} />}
      <StaffApplications
        studentId={student.id}
        studentName={studentName(student)}
        focusId={application_id}
        letters={letters}
      />
      {!isDesk && <AddApplicationButton studentId={student.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg, marginTop: -space.xs },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
