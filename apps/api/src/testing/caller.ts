import { once } from "node:events";
import type { Endpoint, RequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import type { ErrorBody } from "@overseas/domain/contract/error-body";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import { WebSocket } from "ws";

/** Any request at all, valid or not. With `file` it goes as multipart. */
export interface LooseRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: File;
}

export interface Outcome {
  status: number;
  headers: Headers;
  /** The parsed JSON, or the bytes of anything else. */
  body: unknown;
  error?: ErrorBody["error"];
}

export interface Listener {
  events: LiveEvent[];
  /** The close code, once the socket has closed. */
  closedWith: () => number | undefined;
  close: () => void;
}

function textPairs(values: unknown): [string, string][] {
  return Object.entries(values ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === "string" ? value : JSON.stringify(value)]);
}

function encodeBody({ body, file }: LooseRequest): FormData | Blob | undefined {
  if (!file) {
    if (body === undefined) return undefined;
    return new Blob([JSON.stringify(body)], { type: "application/json" });
  }
  const form = new FormData();
  for (const [name, value] of textPairs(body)) form.append(name, value);
  form.append("file", file);
  return form;
}

/** Calls a running server over HTTP and its socket, as one signed-in person or as nobody. */
export class Caller {
  readonly url: string;
  readonly id: string;
  token: string | undefined;

  constructor(url: string, id = "", token?: string) {
    this.url = url;
    this.id = id;
    this.token = token;
  }

  /** Sends a request that may be refused. */
  async attempt(
    { method, path }: Pick<Endpoint, "method" | "path">,
    request: LooseRequest = {},
  ): Promise<Outcome> {
    const params = new Map(textPairs(request.params));
    const filled = path.replaceAll(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params.get(name) ?? ""),
    );
    const query = new URLSearchParams(textPairs(request.query)).toString();
    const response = await fetch(`${this.url}/api${filled}${query && `?${query}`}`, {
      method: method.toUpperCase(),
      headers: this.token ? { authorization: `Bearer ${this.token}` } : {},
      body: encodeBody(request),
    });
    const { status, headers } = response;
    if (!headers.get("content-type")?.includes("json"))
      return { status, headers, body: await response.bytes() };
    const body = (await response.json()) as Partial<ErrorBody>;
    return { status, headers, body, error: body.error };
  }

  /** Sends a request that must succeed, and holds the answer to the endpoint's schema. */
  async call<E extends Endpoint>(
    endpoint: E,
    request?: RequestOf<E> & { file?: File },
  ): Promise<ResponseOf<E>> {
    const { status, body } = await this.attempt(endpoint, request as LooseRequest);
    if (status >= 300) {
      throw new Error(
        `${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`,
      );
    }
    return endpoint.response?.parse(body) as ResponseOf<E>;
  }

  /** Opens the live socket and collects what it says after `ready`. */
  async listen(): Promise<Listener> {
    const socket = new WebSocket(`${this.url.replace("http", "ws")}/api/live`);
    const events: LiveEvent[] = [];
    let closeCode: number | undefined;
    await once(socket, "open");
    socket.send(JSON.stringify({ type: "auth", access_token: this.token }));
    await new Promise<void>((resolve) => {
      socket.on("message", (frame: Buffer) => {
        const event = JSON.parse(frame.toString()) as LiveEvent;
        if (event.type === "ready") resolve();
        else if (event.type !== "heartbeat") events.push(event);
      });
      socket.on("error", () => {});
      socket.on("close", (code) => {
        closeCode = code;
        resolve();
      });
    });
    return { events, closedWith: () => closeCode, close: () => socket.close() };
  }
}
