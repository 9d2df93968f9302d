import type { ApplicationBrief } from "@overseas/domain/caseload/application-brief";
import type { ChoiceCounts } from "@overseas/domain/caseload/endpoints";
import { passes } from "@overseas/domain/caseload/filters";
import type { ApplicationFilter } from "@overseas/domain/caseload/filters";
import { DESTINATIONS } from "@overseas/domain/destinations/destination";

/** How often each value occurs. Those that are `always` there count 0 if they never do. */
export function tally<Value extends string>(
  values: readonly Value[],
  always: readonly Value[] = [],
): Record<Value, number> {
  const counts = new Map(always.map((value) => [value, 0]));
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return Object.fromEntries(counts) as Record<Value, number>;
}

/** The applications behind each row of a list. */
type Rows = readonly (readonly ApplicationBrief[])[];

/** For each row, the values of one filter that would list it, with the other filters as they are. */
export function choicesThatList<Value extends string>(
  rows: Rows,
  filter: ApplicationFilter,
  name: keyof ApplicationFilter,
  valueOf: (application: ApplicationBrief) => Value,
): Value[] {
  return rows.flatMap((applications) => {
    const passing = applications.filter((each) =>
      passes(each, { ...filter, [name]: valueOf(each) }),
    );
    return [...new Set(passing.map(valueOf))];
  });
}

export function countChoices(rows: Rows, filter: ApplicationFilter): ChoiceCounts {
  const destinations = choicesThatList(
    rows,
    filter,
    "destination",
    (each) => each.institute.destination,
  );
  const intakes = choicesThatList(rows, filter, "intake", (each) => each.intake_label);
  return { by_destination: tally(destinations, DESTINATIONS), by_intake: tally(intakes) };
}
