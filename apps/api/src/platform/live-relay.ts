import { setTimeout as sleep } from "node:timers/promises";
import type { Message } from "@overseas/domain/messages/message";
import pg from "pg";
import type { Logger } from "pino";
import { SERVING } from "./database-deadlines.ts";
import type { Audience, BusEvent, LiveBus } from "./live-bus.ts";
import { pack, unpack } from "./relay-packets.ts";
import type { Relayed } from "./relay-packets.ts";

const CHANNEL = "overseas_live";
/** Events wait this long for company, so a busy process notifies once for many sends. */
const GATHER_MS = 10;
const RECONNECT_MS = 500;
/** A listener whose network has gone hears nothing, so it has to ask. That also keeps a quiet one open. */
const PROBE_MS = 10_000;
/** Past this many unsent events, one order to refetch takes the place of them all. */
const MAX_BACKLOG = 10_000;
const RESYNC: BusEvent = { type: "resync" };

export interface RelayOptions {
  url: string;
  bus: LiveBus;
  log: Logger;
  loadMessages: (ids: string[]) => Promise<Message[]>;
}

/**
 * Carries live events between API processes by LISTEN and NOTIFY, on one
 * connection of its own: no request waits for it, and no transaction holds it.
 * Whenever an event may have been lost, sockets are told to resync.
 */
export class LiveRelay {
  readonly #options: RelayOptions;
  #client: pg.Client | undefined;
  #unsent: Relayed[] = [];
  #sending: Promise<void> | undefined;
  #received: Relayed[] = [];
  #delivering: Promise<void> | undefined;
  #probe: NodeJS.Timeout | undefined;
  #isStopped = false;

  constructor(options: RelayOptions) {
    this.#options = options;
  }

  async start(): Promise<void> {
    await this.#connect();
    this.#options.bus.onPublish = (audience, event) => this.#enqueue(audience, event);
    this.#probe = setInterval(() => void this.#query("select 1"), PROBE_MS);
  }

  /** Sends what is still waiting, then disconnects. */
  async stop(): Promise<void> {
    this.#isStopped = true;
    this.#options.bus.onPublish = undefined;
    clearInterval(this.#probe);
    await this.#sending;
    const client = this.#client;
    this.#client = undefined;
    await client?.end();
    await this.#delivering;
  }

  async #connect(): Promise<void> {
    const client = new pg.Client({
      ...SERVING,
      connectionString: this.#options.url,
      application_name: "overseas live relay",
      query_timeout: PROBE_MS,
    });
    client.on("error", (error) => this.#lose(client, error));
    try {
      await client.connect();
      const { rows } = await client.query<{ pid: number }>("select pg_backend_pid() as pid");
      client.on("notification", ({ processId, payload }) => {
        if (processId !== rows[0]?.pid && payload) this.#receive(payload);
      });
      await client.query(`listen ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (this.#isStopped) await client.end();
    else this.#client = client;
  }

  #lose(client: pg.Client, error: unknown): void {
    if (this.#client !== client) return;
    this.#client = undefined;
    this.#options.log.warn({ err: error }, "live relay lost its connection");
    void client.end();
    void this.#reconnect();
  }

  async #reconnect(): Promise<void> {
    while (!this.#client) {
      await sleep(RECONNECT_MS);
      if (this.#isStopped) return;
      await this.#connect().catch((error: unknown) =>
        this.#options.log.debug({ err: error }, "live relay could not reconnect"),
      );
    }
    this.#options.log.info("live relay is back");
    this.#options.bus.deliver("everyone", RESYNC);
    this.#sending ??= this.#send();
  }

  /** Says whether it ran. A failure starts the reconnection. */
  async #query(text: string, values?: unknown[]): Promise<boolean> {
    const client = this.#client;
    if (!client) return false;
    try {
      await client.query(text, values);
      return true;
    } catch (error) {
      this.#lose(client, error);
      return false;
    }
  }

  #enqueue(audience: Audience, event: BusEvent): void {
    if (this.#unsent.length >= MAX_BACKLOG) this.#unsent = [["everyone", RESYNC]];
    const relayed =
      event.type === "message" ? ({ type: "message_id", id: event.message.id } as const) : event;
    this.#unsent.push([audience, relayed]);
    this.#sending ??= this.#send();
  }

  async #send(): Promise<void> {
    await sleep(GATHER_MS);
    while (this.#client && this.#unsent.length > 0) {
      const packets = pack(this.#unsent.splice(0));
      const sent = await this.#query(
        `select pg_notify('${CHANNEL}', packet) from unnest($1::text[]) as packet`,
        [packets],
      );
      // They may or may not have arrived, and a second copy would repeat a push.
      if (!sent) this.#unsent.unshift(["everyone", RESYNC]);
      await sleep(GATHER_MS);
    }
    this.#sending = undefined;
  }

  #receive(packet: string): void {
    const { bus } = this.#options;
    this.#received.push(...unpack(packet).filter(([audience]) => bus.reaches(audience)));
    if (this.#received.length > 0) this.#delivering ??= this.#deliver();
  }

  /** One batch at a time, so that a receipt cannot overtake the message that is being loaded. */
  async #deliver(): Promise<void> {
    const { bus } = this.#options;
    while (this.#received.length > 0) {
      const batch = this.#received.splice(0);
      const messages = await this.#messagesIn(batch);
      for (const [audience, event] of batch) {
        bus.deliver(
          audience,
          event.type === "message_id" ? (messages.get(event.id) ?? RESYNC) : event,
        );
      }
    }
    this.#delivering = undefined;
  }

  async #messagesIn(batch: Relayed[]): Promise<Map<string, BusEvent>> {
    const ids = batch.flatMap(([, event]) => (event.type === "message_id" ? [event.id] : []));
    try {
      const messages = ids.length > 0 ? await this.#options.loadMessages(ids) : [];
      return new Map(messages.map((message) => [message.id, { type: "message", message }]));
    } catch (error) {
      this.#options.log.warn({ err: error }, "live relay could not load messages");
      return new Map();
    }
  }
}
