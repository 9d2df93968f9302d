import { useLingui } from "@lingui/react/macro";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import IconRoute from "@tabler/icons-react-native/IconRoute";
import type { ReactElement } from "react";
import { useEligibility } from "@/features/eligibility/use-eligibility";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { useIsOnline } from "@/ui/use-is-online";

/** What Home offers until there is an application. */
export function FirstSteps({ onStart }: { onStart: () => void }): ReactElement {
  const { t } = useLingui();
  const hasChecked = Boolean(useEligibility().data?.qualification);
  const shortcut = (
    <Button
      variant="plain"
      label={t`I know where to apply`}
      disabled={!useIsOnline()}
      onPress={onStart}
    />
  );
  if (hasChecked) {
    return (
      <EmptyState
        icon={IconRoute}
        title={t`Now choose where to apply`}
        message={t`You have no applications yet. Start one from the institutes that match you.`}
      >
        <Button label={t`See matching institutes`} href="/shortlist" />
        {shortcut}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={IconChecklist}
      title={t`Start with an eligibility check`}
      message={t`You have no applications yet. Enter your marks to see where you can go, and why.`}
    >
      <Button label={t`Check my eligibility`} href="/qualifications" />
      {shortcut}
    </EmptyState>
  );
}
