import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { STATUSES } from "@overseas/domain/applications/status";
import type { listStudents } from "@overseas/domain/caseload/endpoints";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import { type ReactElement, useState } from "react";
import { statusName } from "@/features/applications/status-words";
import { Chip } from "@/ui/chip";
import { ChoiceSheet } from "@/ui/choice-sheet";
import { Stack } from "@/ui/stack";
import type { CaseloadFilter } from "./use-students";

interface CaseloadFiltersProps {
  counts: ResponseOf<typeof listStudents>["counts"] | undefined;
  value: CaseloadFilter;
  onChange: (filter: CaseloadFilter) => void;
}

function counted(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} ${count}`;
}

export function CaseloadFilters({ counts, value, onChange }: CaseloadFiltersProps): ReactElement {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const status = STATUSES.find((each) => each === value);
  return (
    <Stack row wrap gap="sm" role="group" aria-label={t`Filter`}>
      <Chip
        label={counted(t`All`, counts?.all)}
        selected={value === "all"}
        onPress={() => onChange("all")}
      />
      <Chip
        label={counted(t`Waiting`, counts?.waiting)}
        selected={value === "waiting"}
        onPress={() => onChange("waiting")}
      />
      <Chip
        icon={IconFilter}
        label={status ? counted(statusName(status), counts?.by_status[status]) : t`Status`}
        selected={status !== undefined}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={t`Filter by status`}
          options={STATUSES.map((each) => ({
            value: each,
            label: statusName(each),
            subtitle:
              counts && plural(counts.by_status[each], { one: "# student", other: "# students" }),
          }))}
          value={status}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Stack>
  );
}
