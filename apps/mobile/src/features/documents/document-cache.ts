import type { List } from "@overseas/domain/contract/endpoint";
import type { Document } from "@overseas/domain/documents/document";
import type { QueryClient } from "@tanstack/react-query";

export function documentsKey(studentId: string): readonly ["documents", string] {
  return ["documents", studentId];
}

function edit(
  queryClient: QueryClient,
  studentId: string,
  change: (documents: Document[]) => Document[],
): void {
  queryClient.setQueryData<List<Document>>(
    documentsKey(studentId),
    (list) => list && { ...list, items: change(list.items) },
  );
}

function stepsTaken({ reviewed_at, settled_at, retracted_at }: Document): number {
  return [reviewed_at, settled_at, retracted_at].filter(Boolean).length;
}

/** Shows an answer without waiting for a refetch. A late one never takes a document back a step. */
export function showDocument(queryClient: QueryClient, document: Document): void {
  edit(queryClient, document.student_id, (known) =>
    known.some(({ id }) => id === document.id)
      ? known.map((old) =>
          old.id === document.id && stepsTaken(old) <= stepsTaken(document) ? document : old,
        )
      : [document, ...known],
  );
}

export function hideDocument(queryClient: QueryClient, document: Document): void {
  edit(queryClient, document.student_id, (known) => known.filter(({ id }) => id !== document.id));
}
