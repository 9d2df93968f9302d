import type { IncomingMessage } from "node:http";
import proxyAddr from "proxy-addr";
import type { Config } from "./config.ts";

/** The address that rate limits count a caller under. Only a trusted proxy may name another. */
export function clientAddress(incoming: IncomingMessage, { TRUSTED_PROXIES }: Config): string {
  const peer = incoming.socket.remoteAddress;
  if (!peer) return "unknown";
  return TRUSTED_PROXIES ? proxyAddr(incoming, TRUSTED_PROXIES) : peer;
}
