import { lightFormat } from "date-fns/lightFormat";
import type { TargetLevel } from "../eligibility/target-level.ts";
import type { Guide, Intake } from "./guide.ts";

/** One occurrence of an intake. Months are `YYYY-MM`. */
export interface DatedIntake {
  intake: Intake;
  starts: string;
  /** When to apply, and where today lies against that. `closes` is a whole date if one is known. */
  window: { opens: string; closes: string; state: "ahead" | "open" | "closed" } | null;
}

/** Past the longest lead time that a guide may state, plus a year, so every intake is found open. */
const MONTHS_TO_LOOK_AHEAD = 30;

function monthName(index: number): string {
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
}

function dated(intake: Intake, start: number, today: string): DatedIntake {
  const starts = monthName(start);
  if (!intake.months_ahead) return { intake, starts, window: null };
  const opens = monthName(start - intake.months_ahead.high);
  const lastMonth = monthName(start - intake.months_ahead.low);
  const closes = intake.closes_on?.startsWith(lastMonth) ? intake.closes_on : lastMonth;
  const begun = today.slice(0, closes.length) <= closes ? "open" : "closed";
  return { intake, starts, window: { opens, closes, state: today < opens ? "ahead" : begun } };
}

export function intakesAt({ intakes }: Pick<Guide, "intakes">, level: TargetLevel): Intake[] {
  return intakes.by_level[level] ?? intakes.starts;
}

export interface IntakeOutlook {
  /** The first to start after this month. */
  next: DatedIntake | undefined;
  /** The first whose time to apply has not passed. */
  inTime: DatedIntake | undefined;
  /** One before that, to which some courses may still admit: `until` a known day, or by their own dates. */
  sooner: { starts: string; until: string | null } | undefined;
}

/** An intake with no season is worth asking about from `earliest` on. */
function soonerAmong(
  passedOver: DatedIntake[],
  today: string,
  earliest: string,
): IntakeOutlook["sooner"] {
  for (const { intake, starts, window } of passedOver) {
    const until = intake.late_until;
    if (until && today <= until && until < starts) return { starts, until };
    if (!window && starts >= earliest) return { starts, until: null };
  }
  return undefined;
}

/** Where a student stands on `today`, by its local date. */
export function intakeOutlook(intakes: Intake[], today: Date): IntakeOutlook {
  const now = today.getFullYear() * 12 + today.getMonth();
  const day = lightFormat(today, "yyyy-MM-dd");
  const upcoming = Array.from(
    { length: MONTHS_TO_LOOK_AHEAD },
    (_, ahead) => now + ahead + 1,
  ).flatMap((start) =>
    intakes
      .filter(({ month }) => month === (start % 12) + 1)
      .map((intake) => dated(intake, start, day)),
  );
  const inTime = upcoming.find(({ window }) => window !== null && window.state !== "closed");
  const passedOver = upcoming.filter(({ starts }) => inTime && starts < inTime.starts);
  const leadTime = inTime?.intake.months_ahead?.low ?? 0;
  const sooner = soonerAmong(passedOver, day, monthName(now + leadTime));
  return { next: upcoming[0], inTime, sooner };
}
