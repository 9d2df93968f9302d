import { useLingui } from "@lingui/react/macro";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import type { StudentLabel } from "@overseas/domain/caseload/student-label";
import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheckFilled from "@tabler/icons-react-native/IconCircleCheckFilled";
import { type ReactElement, useState } from "react";
import { Platform, View } from "react-native";
import { StudentFilters } from "@/features/caseload/student-filters";
import { markedName, studentName } from "@/features/caseload/student-name";
import { useRoster } from "@/features/caseload/use-roster";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { LongList } from "@/ui/long-list";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { SearchBox } from "@/ui/search-box";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useDebounced } from "@/ui/use-debounced";

interface RecipientPickerProps {
  chosen: ReadonlySet<string>;
  onChange: (chosen: ReadonlySet<string>) => void;
}

/** Students are chosen one by one or a filter at a time, and stay chosen as the filter changes. */
export function RecipientPicker({ chosen, onChange }: RecipientPickerProps): ReactElement {
  const { t } = useLingui();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<StudentFilter>({});
  const q = useDebounced(search.trim());
  const query = useRoster({ ...filter, q: q || undefined });
  // Just after a keystroke the list is still the last search's, and must not be chosen in this one's name.
  const isCurrent = q === search.trim();
  const listed = (query.data ?? []).map(({ id }) => id);
  const count = listed.length;

  function toggle(id: string): void {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    onChange(next);
  }

  function drawRow(student: StudentLabel, index: number): ReactElement {
    const isChosen = chosen.has(student.id);
    return (
      <Row
        title={markedName(student)}
        tabIndex={index === 0 || Platform.OS !== "web" ? 0 : -1}
        leading={<Avatar name={studentName(student)} />}
        trailing={
          <View role="img" aria-label={isChosen ? t`chosen` : t`not chosen`}>
            <Icon
              icon={isChosen ? IconCircleCheckFilled : IconCircle}
              size={24}
              color={isChosen ? "blue" : "outline"}
            />
          </View>
        }
        onPress={() => toggle(student.id)}
      />
    );
  }

  const header = (
    <Stack gap="sm">
      <SearchBox label={t`Search students`} value={search} onChangeText={setSearch} />
      <StudentFilters value={filter} onChange={setFilter} />
      <Stack row wrap spread gap="sm">
        <Button
          compact
          variant="secondary"
          label={t`Choose all ${count}`}
          disabled={!isCurrent || count === 0}
          onPress={() => onChange(new Set([...chosen, ...listed]))}
        />
        {chosen.size > 0 && (
          <Button
            compact
            variant="plain"
            label={t`Choose none`}
            onPress={() => onChange(new Set())}
          />
        )}
      </Stack>
    </Stack>
  );

  return (
    <LongList
      query={query}
      header={header}
      sections={[{ key: "students", rows: query.data ?? [] }]}
      keyOf={({ id }) => id}
      renderRow={drawRow}
      empty={
        <QueryView query={query}>
          {() => <Text color="muted">{t`No student matches that search and filter.`}</Text>}
        </QueryView>
      }
    />
  );
}
