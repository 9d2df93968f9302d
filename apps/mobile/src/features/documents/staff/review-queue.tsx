import { useLingui } from "@lingui/react/macro";
import IconChecks from "@tabler/icons-react-native/IconChecks";
import { type ReactElement, useState } from "react";
import { FilePreview } from "@/features/files/file-preview";
import { FileViewer } from "@/features/files/file-viewer";
import { Card } from "@/ui/card";
import { EmptyState } from "@/ui/empty-state";
import { Section } from "@/ui/section";
import type { Entry, HeldEntry } from "../checklist";
import { documentFile } from "../document-file";
import { checklistSummary } from "../document-words";
import type { Checklist } from "../use-checklist";
import { RejectSheet } from "./reject-sheet";
import { ReviewPanel } from "./review-panel";

function longestWaitFirst(a: HeldEntry, b: HeldEntry): number {
  return a.document.uploaded_at.localeCompare(b.document.uploaded_at) || a.key.localeCompare(b.key);
}

function isPending(entry: Entry): entry is HeldEntry {
  return entry.state === "pending";
}

/** The pending documents. The viewer goes on to the next as each is decided, and closes after the last. */
export function ReviewQueue({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useLingui();
  const { entries } = checklist;
  const [rejecting, setRejecting] = useState<HeldEntry>();
  const [opened, setOpened] = useState<HeldEntry>();
  const queue = entries.filter(isPending).sort(longestWaitFirst);
  const viewed =
    opened && (queue.find((entry) => longestWaitFirst(entry, opened) >= 0) ?? queue[0]);
  if (viewed?.key !== opened?.key) setOpened(viewed);
  const count = queue.length;
  const place = viewed ? queue.indexOf(viewed) + 1 : 0;

  return (
    <>
      {count > 0 ? (
        <Section title={t`To review`}>
          {queue.map((entry) => (
            <Card key={entry.key} tone="amber" aria-label={entry.label}>
              <ReviewPanel entry={entry} checklist={checklist} onReject={() => setRejecting(entry)}>
                <FilePreview file={documentFile(entry.document)} onOpen={() => setOpened(entry)} />
              </ReviewPanel>
            </Card>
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
      {viewed && (
        <FileViewer
          file={documentFile(viewed.document)}
          onClose={() => setOpened(undefined)}
          aside={
            <ReviewPanel
              entry={viewed}
              checklist={checklist}
              place={t`${place} of ${count}`}
              onReject={() => setRejecting(viewed)}
              onNext={count > 1 ? () => setOpened(queue[place % count]) : undefined}
            />
          }
        />
      )}
      {rejecting && <RejectSheet entry={rejecting} onClose={() => setRejecting(undefined)} />}
    </>
  );
}
