import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { exportCaseload } from "@overseas/domain/caseload/endpoints";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useMoment } from "@/features/applications/use-moment";
import { DownloadButton } from "@/features/files/download-button";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { LongList } from "@/ui/long-list";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { SearchBox } from "@/ui/search-box";
import { Stack } from "@/ui/stack";
import { useIsWide } from "@/ui/use-is-wide";
import { useListFilter } from "./list-filter";
import { SavedCopyNote } from "./saved-copy-note";
import { StudentFilters } from "./student-filters";
import { type StudentOpener, StudentRow } from "./student-row";
import { useStudents } from "./use-students";

interface StudentListProps {
  openId?: string;
  opener: StudentOpener;
}

export function StudentList({ openId, opener }: StudentListProps): ReactElement {
  const { t } = useLingui();
  const isWide = useIsWide();
  const moment = useMoment();
  const { typed, filter, change } = useListFilter();
  const { query, students, counts } = useStudents(filter);
  const { all = 0, for_today = 0 } = counts ?? {};

  const summary = plural(for_today, {
    0: "Nobody needs you today",
    one: `# of ${all} needs you today`,
    other: `# of ${all} need you today`,
  });
  const controls = (
    <Stack gap="sm">
      <Stack row gap="sm">
        <Stack fill>
          <SearchBox
            label={t`Search students`}
            placeholder={t`Name, course or reference`}
            value={typed.q ?? ""}
            onChangeText={(q) => change({ ...typed, q })}
          />
        </Stack>
        <DownloadButton
          iconOnly
          label={t`Export this list as a spreadsheet (CSV)`}
          download={(api) => api.download(exportCaseload, { query: filter })}
        />
      </Stack>
      <StudentFilters value={filter} onChange={(chosen) => change({ ...chosen, q: typed.q })} />
    </Stack>
  );

  return (
    <Screen
      title={t`Your students`}
      subtitle={counts ? summary : " "}
      dense={isWide}
      scroll={false}
    >
      {isWide && controls}
      <LongList
        testID="students"
        query={query}
        sections={[{ key: "students", rows: students }]}
        keyOf={({ id }) => id}
        openKey={openId}
        renderRow={(student, index) => (
          <StudentRow
            {...{ student, filter, moment, opener }}
            selected={student.id === openId}
            isTabStop={index === 0 || student.id === openId || Platform.OS !== "web"}
          />
        )}
        header={isWide ? undefined : controls}
        empty={
          <QueryView query={query}>
            {() => (all === 0 ? <NoStudents /> : <NoMatch onClear={() => change({})} />)}
          </QueryView>
        }
        footer={!query.data && students.length > 0 ? <SavedCopyNote query={query} /> : undefined}
      />
    </Screen>
  );
}

function NoStudents(): ReactElement {
  const { t } = useLingui();
  const branch = useProfile().branch_name ?? "";
  return (
    <EmptyState
      icon={IconUsers}
      tone="violet"
      title={t`No students yet`}
      message={t`Students who choose ${branch} will appear here as they sign up.`}
    />
  );
}

function NoMatch({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={IconSearch}
      title={t`Nobody here`}
      message={t`No student matches that search and filter.`}
    >
      <Button variant="secondary" label={t`Show everyone`} onPress={onClear} />
    </EmptyState>
  );
}
