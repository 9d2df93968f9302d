import type { Document } from "@overseas/domain/documents/document";
import { getDocumentFile } from "@overseas/domain/documents/endpoints";
import { storedFile, type StoredFile } from "@/features/files/shown-file";

export function documentFile(document: Document): StoredFile {
  return storedFile(getDocumentFile, { id: document.id }, document);
}
