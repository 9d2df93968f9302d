import type { UploadFile } from "@overseas/client/http-request";
import type { KeptFile, PickedFile } from "@overseas/client/outbox-item";
import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

const store = createStore("overseas-outbox", "files");

/** Stores the bytes, since a stored `File` may only point at one on disk that is later moved or edited. */
export async function keepFile(
  accountId: string,
  id: string,
  { content, ...facts }: PickedFile,
): Promise<KeptFile> {
  await set([accountId, id], await (content as Blob).arrayBuffer(), store);
  return { id, ...facts };
}

export async function openKeptFile(
  accountId: string,
  { id, name, mime }: KeptFile,
): Promise<UploadFile | undefined> {
  const bytes = await get<ArrayBuffer>([accountId, id], store);
  return bytes && new File([bytes], name, { type: mime });
}

export function removeKeptFile(accountId: string, id: string): Promise<void> {
  return del([accountId, id], store);
}

export function eraseKeptFiles(accountId: string): Promise<void> {
  return store("readwrite", (files) => {
    // An array sorts after every string, so this spans all of the account's keys.
    files.delete(IDBKeyRange.bound([accountId], [accountId, []]));
    return promisifyRequest(files.transaction);
  });
}
