import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { STATUSES } from "@overseas/domain/applications/status";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import type { ReactElement } from "react";
import { statusName } from "@/features/applications/status-words";
import { Chip } from "@/ui/chip";
import { ChipLine } from "@/ui/chip-line";
import { ApplicationChips } from "./application-chips";
import { FilterChip } from "./filter-chip";
import { isNarrowed } from "./paged-list";
import { useStudentPages } from "./use-students";

interface StudentFiltersProps {
  /** Its search narrows the counts, and is passed on unchanged. */
  value: StudentFilter;
  onChange: (filter: StudentFilter) => void;
}

function countOf(students: number): string {
  return plural(students, { one: "# student", other: "# students" });
}

export function StudentFilters({ value, onChange }: StudentFiltersProps): ReactElement {
  const { t } = useLingui();
  const counts = useStudentPages(value).data?.pages[0]?.counts;
  const savedCounts = useStudentPages({}, false).data?.pages[0]?.counts;
  const all = (counts ?? savedCounts)?.all;
  const { q, ...chosen } = value;
  return (
    <ChipLine label={t`Filter`}>
      <Chip
        label={all === undefined ? t`All` : t`All ${all}`}
        selected={!isNarrowed(chosen)}
        onPress={() => onChange({ q })}
      />
      <FilterChip
        name={t`Status`}
        options={STATUSES.map((status) => ({
          value: status,
          label: statusName(status),
          subtitle: counts && countOf(counts.by_status[status]),
        }))}
        value={value.status}
        onChange={(status) => onChange({ ...value, status })}
      />
      <ApplicationChips {...{ value, onChange, counts, savedCounts, countOf }} />
    </ChipLine>
  );
}
