import { DESTINATION_CURRENCIES } from "../destinations/destination.ts";
import { englishScoreOf } from "../eligibility/qualification.ts";
import type { QualificationFacts } from "../eligibility/qualification.ts";
import type { Threshold } from "../eligibility/thresholds.ts";
import type { Institute } from "../institutes/institute.ts";
import type { Rates } from "../money/rates.ts";
import { closenessTo } from "./fields-of-study.ts";
import { budgetFit, englishFit, fieldFit, gradeFit, PARTS } from "./fit.ts";
import type { Fit, Part } from "./fit.ts";
import type { Search } from "./search.ts";

const LOWEST_SCORE = 40;
const LONGEST_LIST = 20;

export type Applicant = Pick<QualificationFacts, "grade_pct" | "english_test" | "english_score">;

export interface Match {
  institute: Institute;
  score: number;
  points: Record<Part, number>;
  /** One for each part, in the order of `PARTS`. */
  reasons: string[];
}

interface Candidate {
  institute: Institute;
  fits: Record<Part, Fit>;
  score: number;
  unknowns: number;
  /** How far the fee is from the budget. */
  distance: number;
}

/** Thousands of institutes share a few minimums and fields, so each is judged once. */
function remembered<Key, Value>(): (key: Key, judge: (key: Key) => Value) => Value {
  const known = new Map<Key, Value>();
  return (key, judge) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = judge(key)));
    return value;
  };
}

function scorer(
  applicant: Applicant,
  { destination, field, budget }: Search,
  usual: Threshold,
  rates: Rates,
): (institute: Institute) => Candidate {
  const currency = DESTINATION_CURRENCIES[destination];
  const english = englishScoreOf(applicant);
  const closeness = closenessTo(field);
  const byGrade = remembered<number | null, Fit>();
  const byEnglish = remembered<string, Fit>();
  const byField = remembered<string, ReturnType<typeof closeness>>();

  return (institute) => {
    const { min_english: own } = institute;
    const fits = {
      grade: byGrade(institute.min_grade_pct, (minimum) =>
        gradeFit(applicant.grade_pct, minimum, usual.min_grade_pct),
      ),
      english: byEnglish(`${own.IELTS} ${own.TOEFL} ${own.PTE}`, () =>
        englishFit(english, own, usual.min_ielts),
      ),
      budget: budgetFit(budget, currency, institute, rates),
      field: fieldFit(field, institute.fields, (offered) => byField(offered, closeness)),
    };
    let score = 0;
    let unknowns = Number(institute.levels.length === 0);
    for (const { points, isAssumed } of Object.values(fits)) {
      score += points;
      unknowns += Number(isAssumed);
    }
    return { institute, fits, score, unknowns, distance: fits.budget.distance };
  };
}

/**
 * Where minimums are unknown, hundreds tie on score. A wide range of fields then tells a
 * university from a small academy. Cheapest first would give every student the same list, led
 * by the register's mistakes, so the fee nearest the budget comes next.
 */
function precedes(a: Candidate, b: Candidate): boolean {
  if (a.score !== b.score) return a.score > b.score;
  if (a.unknowns !== b.unknowns) return a.unknowns < b.unknowns;
  const { institute: first } = a;
  const { institute: second } = b;
  if (first.fields.length !== second.fields.length)
    return first.fields.length > second.fields.length;
  if (a.distance !== b.distance) return a.distance < b.distance;
  return first.name === second.name ? first.id < second.id : first.name < second.name;
}

function teaches({ destination, levels }: Institute, search: Search): boolean {
  return (
    destination === search.destination &&
    (levels.length === 0 || levels.includes(search.target_level))
  );
}

/** The best matches, best first, in one pass. The order of `institutes` never affects the result. */
export function rankInstitutes(
  institutes: readonly Institute[],
  applicant: Applicant,
  search: Search,
  usual: Threshold,
  rates: Rates,
): Match[] {
  const judge = scorer(applicant, search, usual, rates);
  const best: Candidate[] = [];
  for (const institute of institutes) {
    if (!teaches(institute, search)) continue;
    const candidate = judge(institute);
    if (candidate.score < LOWEST_SCORE) continue;
    const place = best.findLastIndex((kept) => !precedes(candidate, kept)) + 1;
    if (place === LONGEST_LIST) continue;
    best.splice(place, 0, candidate);
    best.splice(LONGEST_LIST);
  }
  return best.map(({ institute, score, fits }) => ({
    institute,
    score,
    points: Object.fromEntries(PARTS.map((part) => [part, fits[part].points])) as Match["points"],
    reasons: PARTS.map((part) => fits[part].reason()),
  }));
}
