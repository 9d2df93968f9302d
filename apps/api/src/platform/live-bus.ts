import type { LiveEvent } from "@overseas/domain/contract/live-event";

/** Closes the sockets of one sign-in. */
interface SignedOut {
  type: "signed_out";
  session_id: string;
}
export type BusEvent = LiveEvent | SignedOut;
/** Profile ids. A null, such as the counsellor of a student who has none, is passed over. */
export type Audience = readonly (string | null)[] | "everyone";
type Listener = (event: BusEvent) => void;

/** Carries events to open sockets. Publish only after the commit; delivery is best effort. */
export class LiveBus {
  readonly #listeners = new Map<string, Set<Listener>>();
  /** Set by the relay, which carries what is published here to the other processes. */
  onPublish: ((audience: Audience, event: BusEvent) => void) | undefined;

  /** Returns the function that stops listening. */
  subscribe(userId: string, listener: Listener): () => void {
    const listeners = this.#listeners.get(userId) ?? new Set();
    this.#listeners.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.#listeners.delete(userId);
    };
  }

  publish(audience: Audience, event: BusEvent): void {
    this.deliver(audience, event);
    this.onPublish?.(audience, event);
  }

  /** Reaches this process's sockets only. */
  deliver(audience: Audience, event: BusEvent): void {
    for (const userId of audience === "everyone" ? this.#listeners.keys() : audience) {
      if (userId === null) continue;
      for (const listener of this.#listeners.get(userId) ?? []) listener(event);
    }
  }

  /** Whether any of the audience has a socket on this process. */
  reaches(audience: Audience): boolean {
    if (audience === "everyone") return this.#listeners.size > 0;
    return audience.some((userId) => userId !== null && this.#listeners.has(userId));
  }
}
