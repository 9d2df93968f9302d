import type { Application } from "@overseas/domain/applications/application";
import type { Document } from "@overseas/domain/documents/document";
import { listDocuments } from "@overseas/domain/documents/endpoints";
import { useApplications } from "@/features/applications/use-applications";
import { useGuides } from "@/features/destinations/use-guides";
import { useNotices } from "@/features/notices/use-notices";
import { useOutboxItems } from "@/session/outbox-engine";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { useProfile } from "@/session/use-profile";
import { useSteady } from "@/ui/use-steady";
import { buildChecklist, type Entry, needsFixing } from "./checklist";
import { documentsKey } from "./document-cache";
import { documentOutbox } from "./document-outbox";

export interface Checklist {
  studentId: string;
  entries: Entry[];
  /** With those that were replaced. */
  documents: Document[];
  applications: Application[];
  /** The one that the list is narrowed to. */
  application: Application | undefined;
}

interface ChecklistQuery {
  data: Checklist | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Only the documents must have loaded: without the rest, the standard papers still show. */
export function useChecklist(studentId: string, wantedApplicationId?: string): ChecklistQuery {
  const { data, error, refetch } = useEndpointQuery(documentsKey(studentId), listDocuments, {
    query: { student_id: studentId },
  });
  const applications = useApplications(studentId).data ?? [];
  const guides = useGuides().data ?? [];
  // A counsellor's queue holds all their students' files. One from the first release names no student.
  const queued = useSteady(useOutboxItems(documentOutbox)).filter(
    ({ payload }) => (payload.student_id ?? studentId) === studentId,
  );
  if (!data) return { data: undefined, error, refetch };

  const documents = data.items;
  const application = applications.find(({ id }) => id === wantedApplicationId);
  const applicationId = application?.id;
  const entries = buildChecklist({ documents, queued, applications, guides, applicationId });
  return { data: { studentId, entries, documents, applications, application }, error, refetch };
}

/** The count on the student's Documents tab: rejections, uploads that failed, and changes not yet seen. */
export function useDocumentsBadge(): number {
  const toFix = useChecklist(useProfile().id).data?.entries.filter(needsFixing) ?? [];
  const unseen = useNotices().filter(({ kind }) => kind === "document");
  return new Set([...toFix.map(({ key }) => key), ...unseen.map(({ subject_id }) => subject_id)])
    .size;
}
