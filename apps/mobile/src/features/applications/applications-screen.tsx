import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { isFinal } from "@overseas/domain/applications/status";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useIsOnline } from "@/ui/use-is-online";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { useNow } from "@/ui/use-now";
import { ApplicationCard } from "./application-card";
import { ApplicationSheet } from "./application-sheet";
import { byUrgency } from "./urgency";
import { useApplications } from "./use-applications";

function cards(applications: Application[]): ReactElement[] {
  return applications.map((application) => (
    <ApplicationCard key={application.id} application={application} />
  ));
}

export function ApplicationsScreen(): ReactElement {
  const { t } = useLingui();
  const { id, counsellor } = useProfile();
  const now = useNow();
  const query = useApplications(id);
  const [isStarting, setStarting] = useState(false);
  const name = counsellor?.full_name;
  const start = (
    <Button
      icon={IconPlus}
      label={t`Start an application`}
      disabled={!useIsOnline()}
      onPress={() => setStarting(true)}
    />
  );

  return (
    <Screen
      title={t`Applications`}
      subtitle={name ? t`Tracked with ${name}` : t`Your counsellor will be assigned soon`}
      onRefresh={query.refetch}
      footer={query.data?.length ? start : undefined}
    >
      <QueryView query={query}>
        {(applications) => {
          if (applications.length === 0) {
            return (
              <EmptyState
                icon={IconRoute}
                title={t`No applications yet`}
                message={t`Pick an institute and a course. Your counsellor takes it from there, and you see every step.`}
              >
                {start}
              </EmptyState>
            );
          }
          const open = byUrgency(
            applications.filter(({ status }) => !isFinal(status)),
            "student",
            now,
          );
          const closed = applications.filter(({ status }) => isFinal(status));
          return (
            <>
              {cards(open)}
              {closed.length > 0 && <Section title={t`Closed`}>{cards(closed)}</Section>}
            </>
          );
        }}
      </QueryView>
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
