import type { ErrorBody } from "@overseas/domain/contract/error-body";

type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 429 | 503;

/** A request that we decline, with words fit to show. Anything else thrown is our fault: a 500. */
export class Refusal extends Error {
  readonly status: RefusalStatus;
  readonly code: string;
  fields?: Record<string, string>;
  detail?: Record<string, unknown>;
  retryAfterSeconds?: number;

  constructor(status: RefusalStatus, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }

  get body(): ErrorBody {
    const { code, message, fields, detail } = this;
    return { error: { code, message, fields, detail } };
  }
}

export function badFields(fields: Record<string, string>): Refusal {
  const message = Object.values(fields)[0] ?? "Check what you entered";
  return Object.assign(new Refusal(400, "invalid", message), { fields });
}

export function notSignedIn(): Refusal {
  return new Refusal(401, "not_signed_in", "Sign in to continue");
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, "forbidden", message);
}

/** Also for what is someone else's, so that the answer does not reveal that it exists. */
export function notFound(subject: string): Refusal {
  return new Refusal(404, "not_found", `We could not find that ${subject}`);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

/** A 409 whose message belongs beside one field. */
export function fieldConflict(code: string, field: string, message: string): Refusal {
  return Object.assign(conflict(code, message), { fields: { [field]: message } });
}
