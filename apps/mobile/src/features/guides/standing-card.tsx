import { useLingui } from "@lingui/react/macro";
import type { Destination } from "@overseas/domain/destinations/destination";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import IconChecklist from "@tabler/icons-react-native/IconChecklist";
import type { ReactElement } from "react";
import { AssessmentCard } from "@/features/eligibility/assessment-card";
import { GuidanceNote } from "@/features/eligibility/guidance-note";
import { TestPrepButton } from "@/features/eligibility/next-moves";
import { resultFor } from "@/features/eligibility/use-eligibility";
import { Button } from "@/ui/button";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";

export function CheckEligibilityRow(): ReactElement {
  const { t } = useLingui();
  return (
    <RowGroup>
      <Row
        icon={IconChecklist}
        tone="green"
        title={t`Check my eligibility`}
        subtitle={t`See where you stand, and why`}
        href="/qualifications"
      />
    </RowGroup>
  );
}

interface StandingCardProps {
  destination: Destination;
  eligibility: Eligibility;
}

/** The student's own result for a destination, or the way to get one. */
export function StandingCard({ destination, eligibility }: StandingCardProps): ReactElement {
  const { t } = useLingui();
  const result = resultFor(eligibility, destination);
  if (!result || !eligibility.qualification) return <CheckEligibilityRow />;
  return (
    <AssessmentCard assessment={result} facts={eligibility.qualification} title={t`Your result`}>
      <GuidanceNote />
      <TestPrepButton assessment={result} />
      <Button variant="plain" label={t`See all my results`} href="/eligibility" />
    </AssessmentCard>
  );
}
