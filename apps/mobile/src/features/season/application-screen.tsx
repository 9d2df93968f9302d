import { useLingui } from "@lingui/react/macro";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { ApplicationDetail } from "./application-detail";
import { useApplications } from "@/features/applications/use-applications";

export function ApplicationScreen(): ReactElement {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApplications(useProfile().id);
  const application = query.data?.find((each) => each.id === id);
  if (application)
    return (
      <ApplicationDetail
        key={id}
        application={application}
        all={query.data ?? []}
        onRefresh={query.refetch}
      />
    );

  // A push can name an application that the stored list has not heard of yet.
  const isCertain = !query.isFetching && !query.isError;
  return (
    <Screen title={t`Application`} back="/applications">
      <QueryView
        query={{
          data: isCertain ? query.data : undefined,
          error: query.error,
          refetch: query.refetch,
        }}
      >
        {() => (
          <EmptyState
            icon={IconRoute}
            title={t`This application is not here`}
            message={t`It may have been discarded.`}
          >
            <Button label={t`See my applications`} href="/applications" />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
