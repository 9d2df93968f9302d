import { reportFailure } from "@overseas/client/report-failure";
import { focusManager } from "@tanstack/react-query";
import { backgroundChecks } from "@/device/background-checks";
import { notifications } from "@/device/notifications";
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
  /** A push names its subject, and the notice itself follows with the refetch. */
  const pushed = new Set<string>();
  const mark = (keys: string[]): void => void markTold(account.id, keys).catch(reportFailure);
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
      mark(shown.flatMap(({ keys }) => keys));
    }),
  ];
}

/** Takes a notification down once its subject has been seen, on this device or another. */
function dismissSettled(account: Account, unseen: UnseenWatch): Stop {
  const subjects = (): string[] =>
    unseen.list().map(({ payload }) => notificationOf(account, payload).subject);
  let before = subjects();
  return unseen.subscribe(() => {
    const left = subjects();
    const settled = before.filter((subject) => !left.includes(subject));
    for (const subject of settled) notifications.dismiss(subject).catch(reportFailure);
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
      found.flatMap(({ keys }) => keys),
    );
    const { role, muted_pushes } = account.profile();
    // Subjects that open the same screen, such as three documents, sound once.
    const raised = new Set<string>();
    for (const { keys, payload } of found) {
      if (muted_pushes.includes(payload.kind) || !keys.every((key) => untold.delete(key))) continue;
      const notification = notificationOf(account, payload);
      // Nothing says which of an act's subjects matters most, and Home lists them all.
      const isOfSeveral = found.filter((other) => other.keys[0] === keys[0]).length > 1;
      if (isOfSeveral && role === "student") notification.link.href = "/home";
      if (!raised.has(notification.subject)) await notifications.show(notification);
      raised.add(notification.subject);
    }
  },
};
