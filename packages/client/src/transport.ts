import type { Endpoint } from "@overseas/domain/contract/endpoint";
import { errorBodySchema } from "@overseas/domain/contract/error-body";
import { type AxiosAdapter, type AxiosInstance, type AxiosResponse, create } from "axios";
import { ApiError, localFailure } from "./api-error.ts";
import { type Clock, systemClock } from "./clock.ts";
import { downloadName } from "./download-name.ts";
import { type HttpRequest, pathOf, payloadOf } from "./http-request.ts";

export const TIMEOUT_MS = 15_000;

/** What one request showed of the way to our server. */
export type Contact = "answered" | "unanswered";

export interface TransportOptions {
  /** Without `/api`, such as `https://apply.example.com`. */
  serverUrl: string;
  /** Replaces the network. */
  adapter?: AxiosAdapter;
  clock?: Clock;
  onContact?: (contact: Contact) => void;
  /** How far the server's clock is ahead of the device's, as each answer shows it, to a second or so. */
  onClockLead?: (ms: number) => void;
}

export interface DownloadedFile {
  bytes: ArrayBuffer;
  mime: string;
  name: string;
}

interface SendOptions {
  accessToken?: string;
  /** Aborts the request as the caller's own signal does. */
  lifetime?: AbortSignal;
  /** Answer with a `DownloadedFile`. */
  asFile?: boolean;
}

/** Sends one request, and tells our server's answers from those of whatever stands in the way. */
export class Transport {
  readonly apiUrl: string;
  readonly clock: Clock;
  private readonly http: AxiosInstance;
  private readonly onContact: TransportOptions["onContact"];
  private readonly onClockLead: TransportOptions["onClockLead"];

  constructor({
    serverUrl,
    adapter,
    clock = systemClock,
    onContact,
    onClockLead,
  }: TransportOptions) {
    this.apiUrl = `${serverUrl.replace(/\/+$/, "")}/api`;
    this.clock = clock;
    this.onContact = onContact;
    this.onClockLead = onClockLead;
    // No content type is set for the instance: on a phone a JSON one drops the file from a form.
    this.http = create({ baseURL: this.apiUrl, adapter, validateStatus: null });
  }

  async send(
    endpoint: Endpoint,
    request: HttpRequest,
    options: SendOptions = {},
  ): Promise<unknown> {
    const reply = await this.exchange(endpoint, request, options);
    const mime = String(reply.headers["content-type"] ?? "");
    const succeeded = reply.status >= 200 && reply.status < 300;

    if (succeeded && options.asFile && !mime.startsWith("text/html")) {
      this.onContact?.("answered");
      const name = downloadName(String(reply.headers["content-disposition"] ?? ""));
      return { bytes: reply.data as ArrayBuffer, mime, name } satisfies DownloadedFile;
    }
    const json = options.asFile ? jsonIn(reply.data as ArrayBuffer) : reply.data;
    if (reply.status === 204 || (succeeded && typeof json === "object" && json !== null)) {
      this.onContact?.("answered");
      const answeredAt = Date.parse(String(reply.headers.date));
      if (answeredAt) this.onClockLead?.(answeredAt - this.clock.now());
      return reply.status === 204 ? undefined : json;
    }
    throw this.failureOf(reply, json);
  }

  private failureOf(reply: AxiosResponse<unknown>, json: unknown): ApiError {
    const refusal = errorBodySchema.safeParse(json);
    if (refusal.success) {
      this.onContact?.("answered");
      const seconds = Number(reply.headers["retry-after"]);
      return new ApiError(
        reply.status,
        refusal.data.error,
        seconds > 0 ? seconds * 1000 : undefined,
      );
    }
    if (reply.status === 413) return localFailure("too_large");
    // A portal's or proxy's page. Its 401 or 404 says nothing of the account or its data.
    this.onContact?.("unanswered");
    return localFailure(reply.status >= 500 ? "unavailable" : "no_connection");
  }

  private async exchange(
    endpoint: Endpoint,
    request: HttpRequest,
    { accessToken, lifetime, asFile }: SendOptions,
  ): Promise<AxiosResponse<unknown>> {
    const signals = [request.signal, lifetime].filter((signal) => signal !== undefined);
    const isCancelled = (): boolean => signals.some((signal) => signal.aborted);
    if (isCancelled()) throw localFailure("cancelled");

    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let isSettled = false;
    let cancelTimeout = this.clock.after(TIMEOUT_MS, abort);
    // A file may take as long as it needs, while it keeps moving.
    const restartTimeout = (): void => {
      cancelTimeout();
      if (!isSettled) cancelTimeout = this.clock.after(TIMEOUT_MS, abort);
    };
    for (const signal of signals) signal.addEventListener("abort", abort);

    try {
      return await this.http.request({
        method: endpoint.method,
        url: pathOf(endpoint, request),
        data: payloadOf(endpoint, request),
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        signal: controller.signal,
        ...(asFile && { responseType: "arraybuffer", onDownloadProgress: restartTimeout }),
        ...(request.file && {
          onUploadProgress: ({ progress }) => {
            restartTimeout();
            if (progress !== undefined) request.onProgress?.(progress);
          },
        }),
      });
    } catch {
      if (isCancelled()) throw localFailure("cancelled");
      const timedOut = controller.signal.aborted;
      this.onContact?.("unanswered");
      throw localFailure(timedOut ? "timeout" : "no_connection");
    } finally {
      isSettled = true;
      cancelTimeout();
      for (const signal of signals) signal.removeEventListener("abort", abort);
    }
  }
}

function jsonIn(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
