import type { NotificationAccess, NotificationLink, Notifications } from "./notifications-types";

const ACCESS: Record<NotificationPermission, NotificationAccess> = {
  granted: "allowed",
  default: "askable",
  denied: "refused",
};

const listeners = new Set<(link: NotificationLink) => void>();
const shown = new Map<string, Notification>();
let releaseTurn: (() => void) | undefined;

/** Locks need HTTPS or localhost. A phone's browser shows notifications only for Web Push. */
function isAvailable(): boolean {
  return (
    "Notification" in window && "locks" in navigator && !/Android|Mobi/.test(navigator.userAgent)
  );
}

function giveUpTurn(): void {
  releaseTurn?.();
  releaseTurn = undefined;
}

/** Every tab hears each push. The first hidden one to ask speaks for the account, until it is looked at or closed. */
function takeTurn(accountId: string): Promise<boolean> {
  return new Promise((answer, fail) => {
    function hold(lock: Lock | null): Promise<void> | undefined {
      answer(lock !== null || releaseTurn !== undefined);
      if (!lock) return undefined;
      document.addEventListener("visibilitychange", giveUpTurn, { once: true });
      return new Promise((release) => {
        releaseTurn = release;
      });
    }
    navigator.locks.request(`notifier.${accountId}`, { ifAvailable: true }, hold).catch(fail);
  });
}

export const notifications: Notifications = {
  access: async () => (isAvailable() ? ACCESS[Notification.permission] : "unavailable"),
  askForAccess: async () => ACCESS[await Notification.requestPermission()],

  async show({ subject, title, link }) {
    if (document.visibilityState === "visible") return false;
    if ((await notifications.access()) !== "allowed") return false;
    if (!(await takeTurn(link.account_id))) return true;
    // One that merely replaces another by its tag comes silently.
    await notifications.dismiss(subject);
    const notification = new Notification(title, { tag: link.account_id + subject });
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const listener of listeners) listener(link);
    };
    shown.set(subject, notification);
    return true;
  },

  async dismiss(subject) {
    shown.get(subject)?.close();
    shown.delete(subject);
  },

  async dismissAll() {
    for (const notification of shown.values()) notification.close();
    shown.clear();
    giveUpTurn();
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
