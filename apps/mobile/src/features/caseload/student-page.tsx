import { useLingui } from "@lingui/react/macro";
import { hasStatus } from "@overseas/client/api-error";
import IconPhone from "@tabler/icons-react-native/IconPhone";
import IconUserShare from "@tabler/icons-react-native/IconUserShare";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AddApplicationButton } from "@/features/applications/staff/add-application-button";
import { useStudentFacts } from "@/features/eligibility/use-student-facts";
import { ThreadSearch } from "@/features/messages/thread-search";
import { Avatar } from "@/ui/avatar";
import { EmptyState } from "@/ui/empty-state";
import { formatPhone } from "@/ui/format-phone";
import { IconButton } from "@/ui/icon-button";
import { dial } from "@/ui/open-link";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Stack } from "@/ui/stack";
import { useIsCramped } from "@/ui/use-is-cramped";
import { useIsWide } from "@/ui/use-is-wide";
import { useListFilter } from "./list-filter";
import { NextStudentButton } from "./next-student-button";
import { dotted } from "./row-words";
import { SectionBody } from "./section-body";
import { studentName } from "./student-name";
import { SECTIONS, StudentSections } from "./student-sections";
import { useIsDesk } from "./use-is-desk";
import { useStudent } from "./use-students";

interface StudentPageProps {
  id: string;
  besideList?: boolean;
  /** The page was reached from the list of students, which Next walks. */
  hasNext: boolean;
}

export function StudentPage({ id, besideList, hasNext }: StudentPageProps): ReactElement {
  const { t } = useLingui();
  const isWide = useIsWide();
  const isDesk = useIsDesk();
  const cramped = useIsCramped();
  const params = useLocalSearchParams<{ section?: string }>();
  const { filter } = useListFilter();
  const facts = useStudentFacts(id);
  const query = useStudent(id);
  const student = query.data;
  const section = SECTIONS.find((name) => name === params.section) ?? "applications";
  const name = student ? studentName(student) : t`Student`;
  const phone = student?.phone;
  const isSearchable = student && section === "messages";
  const hasRoomToCall = isWide || !(isSearchable || cramped);

  const actions = (
    <Stack row gap="sm">
      {isSearchable && <ThreadSearch key={id} studentId={id} otherName={name} />}
      {phone && hasRoomToCall ? (
        <IconButton icon={IconPhone} label={t`Call ${name}`} onPress={() => dial(phone)} />
      ) : null}
      {hasNext && <NextStudentButton key={JSON.stringify(filter)} openId={id} filter={filter} />}
    </Stack>
  );
  const number = phone ? formatPhone(phone) : undefined;

  // The header outlives a change of student or section, and so do Next's place and the keyboard's focus.
  return (
    <Screen
      {...(besideList ? { offlineText: null } : { back: "/staff/students" })}
      title={name}
      subtitle={isWide ? dotted(facts, number) : number}
      leading={student && <Avatar name={name} />}
      action={actions}
      scroll={false}
      wide
    >
      {hasStatus(query.error, 404) || hasStatus(query.error, 400) ? (
        <EmptyState
          icon={IconUserShare}
          tone="violet"
          title={t`Not one of your students`}
          message={t`They were handed over to another counsellor, or have deleted their account.`}
        />
      ) : (
        <QueryView query={query}>
          {(shown) => (
            <>
              <Stack row>
                <Stack fill>
                  <StudentSections
                    student={shown}
                    value={section}
                    onChange={(value) =>
                      router.setParams({ section: value, application_id: undefined })
                    }
                  />
                </Stack>
                {isDesk && section === "applications" && (
                  <AddApplicationButton key={id} studentId={id} />
                )}
              </Stack>
              <SectionBody key={`${id} ${section}`} student={shown} section={section} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
