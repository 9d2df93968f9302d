import { useLingui } from "@lingui/react/macro";
import IconWifiOff from "@tabler/icons-react-native/IconWifiOff";
import type { ReactNode } from "react";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { ErrorState } from "./error-state";
import { Skeleton } from "./skeleton";
import { useIsOnline } from "./use-is-online";

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => Promise<unknown> };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query in whichever state it is. Data that was once loaded outlives a failed refetch. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useLingui();
  const online = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon={IconWifiOff}
        tone="amber"
        title={t`Not loaded yet`}
        message={t`This will appear once you have a connection.`}
      >
        <Button variant="secondary" label={t`Retry`} onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton ?? <Skeleton />;
}
