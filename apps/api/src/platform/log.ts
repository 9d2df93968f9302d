import { DrizzleQueryError } from "drizzle-orm";
import { pino, stdTimeFunctions } from "pino";
import type { DestinationStream, Logger } from "pino";
import SonicBoom from "sonic-boom";

/** Libraries repeat the value that they choked on, in quotes after a colon or as an address. */
const REPEATED_INPUT = /(?<=: |, )["'].*["']|\S+@\S+|\+?\d{8,}/gs;

const MAX_UNWRITTEN_BYTES = 8 * 1024 * 1024;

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

/**
 * Drops the lines that a full disk or a stalled reader will not take, and goes on with the
 * next. Pino's own destination throws there, and then retries for ever as the process exits.
 */
function standardOutput(): DestinationStream {
  const open = (): DestinationStream =>
    new SonicBoom({ fd: process.stdout.fd, maxLength: MAX_UNWRITTEN_BYTES }).on("error", () => {
      output = open();
    });
  let output = open();
  return { write: (line) => output.write(line) };
}

/** JSON lines. Log a failure as `{ err }`, and never a token, name, address or message text. */
export function openLog(level: string, output: DestinationStream = standardOutput()): Logger {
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
