import { MAX_DOCUMENTS } from "@overseas/domain/documents/document";
import type { Entry } from "./checklist";
import { countIn } from "./checklist";
import type { DocumentDetails } from "./document-outbox";
import { isStandardPaper } from "./requirements";

/** What a file is about to be uploaded as. Without `entry`, the student names it. */
export interface UploadTarget {
  entry?: Entry;
  details: Partial<DocumentDetails>;
}

/** A first or a further file for a paper. A visa paper added from an application belongs to it. */
export function addingTo(entry: Entry, applicationId?: string): UploadTarget {
  const { type, category } = entry;
  const isParticular = category === "visa" && !isStandardPaper(type);
  const application_id = entry.application_id ?? (isParticular ? applicationId : undefined);
  return { entry, details: { type, category, application_id } };
}

export function replacing(entry: Entry, documentId: string): UploadTarget {
  return { entry, details: { ...addingTo(entry).details, replaces_id: documentId } };
}

/** A new version takes the place of the old, so only a further document needs room. */
export function hasRoom({ details }: UploadTarget, entries: readonly Entry[]): boolean {
  const held = countIn(entries, "pending", "verified", "rejected", "queued", "sending");
  return details.replaces_id !== undefined || held < MAX_DOCUMENTS;
}
