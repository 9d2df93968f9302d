import type { IncomingMessage } from "node:http";
import { unescape } from "node:querystring";
import { finished } from "node:stream";
import type { Readable } from "node:stream";
import { cleanFileName } from "@overseas/domain/files/file-name";
import { checkFile, HEAD_BYTES, MAX_FILE_BYTES } from "@overseas/domain/files/file-rules";
import type { FileFault, FileMime } from "@overseas/domain/files/file-rules";
import busboy from "busboy";
import type { Platform } from "../platform.ts";
import { badFields, Refusal } from "../refusal.ts";
import { Spool, SpoolFailure } from "./spool.ts";
import { storeFailure } from "./stored-file.ts";

/** A file that has passed the checks of size and type. */
export interface UploadedFile {
  name: string;
  mime: FileMime;
  size_bytes: number;
  /** A new stream of the bytes at each call. */
  read: () => Readable;
}

export interface Upload {
  /** The text parts, which the route validates as its body. */
  fields: Record<string, unknown>;
  file: UploadedFile | undefined;
  /** Called once the request is answered. */
  dispose: () => Promise<void>;
}

/**
 * A body up to this size is read to its end even when its file is too large,
 * because a client that is cut off while sending sees no answer, and tries again.
 */
const MAX_BODY_BYTES = 3 * MAX_FILE_BYTES;
const PART_LIMITS = { files: 1, fileSize: MAX_FILE_BYTES + 1, fields: 20, fieldSize: 65_536 };

const FAULTS: Record<FileFault, [status: 413 | 415, message: string]> = {
  too_large: [413, "That file is larger than 10 MB"],
  unsupported_type: [415, "Choose a PDF, JPEG, PNG or HEIC file"],
  empty_file: [415, "That file is empty"],
};

function refuseFile(fault: FileFault): Refusal {
  const [status, message] = FAULTS[fault];
  return Object.assign(new Refusal(status, fault, message), { fields: { file: message } });
}

function malformed(): Refusal {
  return new Refusal(400, "malformed", "The upload was cut short, or is not a multipart form");
}

function openParser({ headers }: IncomingMessage): busboy.Busboy {
  try {
    return busboy({ headers, defParamCharset: "utf8", limits: PART_LIMITS });
  } catch {
    throw malformed();
  }
}

interface Form {
  fields: Map<string, string>;
  /** Set if the form had a file, whose bytes are then in the spool. */
  fileName?: string;
}

function readForm(incoming: IncomingMessage, spool: Spool): Promise<Form> {
  return new Promise((resolve, reject) => {
    const parser = openParser(incoming);
    const form: Form = { fields: new Map() };
    let refusal: Refusal | undefined;
    let spooled = Promise.resolve();
    let received = 0;

    function abandon(error: unknown): void {
      reject(error as Error);
      incoming.unpipe(parser);
      parser.destroy();
    }
    async function spoolPart(part: Readable): Promise<void> {
      // Thrown out of the loop, a failure would end the part first, and be taken for a cut-off form.
      for await (const chunk of part) await spool.append(chunk as Buffer).catch(abandon);
    }

    parser.on("field", (name, value, { valueTruncated }) => {
      if (valueTruncated) refusal ??= badFields({ [name]: "That text is too long" });
      // Forms turn every line break into CRLF, which would count twice against a length.
      form.fields.set(name, value.replaceAll("\r\n", "\n"));
    });
    parser.on("file", (name, part, { filename }) => {
      if (name !== "file") refusal ??= badFields({ file: "Send the file in a part named file" });
      // React Native percent-encodes the name.
      form.fileName = unescape(filename ?? "");
      part.on("error", () => abandon(malformed()));
      spooled = spoolPart(part).catch(abandon);
    });
    parser.on("filesLimit", () => (refusal ??= badFields({ file: "Send one file at a time" })));
    parser.on("fieldsLimit", () => (refusal ??= badFields({ body: "Send fewer fields" })));
    parser.on("error", () => abandon(malformed()));
    parser.on("finish", () => void spooled.then(() => (refusal ? reject(refusal) : resolve(form))));

    if (incoming.destroyed) return abandon(malformed());
    incoming.on("error", () => abandon(malformed()));
    incoming.pipe(parser);
    incoming.on("data", (chunk: Buffer) => {
      received += chunk.length;
      if (received > MAX_BODY_BYTES) abandon(refuseFile("too_large"));
    });
  });
}

async function judge(givenName: string, spool: Spool): Promise<UploadedFile> {
  const verdict = checkFile(await spool.slice(0, HEAD_BYTES), spool.size);
  if ("fault" in verdict) throw refuseFile(verdict.fault);
  const { mime } = verdict;
  const name = cleanFileName(givenName, mime);
  return { name, mime, size_bytes: spool.size, read: () => spool.stream() };
}

async function spoolUpload(incoming: IncomingMessage): Promise<Upload> {
  const spool = await Spool.open();
  try {
    const { fields, fileName } = await readForm(incoming, spool);
    return {
      fields: Object.fromEntries(fields),
      file: fileName === undefined ? undefined : await judge(fileName, spool),
      dispose: () => spool.close(),
    };
  } catch (error) {
    await spool.close();
    throw error;
  }
}

/** Reads on and keeps nothing, until the body ends, breaks off or passes its limit. */
function discardRest(incoming: IncomingMessage): Promise<void> {
  return new Promise((resolve) => {
    let room = MAX_BODY_BYTES;
    finished(incoming, () => resolve());
    incoming.on("data", (chunk: Buffer) => {
      room -= chunk.length;
      if (room < 0) resolve();
    });
    incoming.resume();
  });
}

/** Reads a multipart form of at most one file, holding only a few chunks of it in memory. */
export async function receiveUpload(
  incoming: IncomingMessage,
  platform: Platform,
): Promise<Upload> {
  if (Number(incoming.headers["content-length"]) > MAX_BODY_BYTES) throw refuseFile("too_large");
  try {
    return await spoolUpload(incoming);
  } catch (error) {
    if (!(error instanceof SpoolFailure)) throw error;
    await discardRest(incoming);
    throw storeFailure(platform, error);
  }
}
