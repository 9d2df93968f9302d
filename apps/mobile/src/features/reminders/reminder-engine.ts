import { reportFailure } from "@overseas/client/report-failure";
import { focusManager } from "@tanstack/react-query";
import { scheduledReminders } from "@/device/scheduled-reminders";
import { accessQuery } from "@/features/notices/notification-access";
import type { Account } from "@/session/account";
import type { AccountEngine } from "@/session/account-engine";
import { publicQueries } from "@/session/public-queries";
import { currentAccount, useSession } from "@/session/session-store";
import { settingsQuery } from "@/session/use-settings";
import { type Watch, watchAll, watchQuery } from "@/session/watch-query";
import { wantedReminders } from "./wanted-reminders";
import { watchPlans } from "./watch-plans";

function remindersOf(account: Account): Watch & { update: () => Promise<void> } {
  const plans = watchPlans(account);
  const settings = watchQuery(publicQueries, settingsQuery);
  return {
    ...watchAll([plans, settings]),
    async update() {
      const [planned, consultancy] = [plans.data(), settings.data()?.time_zone];
      // Until the plans have loaded, what the phone already holds is the best that we know.
      if (!planned || !consultancy || currentAccount() !== account) return;
      const phone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
      await scheduledReminders.set(
        wantedReminders(account.profile(), planned, { consultancy, phone }),
      );
    },
  };
}

/** Keeps the phone's own reminders in step with the account's deadlines and sessions. */
export const reminderEngine: AccountEngine = {
  start(account) {
    if (!scheduledReminders.isAvailable) return () => {};
    const reminders = remindersOf(account);
    const update = (): void => void reminders.update().catch(reportFailure);
    const stops = [
      reminders.subscribe(update),
      watchQuery(account.queryClient, accessQuery).subscribe(update),
      // The account has opened, or its switch has moved.
      useSession.subscribe(update),
      // Reminders have fired and made room, or the phone is in another zone.
      focusManager.subscribe(update),
    ];
    return () => {
      for (const stop of stops) stop();
      scheduledReminders.set([]).catch(reportFailure);
    };
  },

  async sync(account) {
    const reminders = remindersOf(account);
    await reminders.whenFresh();
    await reminders.update();
  },
};
