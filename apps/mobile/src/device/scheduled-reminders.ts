import * as System from "expo-notifications";
import { notifications } from "./notifications";
import type { SystemNotification } from "./notifications-types";

export interface Reminder extends Omit<SystemNotification, "subject"> {
  /** In milliseconds since 1970. */
  at: number;
}

/** iOS holds 64 for an app, and some versions fire none once it is given more. Android holds 500. */
const MOST_PENDING = 60;
/** iOS refuses a date that has passed by the time that it is asked. */
const LEAST_LEAD_MS = 5000;
/** Android may fire one an hour late, and until then it must not be cancelled as past. */
const LONGEST_DELAY_MS = 60 * 60_000;

let lastRun: Promise<unknown> = Promise.resolve();

/** The systems hand triggers back in different shapes, so the identifier holds all that can change. */
function identifierOf({ at, title, link }: Reminder): string {
  return [at, link.account_id, link.href, title].join(" ");
}

async function match(reminders: readonly Reminder[]): Promise<void> {
  const isAllowed = (await notifications.access()) === "allowed";
  const nearest = reminders
    .filter(({ at }) => at > Date.now() - LONGEST_DELAY_MS)
    .sort((a, b) => a.at - b.at)
    .slice(0, isAllowed ? MOST_PENDING : 0);
  const missing = new Map(nearest.map((reminder) => [identifierOf(reminder), reminder]));
  for (const { identifier } of await System.getAllScheduledNotificationsAsync()) {
    if (!missing.delete(identifier)) await System.cancelScheduledNotificationAsync(identifier);
  }
  for (const [identifier, { at, title, link }] of missing) {
    if (at < Date.now() + LEAST_LEAD_MS) continue;
    await System.scheduleNotificationAsync({
      identifier,
      content: { title, data: link },
      trigger: { type: System.SchedulableTriggerInputTypes.DATE, date: at },
    });
  }
}

export const scheduledReminders = {
  isAvailable: true,

  /** Makes the phone hold these and no others, nearest first. Calls take turns, so the last one wins. */
  set(reminders: readonly Reminder[]): Promise<void> {
    const run = Promise.allSettled([lastRun]).then(() => match(reminders));
    lastRun = run;
    return run;
  },
};
