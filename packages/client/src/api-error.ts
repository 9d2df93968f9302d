import type { ErrorBody } from "@overseas/domain/contract/error-body";

/** Every way a call can fail. `message` is fit to show to a person. */
export class ApiError extends Error {
  override readonly name = "ApiError";
  /** The HTTP status, or 0 when no answer came from our server. */
  readonly status: number;
  readonly code: string;
  /** A message for each field at fault, by its dotted path. */
  readonly fields: Record<string, string>;
  readonly detail: Record<string, unknown>;
  /** What a 429 asked for. */
  readonly retryAfterMs: number | undefined;

  constructor(status: number, error: ErrorBody["error"], retryAfterMs?: number) {
    super(error.message);
    this.status = status;
    this.code = error.code;
    this.fields = error.fields ?? {};
    this.detail = error.detail ?? {};
    this.retryAfterMs = retryAfterMs;
  }

  /** No connection, a captive portal or a timeout. */
  get isUnanswered(): boolean {
    return this.status === 0;
  }

  /** The call left the device, and whatever answered, if anything did, was not our server. */
  get mayHaveArrived(): boolean {
    return ["no_connection", "timeout", "unavailable"].includes(this.code);
  }

  /** The same call may succeed later, unchanged. */
  get isTransient(): boolean {
    return this.isUnanswered || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** The failures that the client finds for itself, by code. */
const LOCAL_FAILURES = {
  no_connection: [0, "This needs a connection. Check yours and try again."],
  timeout: [0, "The server took too long to answer. Try again."],
  unconfirmed: [
    0,
    "No answer came, so this may have been saved. It needs a connection; trying again is safe.",
  ],
  cancelled: [0, "The request was cancelled."],
  storage_locked: [0, "Unlock your phone and try again."],
  signed_out: [401, "You have been signed out. Sign in again."],
  too_large: [413, "That is too large to send."],
  unavailable: [503, "The service is not available just now. Try again shortly."],
} as const;

export function localFailure(code: keyof typeof LOCAL_FAILURES): ApiError {
  const [status, message] = LOCAL_FAILURES[code];
  return new ApiError(status, { code, message });
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
