import type { IncomingMessage } from "node:http";
import getRawBody from "raw-body";
import { z } from "zod";
import { badFields, Refusal } from "./refusal.ts";

const MAX_JSON_BYTES = 65_536;
const utf8 = new TextDecoder();

/** An empty body reads as `{}`, so that each missing field gets its own message. */
export async function readJson(incoming: IncomingMessage): Promise<unknown> {
  try {
    const bytes = await getRawBody(incoming, {
      length: incoming.headers["content-length"],
      limit: MAX_JSON_BYTES,
    });
    const text = utf8.decode(bytes);
    return text === "" ? {} : JSON.parse(text);
  } catch (error) {
    if (error instanceof Error && "status" in error && error.status === 413) {
      throw new Refusal(413, "too_large", "That request is too large");
    }
    throw new Refusal(400, "malformed", "The request is not valid JSON");
  }
}

/** A query or a form has no other way to leave a field out. */
export function withoutBlanks(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ""));
}

/** Many serialisers write null for an unset field. Where the schema has no use for it, it means left out. */
export function withoutIdleNulls(schema: z.ZodType, body: unknown): unknown {
  if (!(schema instanceof z.ZodObject) || typeof body !== "object" || body === null) return body;
  const isIdle = ([name, value]: [string, unknown]): boolean =>
    value === null &&
    Object.hasOwn(schema.shape, name) &&
    !z.safeParse(schema.shape[name], null).success;
  const fields = Object.entries(body);
  return fields.some(isIdle) ? Object.fromEntries(fields.filter((field) => !isIdle(field))) : body;
}

/** Parses input, or refuses with the first fault of each field. */
export function validate<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues.toReversed();
  const fields = Object.fromEntries(
    faults.map(({ path, message }) => [path.join(".") || "body", message]),
  );
  throw badFields(Object.fromEntries(Object.entries(fields).toReversed()));
}
