import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { QualificationsForm } from "./qualifications-form";
import { useEligibility } from "./use-eligibility";

export function QualificationsScreen(): ReactElement {
  const { t } = useLingui();
  const query = useEligibility();
  return (
    <Screen
      title={t`Qualifications`}
      subtitle={t`Checked against all eight destinations`}
      back="/home"
      offlineText={t`Offline · saving needs a connection`}
    >
      <QueryView query={query}>
        {({ qualification }) => <QualificationsForm saved={qualification} />}
      </QueryView>
    </Screen>
  );
}
