import type { UploadFile } from "@overseas/client/http-request";
import type { KeptFile, PickedFile } from "@overseas/client/outbox-item";
import { Directory, File, Paths } from "expo-file-system";
import { fileOf, forgetCopies } from "./file-content";

/** Worked out at each use, since iOS moves the documents folder when the app is updated. */
function folderOf(accountId: string): Directory {
  return new Directory(Paths.document, "outbox", accountId);
}

/** Copies a file out of the picker's cache, which the system may clear while the file is queued. */
export async function keepFile(
  accountId: string,
  id: string,
  { content, ...facts }: PickedFile,
): Promise<KeptFile> {
  const folder = folderOf(accountId);
  folder.create({ intermediates: true, idempotent: true });
  await fileOf(content).copy(new File(folder, id), { overwrite: true });
  return { id, ...facts };
}

export async function openKeptFile(
  accountId: string,
  { id, name, mime }: KeptFile,
): Promise<UploadFile | undefined> {
  const file = new File(folderOf(accountId), id);
  return file.exists ? { uri: file.uri, name, type: mime } : undefined;
}

export async function removeKeptFile(accountId: string, id: string): Promise<void> {
  const file = new File(folderOf(accountId), id);
  if (file.exists) file.delete();
}

export async function eraseKeptFiles(accountId: string): Promise<void> {
  const folder = folderOf(accountId);
  if (folder.exists) folder.delete();
  forgetCopies();
}
