import type { Intake } from "./guide.ts";

/** One occurrence of an intake. Months are `YYYY-MM`. */
export interface DatedIntake {
  intake: Intake;
  starts: string;
  /** The usual months to apply in, and where this month lies against them. */
  window: { opens: string; closes: string; state: "ahead" | "open" | "closed" } | null;
}

/** Past the longest lead time that a guide may state, plus a year, so every intake is found open. */
const MONTHS_TO_LOOK_AHEAD = 30;

function monthName(index: number): string {
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
}

function dated(intake: Intake, start: number, now: number): DatedIntake {
  const starts = monthName(start);
  if (!intake.months_ahead) return { intake, starts, window: null };
  const opens = start - intake.months_ahead.high;
  const closes = start - intake.months_ahead.low;
  const begun = now <= closes ? "open" : "closed";
  const state = now < opens ? "ahead" : begun;
  return { intake, starts, window: { opens: monthName(opens), closes: monthName(closes), state } };
}

export interface IntakeOutlook {
  /** The first to start after this month. */
  next: DatedIntake | undefined;
  /** The first whose usual months to apply have not passed. */
  inTime: DatedIntake | undefined;
}

/** Where a student stands on `today`, by its local month. */
export function intakeOutlook(intakes: Intake[], today: Date): IntakeOutlook {
  const now = today.getFullYear() * 12 + today.getMonth();
  const upcoming = Array.from(
    { length: MONTHS_TO_LOOK_AHEAD },
    (_, ahead) => now + ahead + 1,
  ).flatMap((start) =>
    intakes
      .filter(({ month }) => month === (start % 12) + 1)
      .map((intake) => dated(intake, start, now)),
  );
  return {
    next: upcoming[0],
    inTime: upcoming.find(({ window }) => window !== null && window.state !== "closed"),
  };
}
