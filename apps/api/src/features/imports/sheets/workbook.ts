// The usual XLSX libraries hold a sheet as a full grid, or its strings as a tree, so that a large
// file or one far cell takes gigabytes. This streams the values, which are all that we need.
import { posix } from "node:path";
import { tidy } from "./sheet.ts";
import type { Cell, Line, Sheet } from "./sheet.ts";
import { openParts, refuseWorkbook } from "./workbook-parts.ts";
import type { Listener, Parts } from "./workbook-parts.ts";

const DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;
const BUILT_IN_DATE_FORMATS = [14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47];

/** What the cells of every sheet refer to. */
interface Lookups {
  strings: string[];
  isDateStyle: boolean[];
}

/** The workbook's other files, each by its id and by its type, such as "styles". */
async function readPaths(parts: Parts): Promise<Map<string, string>> {
  const paths = new Map<string, string>();
  await parts.read("xl/_rels/workbook.xml.rels", {
    open(_, { Id = "", Type = "", Target = "" }) {
      const path = posix.resolve("/xl", Target).slice(1);
      paths.set(Id, path).set(posix.basename(Type), path);
    },
  });
  return paths;
}

/** Gathers a value from its runs, less the guides to pronunciation that may follow them. */
class Runs {
  #runs: string[] = [];

  hear(name: string, text: string): void {
    if (name === "v") this.#runs.push(text);
    // A copy, since a slice of the XML would keep all the rest of it in memory.
    if (name === "t") this.#runs.push(Buffer.from(text).toString());
    if (name === "rPh") this.#runs.pop();
  }

  take(): string {
    const text = this.#runs.splice(0).join("");
    const unescape = (_: string, code: string): string => String.fromCharCode(parseInt(code, 16));
    return tidy(text.replaceAll(/_x([\dA-Fa-f]{4})_/g, unescape));
  }
}

async function readStrings(parts: Parts, path = "xl/sharedStrings.xml"): Promise<string[]> {
  const strings: string[] = [];
  const runs = new Runs();
  await parts.read(path, {
    close: (name, text) => (name === "si" ? strings.push(runs.take()) : runs.hear(name, text)),
  });
  return strings;
}

/** A date is stored as a count of days, such as 46,266. Only its style keeps it from passing for a fee. */
async function readDateStyles(parts: Parts, path = "xl/styles.xml"): Promise<boolean[]> {
  const isDateFormat = new Map(BUILT_IN_DATE_FORMATS.map((id) => [id, true]));
  let isDateStyle: boolean[] = [];
  await parts.read(path, {
    open(name, { numFmtId, formatCode = "" }) {
      const placeholders = formatCode.replaceAll(/"[^"]*"|\[[^\]]*\]|\\./g, "");
      const isDate = /[dmyh]/i.test(placeholders) && !/[0#]/.test(placeholders);
      if (name === "numFmt") isDateFormat.set(Number(numFmtId), isDate);
      if (name === "cellXfs") isDateStyle = [];
      if (name === "xf") isDateStyle.push(isDateFormat.get(Number(numFmtId)) ?? false);
    },
  });
  return isDateStyle;
}

function valueOf(text: string, type: string, style: number, lookups: Lookups): Cell {
  if (text === "" || type === "e") return "";
  if (type === "s") return lookups.strings[Number(text)] ?? refuseWorkbook();
  if (type === "b") return String(text === "1");
  const number = Number(text);
  if (type !== "n" || !Number.isFinite(number)) return text;
  if (!lookups.isDateStyle[style]) return number;
  return (new Date(DAY_ZERO + number * DAY_MS).toJSON() as string | null)?.slice(0, 10) ?? "";
}

/** "AB12" is in column 27, counting from 0. */
function positionOf(reference: string): number {
  const letters = reference.match(/[A-Z]/g) ?? [];
  return letters.reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

function linesOf(parts: Parts, path: string, lookups: Lookups): AsyncGenerator<Line> {
  const ready: Line[] = [];
  const runs = new Runs();
  let line: Line = { number: 0, cells: new Map() };
  let cell = { position: -1, type: "n", style: 0 };
  const listener: Listener = {
    open(name, { r, t = "n", s = "0" }) {
      if (name === "row") {
        line = { number: r ? Number(r) : line.number + 1, cells: new Map() };
        cell.position = -1;
      } else if (name === "c") {
        cell = { position: r ? positionOf(r) : cell.position + 1, type: t, style: Number(s) };
      }
    },
    close(name, text) {
      runs.hear(name, text);
      if (name === "row" && line.cells.size > 0) ready.push(line);
      if (name !== "c") return;
      const value = valueOf(runs.take(), cell.type, cell.style, lookups);
      if (value !== "") line.cells.set(cell.position, value);
    },
  };
  return parts.stream(path, listener, ready);
}

export async function openWorkbook(archive: string): Promise<Sheet[]> {
  const parts = await openParts(archive);
  const paths = await readPaths(parts);
  const lookups = {
    strings: await readStrings(parts, paths.get("sharedStrings")),
    isDateStyle: await readDateStyles(parts, paths.get("styles")),
  };
  const sheets: Sheet[] = [];
  await parts.read("xl/workbook.xml", {
    open(element, { name, ...attributes }) {
      if (element !== "sheet") return;
      const id = Object.entries(attributes).find(([key]) => key.endsWith(":id"))?.[1];
      const path = paths.get(id ?? "") ?? refuseWorkbook();
      sheets.push({ name, lines: () => linesOf(parts, path, lookups) });
    },
  });
  return sheets.length > 0 ? sheets : refuseWorkbook();
}
