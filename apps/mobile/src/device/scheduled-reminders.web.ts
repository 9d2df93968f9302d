import type { scheduledReminders as onPhones } from "./scheduled-reminders";

/** A browser cannot raise a notification at a set time once its page is closed. */
export const scheduledReminders: typeof onPhones = { isAvailable: false, set: async () => {} };
