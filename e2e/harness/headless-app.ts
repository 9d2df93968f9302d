import { randomUUID } from "node:crypto";
import { createApiClient, type ApiClient } from "@overseas/client/api-client";
import { systemClock } from "@overseas/client/clock";
import type { DeviceStorage } from "@overseas/client/device-storage";
import { LiveConnection } from "@overseas/client/live-connection";
import { Inbox } from "@overseas/client/messages/inbox";
import type { Outgoing } from "@overseas/client/messages/outgoing";
import { Outbox, type OutboxOptions } from "@overseas/client/outbox";
import type { FileKeeper, PickedFile } from "@overseas/client/outbox-item";
import { TokenKeeper } from "@overseas/client/token-keeper";
import { Transport } from "@overseas/client/transport";
import type { Role } from "@overseas/domain/accounts/profile";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { uploadDocument } from "@overseas/domain/documents/endpoints";

/** What a device keeps between runs of the app: stored values by key, and queued files by id. */
export interface DeviceContents {
  values: Map<string, string>;
  files: Map<string, Blob>;
}

interface SignedIn {
  url: string;
  id: string;
  refresh_token: string;
}

export function picked(file: File): PickedFile {
  return { content: file, name: file.name, mime: file.type, size_bytes: file.size };
}

/** The app's own engines (token refresh, socket, inbox and outboxes) with no screen, on a device in memory. */
export class HeadlessApp {
  readonly id: string;
  readonly contents: DeviceContents;
  readonly api: ApiClient;
  readonly live: LiveConnection;
  readonly inbox: Inbox;
  readonly messages: Outbox<Outgoing>;
  readonly documents: Outbox<RequestOf<typeof uploadDocument>["body"]>;
  /** The ids that have left an outbox, which they do only when the server has said that it has them. */
  readonly acknowledged = new Set<string>();
  wasSignedOut = false;
  readonly #tokens: TokenKeeper;
  readonly #outboxes: Pick<Outbox<unknown>, "items" | "start" | "stop" | "retryNow">[] = [];

  constructor(
    { url, id, refresh_token }: SignedIn,
    side: Role,
    contents: DeviceContents = { values: new Map(), files: new Map() },
  ) {
    this.id = id;
    this.contents = contents;
    const proof = { refresh_token };
    const transport = new Transport({ serverUrl: url });
    this.#tokens = new TokenKeeper({
      transport,
      store: {
        read: async () => proof,
        write: async (token) => void (proof.refresh_token = token),
      },
      onRefused: () => (this.wasSignedOut = true),
    });
    this.api = createApiClient(transport, this.#tokens);
    this.live = new LiveConnection({ transport, tokens: this.#tokens });

    this.messages = this.outbox("messages", (item, attempt) => this.inbox.post(item, attempt));
    this.documents = this.outbox("documents", async ({ id, payload }, attempt) => {
      await this.api.call(uploadDocument, { body: { ...payload, id }, ...attempt });
    });
    const { api, live, messages: outbox } = this;
    this.inbox = new Inbox({ ...this.#device, side, api, live, outbox, newId: randomUUID });
    live.onEvent(({ type }) => {
      if (type === "ready") for (const each of this.#outboxes) each.retryNow();
    });
  }

  get unsent(): Outbox<unknown>["items"] {
    return this.#outboxes.flatMap(({ items }) => items);
  }

  get #device(): Omit<OutboxOptions<unknown>, "name" | "send"> {
    return {
      accountId: this.id,
      storage: storageIn(this.contents),
      files: filesIn(this.contents),
      clock: systemClock,
      windows: { exclusively: (_name, task) => task(), onStored: () => () => {} },
      isOnline: () => true,
    };
  }

  outbox<Payload>(name: string, send: OutboxOptions<Payload>["send"]): Outbox<Payload> {
    const outbox = new Outbox<Payload>({ ...this.#device, name, send });
    outbox.store.subscribe(({ items }, before) => {
      for (const { id } of before.items) {
        if (!items.some((item) => item.id === id)) this.acknowledged.add(id);
      }
    });
    this.#outboxes.push(outbox);
    return outbox;
  }

  async start(): Promise<void> {
    await Promise.all([this.inbox, ...this.#outboxes].map((engine) => engine.start()));
    this.live.start();
  }

  stop(): void {
    for (const engine of [this.live, this.inbox, ...this.#outboxes]) engine.stop();
    this.#tokens.close();
  }
}

function storageIn({ values }: DeviceContents): DeviceStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function filesIn({ files }: DeviceContents): FileKeeper {
  return {
    async keep(_accountId, id, { content, ...facts }) {
      files.set(id, content as Blob);
      return { id, ...facts };
    },
    async open(_accountId, { id, name, mime }) {
      const bytes = files.get(id);
      return bytes && new File([bytes], name, { type: mime });
    },
    remove: async (_accountId, id) => void files.delete(id),
    erase: async () => files.clear(),
  };
}
