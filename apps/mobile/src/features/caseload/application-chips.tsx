import { useLingui } from "@lingui/react/macro";
import { byIntake } from "@overseas/domain/applications/intake";
import type { ChoiceCounts } from "@overseas/domain/caseload/endpoints";
import type { ApplicationFilter } from "@overseas/domain/caseload/filters";
import { DESTINATION_NAMES, DESTINATIONS } from "@overseas/domain/destinations/destination";
import type { ReactElement } from "react";
import { Flag } from "@/ui/flag";
import { FilterChip } from "./filter-chip";

interface ApplicationChipsProps<Filter> {
  value: Filter;
  onChange: (filter: Filter) => void;
  counts: ChoiceCounts | undefined;
  /** For the intakes to choose from while `counts` cannot be had. */
  savedCounts: ChoiceCounts | undefined;
  /** Words a number of rows, such as "3 students". */
  countOf: (rows: number) => string;
}

/** The destination and intake filters, which both lists have. */
export function ApplicationChips<Filter extends ApplicationFilter>({
  value,
  onChange,
  counts,
  savedCounts,
  countOf,
}: ApplicationChipsProps<Filter>): ReactElement {
  const { t } = useLingui();
  const intakes = Object.keys((counts ?? savedCounts)?.by_intake ?? {}).sort(byIntake);
  return (
    <>
      <FilterChip
        name={t`Destination`}
        options={DESTINATIONS.map((destination) => ({
          value: destination,
          label: DESTINATION_NAMES[destination],
          subtitle: counts && countOf(counts.by_destination[destination]),
          leading: <Flag destination={destination} width={30} />,
        }))}
        value={value.destination}
        onChange={(destination) => onChange({ ...value, destination })}
      />
      <FilterChip
        name={t`Intake`}
        options={intakes.map((intake) => ({
          value: intake,
          label: intake,
          subtitle: counts && countOf(counts.by_intake[intake] ?? 0),
        }))}
        value={value.intake}
        onChange={(intake) => onChange({ ...value, intake })}
      />
    </>
  );
}
