import type { IncomingMessage } from "node:http";
import type { Config } from "./config.ts";

/** The address that rate limits count a caller under. */
export function clientAddress(incoming: IncomingMessage, _config: Config): string {
  return incoming.socket.remoteAddress ?? "unknown";
}
