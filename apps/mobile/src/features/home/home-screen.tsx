import { plural, t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import { leadingApplication } from "@overseas/domain/applications/leading-application";
import { agendaOf, isAskedOfStudent } from "@overseas/domain/applications/urgency";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { ApplicationSheet } from "@/features/applications/application-sheet";
import { useApplications } from "@/features/applications/use-applications";
import { useMoment } from "@/features/applications/use-moment";
import { useChecklist } from "@/features/documents/use-checklist";
import { useDocumentActionRows } from "@/features/documents/use-document-action-rows";
import { DestinationCarousel } from "@/features/guides/destination-carousel";
import { SinceYouWereHere } from "@/features/news/since-you-were-here";
import { NotificationPrompt } from "@/features/notices/notification-prompt";
import { SessionRow } from "@/features/visits/session-row";
import { useMySessions } from "@/features/visits/use-visits";
import { useProfile } from "@/session/use-profile";
import { Columns } from "@/ui/columns";
import { QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { Skeleton } from "@/ui/skeleton";
import { useSteady } from "@/ui/use-steady";
import { FirstSteps } from "./first-steps";
import { greeting } from "./greeting";
import { StatusCard } from "./status-card";
import { ToDoList } from "./to-do-list";

function summary(toDo: number, leading: Application | undefined): string {
  if (toDo > 0) return plural(toDo, { one: "One thing needs you", other: "# things need you" });
  if (!leading) return t`Let's find where you can study`;
  return leading.status === "visa_granted" ? t`Congratulations on your visa` : t`Nothing needs you`;
}

export function HomeScreen(): ReactElement {
  const { id, full_name } = useProfile();
  const moment = useMoment();
  const query = useApplications(id);
  const applications = useSteady(query.data) ?? [];
  const [isStarting, setStarting] = useState(false);
  const session = useMySessions().find(({ visit }) => visit.status === "scheduled");
  const documentRows = useDocumentActionRows();
  const steps = agendaOf(applications, moment, "student").filter(({ step, application }) =>
    isAskedOfStudent(step, application),
  );
  const knowsDocuments = useChecklist(id).data !== undefined;
  const toDo = steps.length + documentRows.length;
  const leading = leadingApplication(applications);

  const cards = (
    <>
      <QueryView query={query} skeleton={<Skeleton count={2} />}>
        {() =>
          leading ? (
            <StatusCard application={leading} all={applications} />
          ) : (
            <FirstSteps onStart={() => setStarting(true)} />
          )
        }
      </QueryView>
      <SinceYouWereHere />
      <RowGroup>{session && <SessionRow session={session} />}</RowGroup>
      {(leading || session) && <NotificationPrompt />}
    </>
  );

  return (
    <Screen
      wide
      title={greeting(full_name, new Date(moment.at))}
      subtitle={query.data && knowsDocuments ? summary(toDo, leading) : undefined}
      onRefresh={query.refetch}
    >
      {toDo > 0 ? (
        <Columns left={<ToDoList steps={steps} documentRows={documentRows} />} right={cards} />
      ) : (
        cards
      )}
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
