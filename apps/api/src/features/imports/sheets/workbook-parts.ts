import { Parser } from "htmlparser2";
import { openPromise } from "yauzl";
import { checkLimit } from "./limits.ts";
import { unreadable } from "./sheet.ts";

/** Hears of each element by its name, without any namespace prefix. */
export interface Listener {
  open?: (name: string, attributes: Record<string, string | undefined>) => void;
  /** `text` is what an element with no children holds. */
  close?: (name: string, text: string) => void;
}

/** The XML files of a workbook's archive. One that is absent is empty. */
export interface Parts {
  /** Pauses after each piece of the file, to give what the listener has put in `found`. */
  stream: <Found>(path: string, listener: Listener, found: Found[]) => AsyncGenerator<Found>;
  read: (path: string, listener: Listener) => Promise<unknown>;
}

export function refuseWorkbook(): never {
  throw unreadable("The workbook cannot be read. Save it as .xlsx with no password, or as CSV");
}

function parserFor({ open, close }: Listener): Parser {
  const unprefixed = (name: string): string => name.slice(name.indexOf(":") + 1);
  let text = "";
  return new Parser(
    {
      onopentag(name, attributes) {
        text = "";
        open?.(unprefixed(name), attributes);
      },
      ontext(piece) {
        text += piece;
      },
      onclosetag: (name) => close?.(unprefixed(name), text),
    },
    { xmlMode: true },
  );
}

/** A stated size can lie, but yauzl stops unpacking a file as soon as it outgrows it. */
async function unpackedSize(archive: string): Promise<number> {
  let size = 0;
  for await (const entry of (await openPromise(archive)).eachEntry())
    size += entry.uncompressedSize;
  return size;
}

async function* textOf(archive: string, path: string): AsyncGenerator<string> {
  try {
    const zip = await openPromise(archive);
    for await (const entry of zip.eachEntry()) {
      if (entry.fileName.toLowerCase() !== path.toLowerCase()) continue;
      yield* (await zip.openReadStreamPromise(entry)).setEncoding("utf8");
    }
  } catch {
    refuseWorkbook();
  }
}

export async function openParts(archive: string): Promise<Parts> {
  checkLimit((await unpackedSize(archive).catch(refuseWorkbook)) / 1e6, "MB unpacked");
  const stream: Parts["stream"] = async function* (path, listener, found) {
    const parser = parserFor(listener);
    for await (const piece of textOf(archive, path)) {
      parser.write(piece);
      yield* found.splice(0);
    }
  };
  return { stream, read: (path, listener) => stream(path, listener, []).next() };
}
