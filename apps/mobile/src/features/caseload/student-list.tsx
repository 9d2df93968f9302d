import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconUsers from "@tabler/icons-react-native/IconUsers";
import { type ReactElement, useState } from "react";
import { Platform, View } from "react-native";
import { walkedByArrowKeys } from "@/device/arrow-keys";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { ShowMoreButton } from "@/ui/show-more-button";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { SearchBox } from "@/ui/search-box";
import type { Action } from "@/ui/touchable";
import { useDebounced } from "@/ui/use-debounced";
import { useNow } from "@/ui/use-now";
import { CaseloadFilters } from "./caseload-filters";
import { StudentRow } from "./student-row";
import { type CaseloadFilter, useStudents } from "./use-students";

interface StudentListProps {
  openId?: string;
  /** How a student is opened: on a page of their own, or beside the list. */
  opener: (id: string) => Action;
}

export function StudentList({ openId, opener }: StudentListProps): ReactElement {
  const { t } = useLingui();
  const branch = useProfile().branch_name ?? "";
  const now = useNow();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<CaseloadFilter>("all");
  const query = useStudents(filter, useDebounced(search.trim()));
  const counts = query.data?.pages[0]?.counts;
  const { all = 0, waiting = 0 } = counts ?? {};

  const summary =
    waiting === 0
      ? t`nobody is waiting for you`
      : plural(waiting, {
          one: `# of ${all} is waiting for you`,
          other: `# of ${all} are waiting for you`,
        });

  return (
    <Screen
      title={t`Your students`}
      subtitle={counts ? `${branch} · ${summary}` : branch}
      onRefresh={query.refetch}
    >
      <SearchBox
        label={t`Search students`}
        placeholder={t`Name, phone or institute`}
        value={search}
        onChangeText={setSearch}
      />
      <CaseloadFilters counts={counts} value={filter} onChange={setFilter} />
      <QueryView query={query}>
        {({ pages }) => {
          if (all === 0) {
            return (
              <EmptyState
                icon={IconUsers}
                tone="violet"
                title={t`No students yet`}
                message={t`Students who choose ${branch} will appear here as they sign up.`}
              />
            );
          }
          // A student whose place changed between two page loads would otherwise show twice.
          const students = [
            ...new Map(
              pages.flatMap(({ items }) => items).map((student) => [student.id, student]),
            ).values(),
          ];
          if (students.length === 0) {
            return (
              <EmptyState
                icon={IconSearch}
                title={t`Nobody here`}
                message={t`No student matches that search and filter.`}
              >
                <Button
                  variant="secondary"
                  label={t`Show everyone`}
                  onPress={() => {
                    setSearch("");
                    setFilter("all");
                  }}
                />
              </EmptyState>
            );
          }
          return (
            <View {...walkedByArrowKeys}>
              <RowGroup>
                {students.map((student, index) => (
                  <StudentRow
                    key={student.id}
                    student={student}
                    now={now}
                    tabIndex={index === 0 || Platform.OS !== "web" ? 0 : -1}
                    selected={student.id === openId}
                    {...opener(student.id)}
                  />
                ))}
              </RowGroup>
            </View>
          );
        }}
      </QueryView>
      <ShowMoreButton
        query={query}
        label={t`Show more students`}
        sizeOf={({ pages }) => pages.length}
      />
    </Screen>
  );
}
