import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { byProgress } from "@overseas/domain/applications/leading-application";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/row-group";
import { Screen } from "@/ui/screen";
import { useIsOnline } from "@/ui/use-is-online";
import { ApplicationRow } from "./application-row";
import { ApplicationSheet } from "./application-sheet";
import { heldOffers } from "./offers/held-offers";
import { useApplications } from "./use-applications";

export function ApplicationsScreen(): ReactElement {
  const { t } = useLingui();
  const { id, counsellor } = useProfile();
  const query = useApplications(id);
  const [isStarting, setStarting] = useState(false);
  const name = counsellor?.full_name;
  const start = {
    icon: IconPlus,
    label: t`Start an application`,
    disabled: !useIsOnline(),
    onPress: () => setStarting(true),
  };

  return (
    <Screen
      title={t`Applications`}
      subtitle={name ? t`Tracked with ${name}` : t`Your counsellor will be assigned soon`}
      action={query.data?.length ? <IconButton {...start} variant="primary" /> : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(applications) =>
          applications.length > 0 ? (
            <ApplicationList applications={applications} />
          ) : (
            <EmptyState
              icon={IconRoute}
              title={t`No applications yet`}
              message={t`Pick an institute and a course. Your counsellor takes it from there, and you see every step.`}
            >
              <Button {...start} />
            </EmptyState>
          )
        }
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

function ApplicationList({ applications }: { applications: Application[] }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <RowGroup>
        {[...applications].sort(byProgress).map((application) => (
          <ApplicationRow
            key={application.id}
            application={application}
            href={`/applications/${application.id}`}
          />
        ))}
      </RowGroup>
      {heldOffers(applications).length > 1 && (
        <Button variant="secondary" label={t`Compare offers`} href="/offers" />
      )}
    </>
  );
}
