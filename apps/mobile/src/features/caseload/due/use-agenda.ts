import type { ApiClient } from "@overseas/client/api-client";
import type { ApiError } from "@overseas/client/api-error";
import type { Moment } from "@overseas/domain/applications/moment";
import type { AgendaItem } from "@overseas/domain/caseload/agenda-item";
import { listAgenda } from "@overseas/domain/caseload/endpoints";
import { type AgendaFilter, isOnAgenda } from "@overseas/domain/caseload/filters";
import type { ResponseOf } from "@overseas/domain/contract/endpoint";
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMoment } from "@/features/applications/use-moment";
import { useApi } from "@/session/use-api";
import { useSteady } from "@/ui/use-steady";
import { caseloadKeys } from "../caseload-keys";
import { keepingOf, rowsOf } from "../paged-list";
import { recount, regroup } from "./regroup";

type Page = ResponseOf<typeof listAgenda>;
export type AgendaCounts = Page["counts"];

/** What is for later is most of an agenda, so it is fetched apart, and only when asked for. */
export function agendaQuery(
  api: ApiClient,
  filter: AgendaFilter = {},
  part: "pressing" | "later" = "pressing",
): UseInfiniteQueryOptions<Page, ApiError, InfiniteData<Page>, QueryKey, string> {
  return {
    queryKey: caseloadKeys.agenda(part, filter),
    queryFn: ({ pageParam, signal }) =>
      api.call(listAgenda, { query: { ...filter, part, cursor: pageParam }, signal }),
    initialPageParam: "",
    getNextPageParam: ({ next }) => next,
    ...keepingOf(filter),
  };
}

function itemsIn(...lists: (InfiniteData<Page> | undefined)[]): AgendaItem[] {
  return rowsOf(lists, ({ step }) => step.id);
}

function countsIn(list: InfiniteData<Page> | undefined, moment: Moment): AgendaCounts | undefined {
  const counts = list?.pages[0]?.counts;
  return counts && { ...counts, by_group: recount(counts.by_group, itemsIn(list), moment) };
}

/** The steps that call for something today: next week's and later ones do not. */
export function useDueCount(): number | undefined {
  const groups = countsIn(useInfiniteQuery(agendaQuery(useApi())).data, useMoment())?.by_group;
  return groups && groups.overdue + groups.soon + groups.to_confirm + groups.quiet;
}

interface Agenda {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  laterQuery: UseInfiniteQueryResult<InfiniteData<Page>>;
  items: AgendaItem[];
  counts: AgendaCounts | undefined;
  savedCounts: AgendaCounts | undefined;
}

/** The agenda as it is shown. Until the server answers a filter, the saved one stands in, filtered here. */
export function useAgenda(filter: AgendaFilter, showsLater: boolean): Agenda {
  const api = useApi();
  const isFocused = useIsFocused();
  const moment = useMoment();
  const saved = useInfiniteQuery(agendaQuery(api)).data;
  const query = useInfiniteQuery(agendaQuery(api, filter));
  const laterQuery = useInfiniteQuery({
    ...agendaQuery(api, filter, "later"),
    enabled: showsLater && isFocused,
  });
  const view = JSON.stringify(filter);
  const pressing = useSteady(query.data, view);
  const later = useSteady(laterQuery.data, view);
  const items = pressing
    ? itemsIn(pressing, showsLater && !query.hasNextPage ? later : undefined)
    : itemsIn(saved).filter((item) => isOnAgenda(item, filter));
  return {
    query,
    laterQuery,
    items: regroup(items, moment),
    counts: countsIn(pressing, moment),
    savedCounts: saved?.pages[0]?.counts,
  };
}
