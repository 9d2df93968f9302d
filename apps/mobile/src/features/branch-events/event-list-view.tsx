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
  list,
  empty,
  children,
}: EventListViewProps<Item>): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <QueryView query={list}>{(items) => (items.length > 0 ? children(items) : empty)}</QueryView>
      <ShowMoreButton query={list} label={t`Show more`} sizeOf={(items) => items.length} />
    </>
  );
}
