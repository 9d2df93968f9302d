import { useLingui } from "@lingui/react/macro";
import { type Assessment, type Outcome, OUTCOMES } from "@overseas/domain/eligibility/assessment";
import type { ReactElement } from "react";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { OUTCOME_LOOKS } from "./outcome-looks";

/** It is a live region, so that trying a score is answered aloud too. */
export function OutcomeCounts({ assessments }: { assessments: Assessment[] }): ReactElement {
  const { t } = useLingui();
  const labelOf = (outcome: Outcome, count: number): string =>
    ({
      eligible: t`${count} eligible`,
      borderline: t`${count} borderline`,
      not_eligible: t`${count} not eligible`,
    })[outcome];
  return (
    <Stack row wrap gap="sm" role="status" aria-live="polite">
      {OUTCOMES.map((outcome) => {
        const count = assessments.filter((each) => each.outcome === outcome).length;
        return (
          count > 0 && (
            <Tag key={outcome} label={labelOf(outcome, count)} {...OUTCOME_LOOKS[outcome]} />
          )
        );
      })}
    </Stack>
  );
}
