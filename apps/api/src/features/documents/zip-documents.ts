import { addAbortSignal } from "node:stream";
import type { PassThrough } from "node:stream";
import type { Document } from "@overseas/domain/documents/document";
import { papersOf, typeInWords, usableVersions } from "@overseas/domain/documents/papers";
import { cleanStem, EXTENSIONS } from "@overseas/domain/files/file-name";
import { and, eq } from "drizzle-orm";
import { ZipFile } from "yazl";
import { openOriginal } from "../../platform/files/open-original.ts";
import { asDownload } from "../../platform/files/send-file.ts";
import { openStored } from "../../platform/files/stored-file.ts";
import type { StoredFile } from "../../platform/files/stored-file.ts";
import type { Platform } from "../../platform/platform.ts";
import { notFound } from "../../platform/refusal.ts";
import { reachableBy } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { fileOf, loadDocuments } from "./document-access.ts";
import type { Author } from "./document-access.ts";

/** Of the student's name and of the type, so that both fit a file system's 255 bytes in any script. */
const MAX_PART_LENGTH = 37;

type Entry = StoredFile & { mtime: Date };

/** "Asha Patil - Passport.pdf", and "Asha Patil - Passport 2 (unchecked).jpg" for a further, pending file. */
function nameEntries(owner: string, usable: Document[]): Entry[] {
  const taken = new Set<string>();
  // Most desks' file systems tell neither case nor the forms of an accent apart.
  const folded = (stem: string): string => stem.normalize().toLowerCase();
  return usable.flatMap((document) => {
    const type = cleanStem(typeInWords(document.type), MAX_PART_LENGTH) || "Document";
    let stem = `${owner} - ${type}`;
    for (let count = 2; taken.has(folded(stem)); count++) stem = `${owner} - ${type} ${count}`;
    taken.add(folded(stem));
    const mark = document.status === "pending" ? " (unchecked)" : "";
    const name = `${stem}${mark}.${EXTENSIONS[document.mime]}`;
    const file = fileOf(document);
    return file ? { ...file, name, mtime: new Date(document.uploaded_at) } : [];
  });
}

/** Opens one file at a time. If one fails, the download breaks off, so that no ZIP looks whole and is not. */
function streamZip(platform: Platform, entries: Entry[]): PassThrough {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const closed = new AbortController();
  const fail = (error: Error): void => void output.destroy(error);
  zip.on("error", fail);
  output.on("close", () => closed.abort());
  for (const entry of entries) {
    // Scans and photos are compressed already.
    const options = { compress: false, size: entry.size_bytes, mtime: entry.mtime };
    zip.addReadStreamLazy(entry.name, options, (give) => {
      openOriginal(platform, entry).then(
        (bytes) => give(null, addAbortSignal(closed.signal, bytes.on("error", fail))),
        fail,
      );
    });
  }
  zip.end();
  return output;
}

export async function zipDocuments(
  platform: Platform,
  counsellor: Author,
  studentId: string,
): Promise<Response> {
  const [student] = await platform.db
    .select({ name: profiles.full_name })
    .from(profiles)
    .where(and(eq(profiles.id, studentId), reachableBy(counsellor.id)));
  if (!student) throw notFound("student");
  const owner = cleanStem(student.name ?? "", MAX_PART_LENGTH) || "Student";
  const papers = papersOf(await loadDocuments(platform.db, studentId)).toReversed();
  const entries = nameEntries(owner, papers.flatMap(usableVersions));
  // A store that is down is told as a 503, which can only be done before the first byte.
  if (entries[0]) (await openStored(platform, entries[0].key)).destroy();
  const label = { name: `${owner} - Documents.zip`, mime: "application/zip" };
  return asDownload(streamZip(platform, entries), label);
}
