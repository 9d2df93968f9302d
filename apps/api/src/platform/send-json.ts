import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip, gzipSync } from "node:zlib";
import { accepts } from "hono/accepts";
import type { Http } from "./route.ts";

/** Below this, compression saves less than its own header costs. */
const SMALLEST_COMPRESSED = 1000;
/** Up to this, handing the text to another thread costs this one more than quick compression does. */
const LARGEST_COMPRESSED_HERE = 32_000;
const gzipElsewhere = promisify(gzip);

async function compress(json: string): Promise<Buffer<ArrayBuffer>> {
  return json.length <= LARGEST_COMPRESSED_HERE
    ? gzipSync(json, { level: 3 })
    : gzipElsewhere(json);
}

function takesGzip(http: Http): boolean {
  return accepts(http, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";
}

/** Answers with JSON text, compressed where that pays. A GET carries an ETag, for clients that keep answers themselves. */
export async function sendJson(http: Http, json: string): Promise<Response> {
  // Given more than one header, Hono would build a `Headers` for each answer.
  const { incoming, outgoing } = http.env;
  if (incoming.method === "GET") {
    const tag = `"${hash("sha1", json, "base64url")}"`;
    outgoing.setHeader("ETag", `W/${tag}`);
    if (incoming.headers["if-none-match"]?.includes(tag)) return http.body(null, 304);
  }
  const headers = { "Content-Type": "application/json" };
  if (json.length < SMALLEST_COMPRESSED || !takesGzip(http)) return http.body(json, 200, headers);
  const packed = await compress(json);
  outgoing.setHeader("Content-Encoding", "gzip").setHeader("Vary", "Accept-Encoding");
  return http.body(packed, 200, headers);
}
