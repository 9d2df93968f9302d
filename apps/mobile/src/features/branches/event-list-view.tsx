import { useLingui } from "@lingui/react/macro";
import type { ReactElement, ReactNode } from "react";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { errorMessage } from "@/ui/error-message";
import { QueryView } from "@/ui/query-view";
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
      {list.isFetchNextPageError && <Banner tone="red" text={errorMessage(list.error)} />}
      {list.hasNextPage && (
        <Button variant="secondary" label={t`Show more`} onPress={() => list.fetchNextPage()} />
      )}
    </>
  );
}
