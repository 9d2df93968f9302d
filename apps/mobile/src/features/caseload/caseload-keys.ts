import type { AgendaFilter, StudentFilter } from "@overseas/domain/caseload/filters";

const LISTS = ["caseload", "students"] as const;

export const caseloadKeys = {
  lists: LISTS,
  list: (filter: StudentFilter) => [...LISTS, filter] as const,
  roster: (filter: StudentFilter) => ["caseload", "roster", filter] as const,
  agenda: (part: string, filter: AgendaFilter) => ["caseload", "agenda", part, filter] as const,
  student: (id: string) => ["caseload", id] as const,
};
