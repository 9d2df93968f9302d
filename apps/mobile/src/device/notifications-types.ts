/** `askable`: the system would still put the question. `refused`: only its settings can allow them. */
export type NotificationAccess = "allowed" | "askable" | "refused" | "unavailable";

/** A route, and the account for which alone it opens. */
export type NotificationLink = { account_id: string; href: string };

export interface SystemNotification {
  /** The same for all news of one thread or screen. */
  subject: string;
  title: string;
  link: NotificationLink;
}

export interface Notifications {
  access: () => Promise<NotificationAccess>;
  /** Call it from a press, as browsers demand. */
  askForAccess: () => Promise<NotificationAccess>;
  /** A page cannot open its browser's settings. */
  openSettings?: () => Promise<void>;
  /** Replaces an earlier one of the same subject. Resolves to false if the app must say it instead. */
  show: (notification: SystemNotification) => Promise<boolean>;
  dismiss: (subject: string) => Promise<void>;
  dismissAll: () => Promise<void>;
  /** Includes the one that launched the app. Returns the function that stops listening. */
  onOpen: (listener: (link: Partial<NotificationLink>) => void) => () => void;
}
