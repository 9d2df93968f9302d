import { plural, t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ApplicationCard } from "@/features/applications/application-card";
import { ApplicationSheet } from "@/features/applications/application-sheet";
import { byUrgency, daysLeft, hasNews, isOwedThisWeek } from "@/features/applications/urgency";
import { useApplications } from "@/features/applications/use-applications";
import { DestinationCarousel } from "@/features/guides/destination-carousel";
import { useDocumentsToFix } from "@/features/documents/use-checklist";
import { useDocumentActionRows } from "@/features/documents/use-document-action-rows";
import { SessionRow } from "@/features/visits/session-row";
import { useNextSessions } from "@/features/visits/use-visits";
import { useProfile } from "@/session/use-profile";
import { Columns } from "@/ui/columns";
import { QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Skeleton } from "@/ui/skeleton";
import { useNow } from "@/ui/use-now";
import { FirstSteps } from "./first-steps";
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

function summary(applications: Application[], owed: number): string {
  if (owed > 0) {
    return plural(owed, {
      one: "One thing needs you this week",
      other: "# things need you this week",
    });
  }
  if (applications.some(({ status }) => status === "visa_granted"))
    return t`Congratulations on your visa`;
  return applications.length > 0
    ? t`Nothing needs you this week`
    : t`Let's find where you can study`;
}

export function HomeScreen(): ReactElement {
  const { id, full_name } = useProfile();
  const now = useNow();
  const query = useApplications(id);
  const [isStarting, setStarting] = useState(false);
  const sessions = useNextSessions();
  const documentRows = useDocumentActionRows();
  const steps = query.data?.filter((application) => isOwedThisWeek(application, "student", now));
  const owed = (steps?.length ?? 0) + useDocumentsToFix();

  const cards = (
    <QueryView query={query} skeleton={<Skeleton count={2} />}>
      {(applications) =>
        applications.length > 0 ? (
          worthShowing(applications, now).map((application) => (
            <ApplicationCard key={application.id} application={application} />
          ))
        ) : (
          <FirstSteps onStart={() => setStarting(true)} />
        )
      }
    </QueryView>
  );
  const rows = [
    ...documentRows,
    ...sessions.map((session) => <SessionRow key={session.slot.id} session={session} />),
  ];

  return (
    <Screen
      wide
      title={greeting(full_name, now)}
      subtitle={query.data && summary(query.data, owed)}
      onRefresh={query.refetch}
    >
      {rows.length > 0 ? <Columns left={cards} right={<RowGroup>{rows}</RowGroup>} /> : cards}
      <DestinationCarousel />
      {isStarting && (
        <ApplicationSheet
          studentId={id}
          onClose={() => setStarting(false)}
          onSaved={(draft) => router.push(`/applications/${draft.id}`)}
        />
      )}
    </Screen>
  );
}
