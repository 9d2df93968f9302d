import { t } from "@lingui/core/macro";
import { MAX_DOCUMENTS } from "@overseas/domain/documents/document";
import { papersOf, takesAPlace } from "@overseas/domain/documents/papers";
import type { Entry } from "./checklist";
import type { DocumentDetails } from "./document-outbox";
import { isStandardPaper, OFFER_LETTER } from "./requirements";
import type { Checklist } from "./use-checklist";

/** What a file is about to be added as. Without `entry`, whoever adds it names it. */
export interface UploadTarget {
  entry?: Entry;
  details: DocumentDetails;
}

/** Whether a paper belongs to one application, as an offer letter does and a passport does not. */
export function isParticular({ type, category }: Entry): boolean {
  return category === "visa" && !isStandardPaper(type);
}

/** A first or a further file for a paper. A visa paper added from an application belongs to it. */
export function addingTo(entry: Entry, applicationId?: string): UploadTarget {
  const { type, category } = entry;
  const application_id = entry.application_id ?? (isParticular(entry) ? applicationId : undefined);
  return { entry, details: { type, category, application_id } };
}

/** A paper has one version waiting for review at a time. */
export function canBeReplaced(entry: Entry): boolean {
  return "document" in entry && entry.paper.latest.status !== "pending";
}

export function replacing(entry: Entry): UploadTarget {
  return { entry, details: { ...addingTo(entry).details, replaces_id: entry.key } };
}

export function unnamed(application_id?: string): UploadTarget {
  return { details: { type: "", category: "academic", application_id } };
}

/** A new version takes the place of the old, so only a further document needs room. */
export function hasRoom({ details }: UploadTarget, { documents, entries }: Checklist): boolean {
  const held = papersOf(documents).filter(takesAPlace);
  const coming = entries.filter(
    (entry) => "queued" in entry && entry.state !== "failed" && !entry.paper,
  );
  return details.replaces_id !== undefined || held.length + coming.length < MAX_DOCUMENTS;
}

/** Every offer has a letter, though not every destination's visa asks for it. */
export function blankOfferLetter(): Entry {
  return { ...OFFER_LETTER, key: OFFER_LETTER.type, label: t`Offer letter`, state: "optional" };
}
