import { Parser } from "htmlparser2";
import { fromBufferPromise } from "yauzl";
import type { Entry, ZipFile } from "yauzl";
import { unreadable } from "./sheet.ts";

/** Australia's whole register of courses unpacks to 40 MB. */
const MAX_UNPACKED_MEGABYTES = 150;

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

async function entriesOf(zip: ZipFile): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  return entries;
}

export async function openParts(bytes: Buffer): Promise<Parts> {
  const zip = await fromBufferPromise(bytes).catch(refuseWorkbook);
  const entries = await entriesOf(zip).catch(refuseWorkbook);
  // A stated size can lie, but yauzl stops unpacking a file as soon as it outgrows it.
  const size = entries.reduce((sum, { uncompressedSize }) => sum + uncompressedSize, 0);
  if (size > MAX_UNPACKED_MEGABYTES * 1e6) {
    throw unreadable(
      `The workbook unpacks to over ${MAX_UNPACKED_MEGABYTES} MB. Split it, and import each part`,
    );
  }

  const stream: Parts["stream"] = async function* (path, listener, found) {
    const entry = entries.find(({ fileName }) => fileName.toLowerCase() === path.toLowerCase());
    if (!entry) return;
    const parser = parserFor(listener);
    try {
      for await (const piece of (await zip.openReadStreamPromise(entry)).setEncoding("utf8")) {
        parser.write(piece as string);
        yield* found.splice(0);
      }
    } catch {
      refuseWorkbook();
    }
  };
  return { stream, read: (path, listener) => stream(path, listener, []).next() };
}
