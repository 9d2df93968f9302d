import { useLingui } from "@lingui/react/macro";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { type Asked, useAskedDestination } from "@/features/destinations/use-asked-destination";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";

/** For a student who has not given their qualifications yet. */
export function EligibilityPrompt(): ReactElement {
  const { t } = useLingui();
  const params = useAskedDestination();
  return (
    <EmptyState
      icon={IconChecklist}
      tone="green"
      title={t`Start with an eligibility check`}
      message={t`Give your marks and English score, and see where you can get in, what it costs and when you can start.`}
    >
      <Button label={t`Check my eligibility`} href={{ pathname: "/qualifications", params }} />
    </EmptyState>
  );
}

/** The same prompt, on a screen that has more to show. */
export function CheckEligibilityRow(params: Asked): ReactElement {
  const { t } = useLingui();
  return (
    <RowGroup>
      <Row
        icon={IconChecklist}
        tone="green"
        title={t`Check my eligibility`}
        subtitle={t`See where you stand, and why`}
        href={{ pathname: "/qualifications", params }}
      />
    </RowGroup>
  );
}
