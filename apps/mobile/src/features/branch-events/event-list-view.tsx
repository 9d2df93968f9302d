import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { QueryView } from "@/ui/query-view";
import { ShowMoreButton } from "@/ui/show-more-button";
import type { EventList } from "./use-event-list";

interface EventListViewProps<Item> {
  list: EventList<Item>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

export function EventListView<Item>({
  list: { query, items: data },
  empty,
  children,
}: EventListViewProps<Item>): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <QueryView query={{ data, error: query.error, refetch: query.refetch }}>
        {(items) => (items.length > 0 ? children(items) : empty)}
      </QueryView>
      <ShowMoreButton query={query} label={t`Show more`} sizeOf={(items) => items.length} />
    </>
  );
}
