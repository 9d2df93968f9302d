import { useLingui } from "@lingui/react/macro";
import { type Assessment, OUTCOMES } from "@overseas/domain/eligibility/assessment";
import type { ReactElement } from "react";
import { useAnnouncement } from "@/device/use-announcement";
import { Text } from "@/ui/text";

/** It is a live region, so that trying a score is answered aloud too. */
export function OutcomeCounts({ assessments }: { assessments: Assessment[] }): ReactElement {
  const { t } = useLingui();
  const counts = OUTCOMES.flatMap((outcome) => {
    const count = assessments.filter((each) => each.outcome === outcome).length;
    const wordings = {
      eligible: t`${count} eligible`,
      borderline: t`${count} borderline`,
      not_eligible: t`${count} not eligible`,
    };
    return count > 0 ? wordings[outcome] : [];
  }).join(" · ");
  useAnnouncement(counts);
  return (
    <Text role="status" aria-live="polite" variant="caption" color="muted">
      {counts}
    </Text>
  );
}
