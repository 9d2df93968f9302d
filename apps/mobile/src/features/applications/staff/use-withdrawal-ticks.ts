import type { Application } from "@overseas/domain/applications/application";
import { pendingChoice } from "@overseas/domain/applications/offer";
import { useState } from "react";

/** A tick is for an application as it stood, so it lapses if the student then chooses that offer. */
function asItStands(application: Application): string {
  return `${application.id} ${application.status} ${pendingChoice(application)}`;
}

/** The ids ticked for withdrawal, and their setter. Declined offers are ticked already. */
export function useWithdrawalTicks(others: Application[]): [string[], (ids: string[]) => void] {
  const [ticks, setTicks] = useState(new Map<string, boolean>());
  const ticked = others.filter(
    (other) => ticks.get(asItStands(other)) ?? pendingChoice(other) === "decline",
  );
  return [
    ticked.map(({ id }) => id),
    (ids): void =>
      setTicks(new Map(others.map((other) => [asItStands(other), ids.includes(other.id)]))),
  ];
}
