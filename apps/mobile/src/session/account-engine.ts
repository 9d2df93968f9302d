import type { Account } from "./account";

/** Work that runs for as long as an account is open, such as the outbox. */
export interface AccountEngine {
  /** Runs before any screen is drawn and before the socket opens. Returns the function that stops it. */
  start: (account: Account) => () => void;
  /**
   * Catches up once without the socket, when the system wakes a closed app for a few seconds.
   * `start` has run. Settles when the work is done or has met an outage, and waits out no backoff.
   */
  sync?: (account: Account) => Promise<void>;
  /** Erases what the engine stored, at sign-out and deletion. A sign-in that expires keeps it. */
  erase?: (accountId: string) => Promise<void>;
  /** How many items would be lost by signing out now. */
  countUnsent?: (account: Account) => number;
}
