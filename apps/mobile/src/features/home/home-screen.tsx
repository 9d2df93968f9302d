import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { ApplicationCard } from "@/features/applications/application-card";
import { byUrgency, daysLeft, hasNews, isOwedThisWeek } from "@/features/applications/urgency";
import { useApplications } from "@/features/applications/use-applications";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Skeleton } from "@/ui/skeleton";
import { useNow } from "@/ui/use-now";
import { greeting } from "./greeting";

/** The current application, and any other that is due, needs the student or has news. */
function worthShowing(applications: Application[], now: Date): Application[] {
  return byUrgency(applications, "student", now).filter(
    (application, index) =>
      index === 0 ||
      daysLeft(application.next_step, now) <= 0 ||
      isOwedThisWeek(application, "student", now) ||
      hasNews(application),
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useLingui();
  const { id, full_name } = useProfile();
  const now = useNow();
  const query = useApplications(id);
  const owed =
    query.data?.filter((application) => isOwedThisWeek(application, "student", now)).length ?? 0;
  const calm = query.data?.length
    ? t`Nothing needs you this week`
    : t`Let's find where you can study`;
  const summary =
    owed > 0
      ? plural(owed, { one: "One thing needs you this week", other: "# things need you this week" })
      : calm;

  return (
    <Screen
      title={greeting(full_name, now)}
      subtitle={query.data && summary}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<Skeleton count={2} />}>
        {(applications) =>
          applications.length > 0 ? (
            worthShowing(applications, now).map((application) => (
              <ApplicationCard key={application.id} application={application} />
            ))
          ) : (
            <EmptyState
              icon={IconRoute}
              title={t`Start with an eligibility check`}
              message={t`You have no applications yet.`}
            >
              <Button
                variant="plain"
                label={t`I already know where to apply`}
                href="/applications"
              />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
