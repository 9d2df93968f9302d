import type { Application } from "@overseas/domain/applications/application";
import type { Document } from "@overseas/domain/documents/document";
import { listDocuments } from "@overseas/domain/documents/endpoints";
import { useApplications } from "@/features/applications/use-applications";
import { useGuides } from "@/features/destinations/use-guides";
import { useOutboxItems } from "@/session/outbox-engine";
import { useEndpointQuery } from "@/session/use-endpoint-query";
import { useProfile } from "@/session/use-profile";
import { buildChecklist, type Entry, needsFixing } from "./checklist";
import { documentsKey } from "./document-cache";
import { documentOutbox } from "./document-outbox";

export interface Checklist {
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
  const queued = useOutboxItems(documentOutbox);
  if (!data) return { data: undefined, error, refetch };

  const documents = data.items;
  const application = applications.find(({ id }) => id === wantedApplicationId);
  const applicationId = application?.id;
  const entries = buildChecklist({ documents, queued, applications, guides, applicationId });
  return { data: { entries, documents, applications, application }, error, refetch };
}

/** The count on the student's Documents tab: rejections, and uploads that failed. */
export function useDocumentsToFix(): number {
  return useChecklist(useProfile().id).data?.entries.filter(needsFixing).length ?? 0;
}
