import type { Moment } from "@overseas/domain/applications/moment";
import { type AgendaGroup, agendaGroup, byUrgency } from "@overseas/domain/applications/urgency";
import type { AgendaItem } from "@overseas/domain/caseload/agenda-item";

type GroupCounts = Record<AgendaGroup, number>;

function groupAt({ step, application, group }: AgendaItem, moment: Moment): AgendaGroup {
  return agendaGroup(step, application, moment, "counsellor") ?? group;
}

/** A saved list has the groups of the day on which it was loaded. Offline, that may be days ago. */
export function regroup(items: readonly AgendaItem[], moment: Moment): AgendaItem[] {
  return items.map((item) => ({ ...item, group: groupAt(item, moment) })).sort(byUrgency);
}

/** The server's counts, with each of the loaded `items` counted in the group that it is in now. */
export function recount(
  counts: GroupCounts,
  items: readonly AgendaItem[],
  moment: Moment,
): GroupCounts {
  const now = { ...counts };
  for (const item of items) {
    now[item.group] -= 1;
    now[groupAt(item, moment)] += 1;
  }
  return now;
}
