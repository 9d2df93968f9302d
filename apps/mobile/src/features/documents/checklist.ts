import type { Application } from "@overseas/domain/applications/application";
import { stepsAhead } from "@overseas/domain/applications/status";
import type { Guide } from "@overseas/domain/destinations/guide";
import {
  type Document,
  type DocumentCategory,
  type Standing,
  standingOf,
} from "@overseas/domain/documents/document";
import { type Paper, papersOf } from "@overseas/domain/documents/papers";
import type { QueuedDocument } from "./document-outbox";
import { labelFor, type Requirement, requirementFor, requirementsOf } from "./requirements";

interface Named {
  key: string;
  type: string;
  label: string;
  category: DocumentCategory;
  application_id?: string | null;
  requirement?: Requirement;
}

/** How much a paper that is not there yet is wanted. */
export type Want = "missing" | "optional" | "later";
type Wanted = Requirement & { want: Want; soleAsker?: string };

export type HeldEntry = Named & { state: Standing; document: Document; paper: Paper };

/** A line of the checklist: a document, a file on its way, or a paper with neither yet. */
export type Entry =
  | HeldEntry
  | (Named & { state: QueuedDocument["state"]; queued: QueuedDocument; paper: Paper | undefined })
  // `soleAsker` is the application that wants the paper, if only one does.
  | (Named & { state: Want; soleAsker?: string });

interface ChecklistSources {
  documents: readonly Document[];
  queued: readonly QueuedDocument[];
  applications: readonly Application[];
  guides: readonly Guide[];
  /** Narrows the list to what this application needs or was sent for it. */
  applicationId?: string;
}

/** A destination's papers are listed from the first draft, and asked for once an offer there is accepted. */
function wantedPapers({ applications, guides, applicationId }: ChecklistSources): Wanted[] {
  const requiredBy = (some: Application[]): Requirement[] =>
    requirementsOf(
      guides.filter(({ destination }) =>
        some.some(({ institute }) => institute.destination === destination),
      ),
    );
  const underWay = applications.filter(({ id, status }) =>
    applicationId ? id === applicationId : stepsAhead(status).length > 0,
  );
  const asked = requiredBy(
    underWay.filter(({ status }) => !stepsAhead(status).includes("offer_accepted")),
  );
  const wishes = underWay.map((application) => ({
    id: application.id,
    papers: requiredBy([application]),
  }));
  return requiredBy(underWay).map((requirement): Wanted => {
    const isSame = ({ key }: Requirement): boolean => key === requirement.key;
    const [first, second] = wishes.filter(({ papers }) => papers.some(isSame));
    const listed = { ...requirement, soleAsker: second ? undefined : first?.id };
    const now = asked.find(isSame);
    if (!now) return { ...listed, want: "later" };
    return { ...listed, only_if: now.only_if, want: now.only_if ? "optional" : "missing" };
  });
}

/** The verified version has a line for as long as it counts, beside any newer one. */
function shownVersions({ latest, verified }: Paper, isBeingReplaced: boolean): Document[] {
  const isPast =
    verified !== undefined && (latest === verified || latest.settled_as === "not_needed");
  return [verified ?? [], isPast || isBeingReplaced ? [] : latest].flat();
}

/** Oldest first. A queued version stands in for the rejected one that it replaces, unless it failed. */
function heldEntries(sources: ChecklistSources, wanted: Requirement[]): Entry[] {
  const { documents, guides } = sources;
  const known = requirementsOf(guides);
  const papers = papersOf(documents).reverse();

  function describe(
    key: string,
    { type, category, application_id }: Pick<Named, "type" | "category" | "application_id">,
  ): Named {
    const requirement = requirementFor(type, wanted);
    const label = requirement?.label ?? labelFor(type, known);
    return {
      key,
      type,
      label,
      application_id,
      requirement,
      category: (requirement ?? requirementFor(type, known))?.category ?? category,
    };
  }
  const onTheirWay = sources.queued
    .filter((queued) => !documents.some(({ id }) => id === queued.id))
    .map((queued) => ({
      ...describe(queued.id, queued.payload),
      state: queued.state,
      queued,
      paper: papers.find(({ versions }) =>
        versions.some(({ id }) => id === queued.payload.replaces_id),
      ),
    }));
  const isBeingReplaced = ({ latest }: Paper): boolean =>
    onTheirWay.some(
      ({ queued, state }) => queued.payload.replaces_id === latest.id && state !== "failed",
    );
  const arrived = papers.flatMap((paper) =>
    shownVersions(paper, isBeingReplaced(paper)).map((document) => ({
      ...describe(document.id, document),
      state: standingOf(document),
      document,
      paper,
    })),
  );
  return [...arrived, ...onTheirWay];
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
    const { key, label, category, want, soleAsker } = requirement;
    const filled = held.filter((entry) => entry.requirement === requirement);
    if (filled.some(({ state }) => state !== "retracted")) return filled;
    return [{ key, type: key, label, category, requirement, soleAsker, state: want }, ...filled];
  });
  return [...asked, ...held.filter(({ requirement }) => !requirement)];
}

/** Something went wrong that only the student can put right. */
export function needsFixing({ state }: Entry): boolean {
  return state === "rejected" || state === "failed";
}

/** A newer version of a paper whose verified one still counts. */
export function isRenewal(entry: Entry): boolean {
  return "paper" in entry && entry.paper?.verified !== undefined && entry.state !== "verified";
}

export function countIn(entries: readonly Entry[], ...states: Entry["state"][]): number {
  return entries.filter(({ state }) => states.includes(state)).length;
}
