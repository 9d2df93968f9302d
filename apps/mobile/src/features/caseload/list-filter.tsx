import type { StudentFilter } from "@overseas/domain/caseload/filters";
import { createContext, type ReactElement, type ReactNode, use, useState } from "react";
import { useDebounced } from "@/ui/use-debounced";

interface ListFilter {
  /** As the controls show it. */
  typed: StudentFilter;
  /** As the list goes by it, once typing has paused. */
  filter: StudentFilter;
  change: (typed: StudentFilter) => void;
}

const Context = createContext<ListFilter | undefined>(undefined);

/** On a phone the list and a student's page are separate screens, and Next walks what the list shows. */
export function ListFilterProvider({ children }: { children: ReactNode }): ReactElement {
  const [typed, change] = useState<StudentFilter>({});
  const q = useDebounced(typed.q?.trim() || undefined);
  return <Context value={{ typed, filter: { ...typed, q }, change }}>{children}</Context>;
}

export function useListFilter(): ListFilter {
  const value = use(Context);
  if (!value) throw new Error("The list's filter is kept by ListFilterProvider");
  return value;
}
