import { useLingui } from "@lingui/react/macro";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

/** For a student who has not given their qualifications yet. */
export function EligibilityPrompt(): ReactElement {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={IconChecklist}
      tone="green"
      title={t`Start with an eligibility check`}
      message={t`Give your marks and English score, and see where you can study and why.`}
    >
      <Button label={t`Check my eligibility`} href="/qualifications" />
    </EmptyState>
  );
}
