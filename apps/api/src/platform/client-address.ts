import type { IncomingMessage } from "node:http";
import ipaddr from "ipaddr.js";
import proxyAddr from "proxy-addr";
import type { Config } from "./config.ts";

/** The address that rate limits count a caller under. Only a trusted proxy may name another. */
export function clientAddress(incoming: IncomingMessage, { TRUSTED_PROXIES }: Config): string {
  const peer = incoming.socket.remoteAddress;
  const named = peer && TRUSTED_PROXIES ? proxyAddr(incoming, TRUSTED_PROXIES) : peer;
  if (!named || !ipaddr.isValid(named)) return named ?? "unknown";
  const address = ipaddr.process(named);
  if (address instanceof ipaddr.IPv4) return address.toString();
  // One household or phone is given a whole /64, and may call from any part of it.
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
