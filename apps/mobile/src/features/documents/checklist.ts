import type { Application } from "@overseas/domain/applications/application";
import { isFinal } from "@overseas/domain/applications/status";
import type { Guide } from "@overseas/domain/destinations/guide";
import type {
  Document,
  DocumentCategory,
  DocumentStatus,
} from "@overseas/domain/documents/document";
import { currentDocuments } from "@overseas/domain/documents/versions";
import type { QueuedDocument } from "./document-outbox";
import { labelFor, type Requirement, requirementFor, requirementsOf } from "./requirements";

/** A line of the checklist: a document, a file on its way, or a paper with neither yet. */
export type Entry = {
  key: string;
  type: string;
  label: string;
  category: DocumentCategory;
  application_id?: string | null;
  requirement?: Requirement;
} & (
  | { state: DocumentStatus; document: Document }
  | { state: QueuedDocument["state"]; queued: QueuedDocument }
  | { state: "missing" | "optional" }
);

interface ChecklistSources {
  documents: readonly Document[];
  queued: readonly QueuedDocument[];
  applications: readonly Application[];
  guides: readonly Guide[];
  /** Narrows the list to what this application needs or was sent for it. */
  applicationId?: string;
}

function wantedPapers({ applications, guides, applicationId }: ChecklistSources): Requirement[] {
  const destinations = applications
    .filter(({ id, status }) => (applicationId ? id === applicationId : !isFinal(status)))
    .map(({ institute }) => institute.destination);
  return requirementsOf(guides.filter(({ destination }) => destinations.includes(destination)));
}

/** Oldest first. A queued version stands in for the document that it replaces, unless it failed. */
function heldEntries(sources: ChecklistSources, wanted: Requirement[]): Entry[] {
  const { documents, guides } = sources;
  const known = requirementsOf(guides);
  const queued = sources.queued.filter((item) => !documents.some(({ id }) => id === item.id));
  const isBeingReplaced = ({ id }: Document): boolean =>
    queued.some(({ payload, state }) => payload.replaces_id === id && state !== "failed");

  function describe(
    key: string,
    { type, category, application_id }: Pick<Entry, "type" | "category" | "application_id">,
  ): Omit<Entry, "state"> {
    const requirement = requirementFor(type, wanted);
    const label = requirement?.label ?? labelFor(type, known);
    return {
      key,
      type,
      label,
      application_id,
      requirement,
      category: requirement?.category ?? category,
    };
  }
  return [
    ...currentDocuments(documents)
      .filter((document) => !isBeingReplaced(document))
      .map((document) => ({ ...describe(document.id, document), state: document.status, document }))
      .reverse(),
    ...queued.map((item) => ({
      ...describe(item.id, item.payload),
      state: item.state,
      queued: item,
    })),
  ];
}

function bearsOn(applicationId: string, { application_id, requirement, category }: Entry): boolean {
  if (application_id) return application_id === applicationId;
  return requirement !== undefined || category !== "visa";
}

/** The papers asked for, in a fixed order so that no row jumps as it changes, then any others. */
export function buildChecklist(sources: ChecklistSources): Entry[] {
  const { applicationId } = sources;
  const wanted = wantedPapers(sources);
  const held = heldEntries(sources, wanted).filter(
    (entry) => !applicationId || bearsOn(applicationId, entry),
  );
  const asked = wanted.flatMap((requirement): Entry[] => {
    const { key, label, category, only_if } = requirement;
    const filled = held.filter((entry) => entry.requirement === requirement);
    if (filled.length > 0) return filled;
    return [
      { key, type: key, label, category, requirement, state: only_if ? "optional" : "missing" },
    ];
  });
  return [...asked, ...held.filter(({ requirement }) => !requirement)];
}

/** Something went wrong that only the student can put right. */
export function needsFixing({ state }: Entry): boolean {
  return state === "rejected" || state === "failed";
}

export function countIn(entries: readonly Entry[], ...states: Entry["state"][]): number {
  return entries.filter(({ state }) => states.includes(state)).length;
}
