import { useLingui } from "@lingui/react/macro";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import { type ReactElement, useState } from "react";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { Section } from "@/ui/section";
import { Sheet } from "@/ui/sheet";
import type { Entry } from "../checklist";
import { ChecklistSections } from "../checklist-sections";
import { DocumentRecord } from "../document-record";
import { checklistSummary } from "../document-words";
import { EntryRow } from "../entry-row";
import { type Checklist, useChecklist } from "../use-checklist";
import { RejectSheet } from "./reject-sheet";
import { ReviewCard } from "./review-card";

/** The review queue, longest wait first, over the checklist that the student sees. */
export function StaffDocuments({ studentId }: { studentId: string }): ReactElement {
  return (
    <QueryView query={useChecklist(studentId)}>
      {(checklist) => <Review key={studentId} checklist={checklist} />}
    </QueryView>
  );
}

function Review({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useLingui();
  const { entries, documents, applications } = checklist;
  const [rejecting, setRejecting] = useState<Entry>();
  const [openKey, setOpenKey] = useState<string>();
  const held = entries.filter((entry) => "document" in entry);
  const opened = held.find(({ key }) => key === openKey);
  const queue = held
    .filter(({ state }) => state === "pending")
    .sort((a, b) => a.document.uploaded_at.localeCompare(b.document.uploaded_at));

  return (
    <>
      {queue.length > 0 ? (
        <Section title={t`To review`}>
          {queue.map((entry) => (
            <ReviewCard
              key={entry.key}
              entry={entry}
              checklist={checklist}
              onReject={() => setRejecting(entry)}
            />
          ))}
        </Section>
      ) : (
        <EmptyState
          icon={IconChecks}
          tone="green"
          title={t`Nothing to review`}
          message={checklistSummary(entries)}
        />
      )}
      <ChecklistSections
        entries={entries}
        renderEntry={(entry) => (
          <EntryRow
            entry={entry}
            applications={applications}
            onPress={"document" in entry ? () => setOpenKey(entry.key) : undefined}
          />
        )}
      />
      {opened && (
        <Sheet title={opened.label} onClose={() => setOpenKey(undefined)}>
          <DocumentRecord document={opened.document} documents={documents} />
        </Sheet>
      )}
      {rejecting && (
        <RejectSheet
          documentId={rejecting.key}
          label={rejecting.label}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </>
  );
}
