import type { Step } from "./step.ts";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** An instant as the consultancy's clock shows it. Due days go by that clock for everyone. */
export interface Moment {
  at: string;
  today: string;
  /** How far that clock is ahead of UTC. */
  offsetMinutes: number;
}

const clockFaces = new Map<string, Intl.DateTimeFormat>();

/** Read off the clock's face, since `@date-fns/tz` asks for a zone name that Hermes cannot give. */
function offsetAt(now: Date, timeZone: string): number {
  const face =
    clockFaces.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
  clockFaces.set(timeZone, face);
  const [month = 0, day, year = 0, hour = 0, minute] = face.format(now).split(/\D+/).map(Number);
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown / MINUTE_MS - Math.floor(now.getTime() / MINUTE_MS);
}

export function momentAt(now: Date, timeZone: string): Moment {
  const offsetMinutes = offsetAt(now, timeZone);
  const today = new Date(now.getTime() + offsetMinutes * MINUTE_MS).toISOString().slice(0, 10);
  return { at: now.toISOString(), today, offsetMinutes };
}

/** 0 for today, 1 for tomorrow, and below 0 for a date that has passed. */
export function daysUntil(date: string, { today }: Pick<Moment, "today">): number {
  return (Date.parse(date) - Date.parse(today)) / DAY_MS;
}

/** 0 for earlier today, 1 for any time yesterday. */
export function daysSince(instant: string, { today, offsetMinutes }: Moment): number {
  const day = Math.floor((Date.parse(instant) + offsetMinutes * MINUTE_MS) / DAY_MS);
  return Date.parse(today) / DAY_MS - day;
}

/** When a step falls due: at its time, or else in the last minute of its day. Null if it has no date. */
export function deadlineOf(step: Pick<Step, "due_on" | "due_time">, timeZone: string): Date | null {
  if (!step.due_on) return null;
  const shown = Date.parse(`${step.due_on}T${step.due_time ?? "23:59"}Z`);
  const nearTo = (guess: Date): Date => new Date(shown - offsetAt(guess, timeZone) * MINUTE_MS);
  // Twice, in case the clocks change between the first guess and the answer.
  return nearTo(nearTo(new Date(shown)));
}
