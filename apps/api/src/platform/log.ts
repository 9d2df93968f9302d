import { DrizzleQueryError } from "drizzle-orm";
import { destination, pino, stdTimeFunctions } from "pino";
import type { DestinationStream, Logger } from "pino";

/** Libraries repeat the value that they choked on, in quotes after a colon or as an address. */
const REPEATED_INPUT = /(?<=: |, )["'].*["']|\S+@\S+|\+?\d{8,}/gs;

interface ErrorSummary {
  type: string;
  message: string;
  code?: unknown;
  frames?: string[];
  cause?: ErrorSummary;
}

/**
 * Says what went wrong and where, and nothing of whose request it was. A failed
 * query's error carries its parameters and the row at fault, so fields are
 * picked, never copied.
 */
function summarise(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error, message: "" };
  const message = error instanceof DrizzleQueryError ? error.query : error.message;
  return {
    type: error.constructor.name,
    message: message.replaceAll(REPEATED_INPUT, "[removed]"),
    code: "code" in error ? error.code : undefined,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : summarise(error.cause),
  };
}

/** JSON lines. Log a failure as `{ err }`, and never a token, name, address or message text. */
export function openLog(
  level: string,
  output: DestinationStream = destination({ sync: false }),
): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: summarise },
    },
    output,
  );
}
