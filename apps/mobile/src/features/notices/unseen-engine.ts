import { reportFailure } from "@overseas/client/report-failure";
import { focusManager } from "@tanstack/react-query";
import { backgroundChecks } from "@/device/background-checks";
import { notifications } from "@/device/notifications";
import type { NotificationLink } from "@/device/notifications-types";
import { setTitleCount } from "@/device/page-title";
import type { Account } from "@/session/account";
import type { AccountEngine } from "@/session/account-engine";
import { notificationOf } from "./notification-of";
import { localPushGateway } from "./push-gateway";
import { forgetTold, markTold } from "./told";
import { type UnseenWatch, watchUnseen } from "./watch-unseen";

type Stop = () => void;

function countInHiddenTab({ live }: Account, unseen: UnseenWatch): Stop[] {
  function show(): void {
    const counted = focusManager.isFocused() ? [] : unseen.list();
    setTitleCount(counted.reduce((sum, { count }) => sum + count, 0));
  }
  function recount(): void {
    if (focusManager.isFocused()) show();
    else unseen.recountMessages().then(show, reportFailure);
  }
  return [
    unseen.subscribe(show),
    focusManager.subscribe(recount),
    live.onEvent(({ type }) => ["message", "receipts"].includes(type) && recount()),
    () => setTitleCount(0),
  ];
}

/** What was pushed, or was there to see while the app was in front, is not raised again by a later check. */
function rememberWhatWasShown(account: Account, unseen: UnseenWatch): Stop[] {
  /** A push names its subject, and the notice's own id follows with the refetch. */
  const pushed = new Set<string>();
  const mark = (ids: string[]): void => void markTold(account.id, ids).catch(reportFailure);
  return [
    localPushGateway(account).onReceive(({ kind, id }) => {
      if (kind === "message") mark([id]);
      else if (!focusManager.isFocused()) pushed.add(id);
    }),
    focusManager.subscribe(() => pushed.clear()),
    unseen.subscribe(() => {
      const shown = unseen
        .list()
        .filter(({ payload }) => pushed.delete(payload.id) || focusManager.isFocused());
      mark(shown.map(({ id }) => id));
    }),
  ];
}

/** Takes a notification down once its subject has been seen, on this device or another. */
function dismissSettled(account: Account, unseen: UnseenWatch): Stop {
  const links = (): NotificationLink[] =>
    unseen.list().map(({ payload }) => notificationOf(account, payload).link);
  let before = links();
  return unseen.subscribe(() => {
    const left = links();
    const settled = before.filter(({ href }) => !left.some((link) => link.href === href));
    for (const link of settled) notifications.dismiss(link).catch(reportFailure);
    before = left;
  });
}

/** Tells of what came while nobody was looking: in a hidden tab's title, and when the system wakes a closed app. */
export const unseenEngine: AccountEngine = {
  start(account) {
    const unseen = watchUnseen(account);
    const stops = [
      ...countInHiddenTab(account, unseen),
      ...rememberWhatWasShown(account, unseen),
      dismissSettled(account, unseen),
      account.live.onEvent(({ type }) => {
        if (type === "student_removed") account.live.recheck(["notices", "messages"]);
      }),
    ];
    backgroundChecks.start().catch(reportFailure);
    return () => {
      for (const stop of stops) stop();
      Promise.all([backgroundChecks.stop(), forgetTold(account.id)]).catch(reportFailure);
    };
  },

  async sync(account) {
    const unseen = watchUnseen(account);
    await unseen.whenFresh();
    const found = unseen.list();
    const untold = await markTold(
      account.id,
      found.map(({ id }) => id),
    );
    const { muted_pushes } = account.profile();
    const fresh = found
      .filter(({ id, payload }) => untold.includes(id) && !muted_pushes.includes(payload.kind))
      .map(({ payload }) => notificationOf(account, payload));
    // Subjects that open the same screen, such as three documents, sound once.
    const byScreen = new Map(fresh.map((notification) => [notification.link.href, notification]));
    for (const notification of byScreen.values()) await notifications.show(notification);
  },
};
