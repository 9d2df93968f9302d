import { t } from "@lingui/core/macro";
import type { Role } from "@overseas/domain/accounts/profile";
import { scheduledReminders } from "@/device/scheduled-reminders";

/** Promises only what this device can do. */
export function reasonToAllow(role: Role): string {
  if (scheduledReminders.isAvailable) {
    return role === "student"
      ? t`Be reminded before each deadline, and hear when something changes.`
      : t`Hear when a student writes, and on mornings when something is due.`;
  }
  return role === "student"
    ? t`Hear of updates and messages while this tab is in the background.`
    : t`Hear when a student writes while this tab is in the background.`;
}
