import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { accepts } from "hono/accepts";
import type { Http } from "./route.ts";

/** Below this, compression saves less than its own header costs. */
const SMALLEST_COMPRESSED = 1000;
const compress = promisify(gzip);

function takesGzip(http: Http): boolean {
  return accepts(http, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/**
 * Answers with JSON text, compressed where that pays. A GET carries an ETag for
 * clients that keep answers themselves; no browser or proxy may keep one.
 */
export async function sendJson(http: Http, json: string): Promise<Response> {
  const { method, headers: asked } = http.env.incoming;
  const headers: Record<string, string> = { "Cache-Control": "no-store" };
  if (method === "GET") {
    const tag = `"${hash("sha1", json, "base64url")}"`;
    headers.ETag = `W/${tag}`;
    if (asked["if-none-match"]?.includes(tag)) return http.body(null, 304, headers);
  }
  headers["Content-Type"] = "application/json";
  if (json.length < SMALLEST_COMPRESSED || !takesGzip(http)) return http.body(json, 200, headers);
  const packed = { ...headers, "Content-Encoding": "gzip", Vary: "Accept-Encoding" };
  return http.body(await compress(json), 200, packed);
}
