import { useLingui } from "@lingui/react/macro";
import { downloadDocuments } from "@overseas/domain/documents/endpoints";
import { usableVersions } from "@overseas/domain/documents/papers";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { type ReactElement, useState } from "react";
import { DownloadButton } from "@/features/files/download-button";
import { useSeen } from "@/features/notices/use-seen";
import { Button } from "@/ui/button";
import { QueryView } from "@/ui/query-view";
import { Stack } from "@/ui/stack";
import type { Entry } from "../checklist";
import { ChecklistLine } from "../checklist-line";
import { ChecklistSections } from "../checklist-sections";
import { DocumentSheet } from "../document-sheet";
import { UploadSheet } from "../upload-sheet";
import { addingTo, unnamed, type UploadTarget } from "../upload-target";
import { type Checklist, useChecklist } from "../use-checklist";
import { RetractButton } from "./retract-button";
import { ReviewQueue } from "./review-queue";
import { SettleSheet } from "./settle-sheet";

/** The review queue, longest wait first, over the checklist that the student sees. */
export function StaffDocuments({ studentId }: { studentId: string }): ReactElement {
  return (
    <QueryView query={useChecklist(studentId)}>
      {(checklist) => <StudentPapers key={studentId} checklist={checklist} />}
    </QueryView>
  );
}

function StudentPapers({ checklist }: { checklist: Checklist }): ReactElement {
  const { t } = useLingui();
  const { studentId, entries, applications } = checklist;
  const [target, setTarget] = useState<UploadTarget>();
  const [openKey, setOpenKey] = useState<string>();
  const [settlingKey, setSettlingKey] = useState<string>();
  const held = entries.filter((entry) => "document" in entry);
  const opened = held.find(({ key }) => key === openKey);
  const settling = held.find(({ key }) => key === settlingKey);
  useSeen({ kind: "document", student_id: studentId });

  function renderEntry(entry: Entry): ReactElement {
    const { key, label } = entry;
    const likelyFor = "soleAsker" in entry ? entry.soleAsker : undefined;
    return (
      <ChecklistLine
        entry={entry}
        applications={applications}
        onOpen={() =>
          "document" in entry ? setOpenKey(key) : setTarget(addingTo(entry, likelyFor))
        }
        remedy={
          <Button
            compact
            variant="secondary"
            label={t`Settle`}
            aria-label={t`Settle ${label}`}
            onPress={() => setSettlingKey(key)}
          />
        }
      />
    );
  }

  return (
    <>
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon={IconPlus}
          label={t`Add a document`}
          onPress={() => setTarget(unnamed())}
        />
        {held.some(({ paper }) => usableVersions(paper).length > 0) && (
          <DownloadButton
            label={t`Download all`}
            download={(api) => api.download(downloadDocuments, { params: { id: studentId } })}
          />
        )}
      </Stack>
      <ReviewQueue checklist={checklist} />
      <ChecklistSections entries={entries} renderEntry={renderEntry} />
      {opened && (
        <DocumentSheet
          entry={opened}
          checklist={checklist}
          removal={opened.document.added_by_staff && <RetractButton entry={opened} />}
          onClose={() => setOpenKey(undefined)}
        />
      )}
      {target && (
        <UploadSheet checklist={checklist} target={target} onClose={() => setTarget(undefined)} />
      )}
      {settling && <SettleSheet entry={settling} onClose={() => setSettlingKey(undefined)} />}
    </>
  );
}
