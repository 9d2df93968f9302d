import { type Document, standingOf } from "./document.ts";

/** One thing that a student holds, such as a passport, through all its versions. */
export interface Paper {
  /** Newest first. */
  versions: Document[];
  /** The newest version that is not retracted, unless all are. */
  latest: Document;
  /** The newest verified version, which counts until a newer one is verified. */
  verified: Document | undefined;
}

/** Follows `replaces_id` and not the times, which two servers' clocks may have out of order. */
export function papersOf(documents: readonly Document[]): Paper[] {
  const replaced = new Map(documents.map(({ id, replaces_id }) => [id, replaces_id]));
  const lines = new Map<string, { document: Document; depth: number }[]>();
  for (const document of documents) {
    let first = document.id;
    let depth = 0;
    for (let id = replaced.get(first); id; id = replaced.get(id)) [first, depth] = [id, depth + 1];
    lines.set(first, [...(lines.get(first) ?? []), { document, depth }]);
  }
  return [...lines.values()].map((line) => {
    const versions = line.sort((a, b) => b.depth - a.depth).map(({ document }) => document);
    return {
      versions,
      latest: versions.find(({ retracted_at }) => !retracted_at) ?? (versions[0] as Document),
      verified: versions.find((version) => standingOf(version) === "verified"),
    };
  });
}

/** What can go to an institute: the verified version, then any newer one with no fault left unanswered. */
export function usableVersions({ versions, verified }: Paper): Document[] {
  const newest = versions.find(
    ({ status, settled_as, retracted_at }) =>
      !retracted_at && (status !== "rejected" || settled_as === "completed"),
  );
  return [...new Set([verified, newest])].filter((version) => version !== undefined);
}

/** Whether it counts towards `MAX_DOCUMENTS`. A rejected paper holds a place for its new version. */
export function takesAPlace(paper: Paper): boolean {
  return usableVersions(paper).length > 0 || standingOf(paper.latest) === "rejected";
}

/** A type in words: `tb_test` as "Tb test", and a name that a person typed as it is. */
export function typeInWords(type: string): string {
  if (!/^[a-z0-9_]+$/.test(type)) return type;
  return type.replaceAll("_", " ").replace(/^./, (first) => first.toUpperCase());
}
