import { budgetStanding, firstYearCost } from "../destinations/first-year-cost.ts";
import type { BudgetStanding, FirstYearCost } from "../destinations/first-year-cost.ts";
import type { Guide } from "../destinations/guide.ts";
import { intakeOutlook, intakesAt } from "../destinations/intake-calendar.ts";
import type { DatedIntake, IntakeOutlook } from "../destinations/intake-calendar.ts";
import type { Rates } from "../money/rates.ts";
import type { Assessment } from "./assessment.ts";
import { findCautions } from "./cautions.ts";
import type { QualificationFacts } from "./qualification.ts";
import type { TargetLevel } from "./target-level.ts";

const FEES_HOLD_FOR_YEARS = 2;

/** Who is asking, and when. */
export interface Outlook {
  level: TargetLevel;
  /** Empty for a reader with no qualifications at this level. */
  assessments: Assessment[];
  /** What the assessments were made from. */
  facts: QualificationFacts | null;
  /** The family's, in rupees, for the whole first year. */
  budget: number | null;
  rates: Rates;
  today: Date;
}

/** One destination's three answers: can I get in, can we pay, and can I start in time? */
export interface Prospect {
  guide: Guide;
  assessment: Assessment | undefined;
  cost: FirstYearCost;
  /** The year that the tuition is of, if fees will have risen since. */
  oldFeesOf: number | undefined;
  /** Undefined without a budget. */
  standing: BudgetStanding | undefined;
  /** The next that can still be reached. */
  intake: DatedIntake | undefined;
  sooner: IntakeOutlook["sooner"];
}

export function prospectOf(guide: Guide, outlook: Outlook): Prospect {
  const { level, assessments, facts, budget, rates, today } = outlook;
  const cost = firstYearCost(guide, rates, { level });
  const feesOf = Number(guide.costs.tuition[level]?.basis.date.slice(0, "YYYY".length));
  const { inTime, sooner } = intakeOutlook(intakesAt(guide, level), today);
  const kept = assessments.find(({ destination }) => destination === guide.destination);
  return {
    guide,
    // A result is kept until its figures change, but a score lapses and intakes close meanwhile.
    assessment: kept && facts ? { ...kept, cautions: findCautions(facts, guide, today) } : kept,
    cost,
    oldFeesOf: today.getFullYear() - feesOf > FEES_HOLD_FOR_YEARS ? feesOf : undefined,
    standing: budget === null ? undefined : budgetStanding(cost, budget),
    intake: inTime,
    sooner,
  };
}

/** Without tuition or living costs, a bar would make a dear place look cheap. A missing fee only shortens it. */
export function isDrawable({ unknown }: FirstYearCost): boolean {
  return !unknown.includes("tuition") && !unknown.includes("living");
}

function tier({ assessment, cost }: Prospect): number {
  if (assessment?.outcome === "not_eligible") return isDrawable(cost) ? 3 : 4;
  if (!isDrawable(cost)) return 2;
  return assessment?.outcome === "borderline" ? 1 : 0;
}

/** Eligible, then borderline, then those in reach that cannot be priced, then the rest. Cheapest first in each. */
export function rankProspects(guides: Guide[], outlook: Outlook): Prospect[] {
  return guides
    .map((guide) => prospectOf(guide, outlook))
    .sort((a, b) => tier(a) - tier(b) || a.cost.known.low - b.cost.known.low);
}
