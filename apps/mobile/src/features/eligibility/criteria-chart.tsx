import type { Assessment, Criterion } from "@overseas/domain/eligibility/assessment";
import { SCORE_SCALES } from "@overseas/domain/eligibility/score-scale";
import type { ReactElement } from "react";
import { Icon } from "@/ui/icon";
import { Meter } from "@/ui/meter";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { OUTCOME_LOOKS } from "./outcome-looks";

/** Each criterion's reason, over a bar of the student's figure with a tick at the limit. */
export function CriteriaChart({ criteria }: Pick<Assessment, "criteria">): ReactElement {
  const { grade, english, gap } = criteria;
  return (
    <Stack gap="sm">
      <CriterionBar criterion={grade} max={100} />
      <CriterionBar criterion={english} max={SCORE_SCALES.ielts.max} />
      <CriterionBar criterion={gap} max={Math.max(2 * gap.limit, gap.value ?? 0)} />
    </Stack>
  );
}

function CriterionBar({ criterion, max }: { criterion: Criterion; max: number }): ReactElement {
  const { tone, icon } = OUTCOME_LOOKS[criterion.outcome];
  return (
    <Stack gap="xxs">
      <Stack row spread gap="sm">
        <Text variant={criterion.outcome === "eligible" ? "caption" : "captionStrong"}>
          {criterion.reason}
        </Text>
        <Icon icon={icon} size={14} color={tone} />
      </Stack>
      <Meter max={max} to={criterion.value ?? 0} mark={criterion.limit} tone={tone} />
    </Stack>
  );
}
