import { useLingui } from "@lingui/react/macro";
import { isDrawable, type Prospect } from "@overseas/domain/eligibility/prospects";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Meter } from "@/ui/meter";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { costCaveats, describeBudget, describeStanding } from "./prospect-wording";
import { MarkLegend, Scale, scaleEnd } from "./scale";

/** A budget beyond this many times the dearest year is left off the scale, which it would squash. */
const FURTHEST_BUDGET = 2;

/** One scale for these destinations' first years and the budget. */
export function costScaleEnd(prospects: Prospect[], budget: number | null): number {
  const dearest = Math.max(
    0,
    ...prospects.flatMap(({ cost }) => (isDrawable(cost) ? cost.known.high : [])),
  );
  return scaleEnd(
    budget !== null && budget <= FURTHEST_BUDGET * dearest ? [dearest, budget] : [dearest],
  );
}

/** What the bars under it measure. */
export function CostScale({ budget, max }: { budget: number | null; max: number }): ReactElement {
  const { t } = useLingui();
  return (
    <View>
      <Stack row wrap spread gap="xxs">
        <Text variant="caption" color="muted">{t`First year, about`}</Text>
        {budget !== null && budget <= max && <MarkLegend text={describeBudget(budget)} />}
      </Stack>
      <Scale max={max} />
    </View>
  );
}

interface CostProps {
  prospect: Prospect;
  budget: number | null;
}

/** The first year's range, with a tick at the budget. */
export function CostBar({
  prospect: { cost },
  budget,
  max,
}: CostProps & { max: number }): ReactElement | null {
  if (!isDrawable(cost)) return null;
  const mark = budget !== null && budget <= max ? budget : undefined;
  return <Meter max={max} from={cost.known.low} to={cost.known.high} mark={mark} tone="blue" />;
}

const STANDING_COLORS = {
  within: "green",
  partly: "muted",
  unknown: "muted",
  over: "amber",
} as const;

/** How the cost stands against the budget, and what it leaves out. */
export function CostNotes({ prospect, budget }: CostProps): ReactElement {
  const standing = describeStanding(prospect, budget);
  return (
    <>
      {prospect.standing && standing ? (
        <Text variant="caption" color={STANDING_COLORS[prospect.standing]}>
          {standing}
        </Text>
      ) : null}
      {costCaveats(prospect).map((caveat) => (
        <Text key={caveat} variant="caption" color="muted">
          {caveat}
        </Text>
      ))}
    </>
  );
}
