import { t } from "@lingui/core/macro";
import { type CostKind, costOfParts } from "@overseas/domain/destinations/first-year-cost";
import type { Fact } from "@overseas/domain/destinations/guide";
import { isDrawable, type Outlook, type Prospect } from "@overseas/domain/eligibility/prospects";
import { SCORE_SCALES } from "@overseas/domain/eligibility/score-scale";
import { summariseReasons, wordCaution } from "@overseas/domain/eligibility/word-reason";
import { formatRupees } from "@overseas/domain/money/format-money";
import type { Range } from "@overseas/domain/money/range";
import { describeCost } from "@/features/destinations/cost-wording";
import {
  describeBasis,
  describeSooner,
  formatPeriod,
  whenToApply,
} from "@/features/destinations/wording";
import { OUTCOME_LOOKS } from "@/features/eligibility/outcome-looks";
import { outcomeLabel } from "@/features/eligibility/wording";
import type { Tone } from "@/ui/tokens";
import { costScaleEnd } from "./cost-bar";
import { costCaveats, costLine, describeFirstYear, describeStanding } from "./prospect-wording";
import { scaleEnd } from "./scale";

/** One destination's answer to a fact. */
export interface Cell {
  value: string;
  tone?: Tone;
  notes: (string | undefined)[];
  bar?: Range;
}

export interface ComparedFact {
  label: string;
  /** For a fact that is drawn. `mark` is the reader's own figure, and `legend` names it. */
  scale?: { max: number; format: (value: number) => string; mark?: number | null; legend?: string };
  cellOf: (prospect: Prospect) => Cell;
}

function stated({ value, basis }: Fact): Cell {
  return { value, notes: [describeBasis(basis)] };
}

function moneyFacts(prospects: Prospect[], { level, budget }: Outlook): ComparedFact[] {
  function sumOf(label: string, kinds: CostKind[]): ComparedFact {
    function cellOf({ guide, cost }: Prospect): Cell {
      const sum = costOfParts(cost.parts.filter(({ kind }) => kinds.includes(kind)));
      const { low, high } = sum.known;
      const notes = sum.parts
        .map((part) => costLine(guide, level, part))
        .map(({ local, basis }) => (basis ? `${local} · ${describeBasis(basis)}` : local));
      // One figure is drawn from zero, since a range with equal ends has no length.
      const bar = sum.unknown.length > 0 ? undefined : { low: low < high ? low : 0, high };
      return { value: describeCost(sum), notes, bar };
    }
    const max = scaleEnd(prospects.map((prospect) => cellOf(prospect).bar?.high ?? 0));
    return { label, scale: { max, format: formatRupees }, cellOf };
  }
  return [
    {
      label: t`First year`,
      scale: {
        max: costScaleEnd(prospects, budget),
        format: formatRupees,
        mark: budget,
        legend: t`Budget`,
      },
      cellOf: (prospect) => ({
        value: describeFirstYear(prospect),
        notes: [describeStanding(prospect, budget), ...costCaveats(prospect)],
        bar: isDrawable(prospect.cost) ? prospect.cost.known : undefined,
      }),
    },
    sumOf(t`A year's tuition`, ["tuition"]),
    sumOf(t`Living funds to show`, ["living"]),
    sumOf(t`Visa and health fees`, ["visa", "health"]),
  ];
}

function outcomeFact(): ComparedFact {
  return {
    label: t`Your result`,
    cellOf: ({ assessment }) =>
      assessment
        ? {
            value: outcomeLabel(assessment.outcome),
            tone: OUTCOME_LOOKS[assessment.outcome].tone,
            notes: [
              summariseReasons(assessment.reason_codes),
              ...assessment.cautions.map(wordCaution).map(({ brief }) => t`Caution: ${brief}`),
            ],
          }
        : { value: t`Unknown`, notes: [] },
  };
}

function entryFacts({ level, assessments: [own] }: Outlook): ComparedFact[] {
  return [
    {
      label: t`Minimum grade`,
      scale: {
        max: 100,
        format: (grade) => `${grade}%`,
        mark: own?.criteria.grade.value,
        legend: t`You`,
      },
      cellOf({ guide: { entry } }) {
        const { min_grade_pct: high, stricter = [] } = entry.thresholds[level];
        const countries = stricter.map((each) => `${each.country}: ${each.min_grade_pct}%`);
        return {
          value: `${high}%`,
          notes: [...countries, describeBasis(entry.basis)],
          bar: { low: 0, high },
        };
      },
    },
    {
      label: t`Minimum IELTS`,
      scale: {
        max: SCORE_SCALES.ielts.max,
        format: (band) => band.toFixed(1),
        mark: own?.criteria.english.value,
        legend: t`You`,
      },
      cellOf({ guide: { entry } }) {
        const high = entry.thresholds[level].min_ielts;
        return {
          value: high.toFixed(1),
          notes: [describeBasis(entry.basis)],
          bar: { low: 0, high },
        };
      },
    },
  ];
}

export function comparedFacts(prospects: Prospect[], outlook: Outlook): ComparedFact[] {
  return [
    ...(outlook.assessments.length > 0 ? [outcomeFact()] : []),
    ...moneyFacts(prospects, outlook),
    {
      label: t`Next intake in reach`,
      cellOf: ({ intake, sooner }) => ({
        value: intake ? formatPeriod(intake.starts) : t`Unknown`,
        notes: [whenToApply(intake), describeSooner(sooner)],
      }),
    },
    ...entryFacts(outlook),
    { label: t`Work while you study`, cellOf: ({ guide }) => stated(guide.work.during) },
    { label: t`Work after you graduate`, cellOf: ({ guide }) => stated(guide.work.after) },
  ];
}
