import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useAskedDestination } from "@/features/destinations/use-asked-destination";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { QualificationsForm } from "./qualifications-form";
import { useEligibility } from "./use-eligibility";

export function QualificationsScreen(): ReactElement {
  const { t } = useLingui();
  const query = useEligibility();
  const params = useAskedDestination();
  return (
    <Screen
      title={t`Qualifications`}
      subtitle={t`Checked against all eight destinations`}
      back="/home"
      offlineText={t`Offline · saving needs a connection`}
    >
      <QueryView query={query}>
        {({ qualification, budget }) => (
          <QualificationsForm
            saved={qualification}
            budget={budget}
            onSaved={() => router.dismissTo({ pathname: "/eligibility", params })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
