import { connect } from "node:net";
import { pipeline } from "node:stream/promises";
import type { Caller } from "./caller.ts";

/** Only keeps the caller finite if the server fails to stop it. */
const CEILING_MEGABYTES = 300;
const FILE_START = `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-`;

function framed(text: string): string {
  return `${text.length.toString(16)}\r\n${text}\r\n`;
}

/** Posts a document whose body never ends, heedless of any answer. Rejects once the server cuts it off. */
export function sendEndlessUpload({ url, token }: Caller, start = FILE_START): Promise<void> {
  const { hostname, port } = new URL(url);
  const megabyte = Buffer.from(framed("x".repeat(2 ** 20)));
  function* request(): Generator<string | Buffer> {
    yield `POST /api/documents HTTP/1.1\r\nHost: ${hostname}\r\nAuthorization: Bearer ${token}\r\n`;
    yield "Content-Type: multipart/form-data; boundary=edge\r\nTransfer-Encoding: chunked\r\n\r\n";
    yield framed(start);
    for (let sent = 0; sent < CEILING_MEGABYTES; sent++) yield megabyte;
  }
  return pipeline(request, connect(Number(port), hostname));
}
