import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { QueryView } from "@/ui/query-view";
import { Section } from "@/ui/section";
import { Skeleton } from "@/ui/skeleton";
import { useIsOnline } from "@/ui/use-is-online";

interface OwnEventsSectionProps {
  title: string;
  query: Pick<UseQueryResult, "data" | "error" | "errorUpdateCount" | "refetch">;
  cards: ReactElement[];
}

/** A student's own sessions or batches. It is left out when there are none, but never because they failed to load. */
export function OwnEventsSection({
  title,
  query: { data, error, errorUpdateCount, refetch },
  cards,
}: OwnEventsSectionProps): ReactElement | null {
  const isOnline = useIsOnline();
  // Offline, the screen's banner already says that what is saved may be old.
  const hasFailed = data === undefined ? errorUpdateCount > 0 : isOnline && error !== null;
  if (cards.length === 0 && !hasFailed) return null;
  return (
    <Section title={title}>
      {cards}
      {hasFailed && (
        <QueryView query={{ data: undefined, error, refetch }} skeleton={<Skeleton count={1} />}>
          {() => null}
        </QueryView>
      )}
    </Section>
  );
}
