import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { AgendaFilter } from "@overseas/domain/caseload/filters";
import type { ReactElement } from "react";
import { ownerName } from "@/features/applications/steps/step-words";
import { Chip } from "@/ui/chip";
import { ChipLine } from "@/ui/chip-line";
import { ApplicationChips } from "../application-chips";
import { FilterChip } from "../filter-chip";
import type { AgendaCounts } from "./use-agenda";

interface DueFiltersProps {
  value: AgendaFilter;
  onChange: (filter: AgendaFilter) => void;
  counts: AgendaCounts | undefined;
  savedCounts: AgendaCounts | undefined;
}

const OTHER_OWNERS = ["institute", "visa_office"] as const;

function countOf(steps: number): string {
  return plural(steps, { one: "# step", other: "# steps" });
}

export function DueFilters(props: DueFiltersProps): ReactElement {
  const { t } = useLingui();
  const { value, onChange } = props;
  const owners = [
    { owner: undefined, label: t`Everyone` },
    { owner: "counsellor", label: t`Mine` },
    { owner: "student", label: t`Students’` },
  ] as const;
  return (
    <ChipLine label={t`Filter`}>
      {owners.map(({ owner, label }) => (
        <Chip
          key={label}
          label={label}
          selected={value.owner === owner}
          onPress={() => onChange({ ...value, owner })}
        />
      ))}
      <FilterChip
        name={t`Others’`}
        options={OTHER_OWNERS.map((owner) => ({ value: owner, label: ownerName(owner) }))}
        value={OTHER_OWNERS.find((owner) => owner === value.owner)}
        onChange={(owner) => onChange({ ...value, owner })}
      />
      <ApplicationChips {...props} countOf={countOf} />
    </ChipLine>
  );
}
