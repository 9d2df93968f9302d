import type { Outcome } from "@overseas/domain/eligibility/assessment";
import type { ReactElement } from "react";
import { Tag } from "@/ui/tag";
import { OUTCOME_LOOKS } from "./outcome-looks";
import { outcomeLabel } from "./wording";

export function OutcomeTag({ outcome }: { outcome: Outcome }): ReactElement {
  return <Tag label={outcomeLabel(outcome)} {...OUTCOME_LOOKS[outcome]} />;
}
