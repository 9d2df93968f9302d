import type { Document } from "./document.ts";

/** The documents that nothing has replaced, in the order given. */
export function currentDocuments(documents: readonly Document[]): Document[] {
  const replaced = new Set(documents.map(({ replaces_id }) => replaces_id));
  return documents.filter(({ id }) => !replaced.has(id));
}

/** What a document replaced, and what that replaced, newest first. */
export function earlierVersions(document: Document, documents: readonly Document[]): Document[] {
  const previous = documents.find(({ id }) => id === document.replaces_id);
  return previous ? [previous, ...earlierVersions(previous, documents)] : [];
}
