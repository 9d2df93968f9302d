import { useLingui } from "@lingui/react/macro";
import { fileFromMessage } from "@overseas/domain/documents/endpoints";
import { type ReactElement, useState } from "react";
import { toast } from "sonner-native";
import { FilePreview } from "@/features/files/file-preview";
import type { StoredFile } from "@/features/files/shown-file";
import { useClientId } from "@/session/use-client-id";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { FormSheet } from "@/ui/form-sheet";
import { QueryView } from "@/ui/query-view";
import { Sheet } from "@/ui/sheet";
import { SwitchRow } from "@/ui/switch-row";
import { DocumentFields, useDocumentForm } from "./document-fields";
import type { DocumentDetails } from "./document-outbox";
import { PaperChoices } from "./paper-choices";
import { canBeReplaced, type UploadTarget } from "./upload-target";
import { type Checklist, useChecklist } from "./use-checklist";
import { useDocumentChange } from "./use-document-change";

interface Filing {
  messageId: string;
  file: StoredFile;
  onClose: () => void;
}

interface FileAsDocumentSheetProps extends Filing {
  studentId: string;
  /** The one that the message is about. */
  applicationId?: string;
}

/** Puts a message's file on the checklist: one tap says which paper it is, and one confirms. */
export function FileAsDocumentSheet({
  studentId,
  applicationId,
  ...filing
}: FileAsDocumentSheetProps): ReactElement {
  const { t } = useLingui();
  const query = useChecklist(studentId);
  const [target, setTarget] = useState<UploadTarget>();
  if (target && query.data) {
    return (
      <ConfirmFiling
        {...filing}
        checklist={query.data}
        target={target}
        onBack={() => setTarget(undefined)}
      />
    );
  }
  return (
    <Sheet title={t`Which paper is it?`} subtitle={filing.file.name} onClose={filing.onClose}>
      <QueryView query={query}>
        {(checklist) => (
          <PaperChoices checklist={checklist} applicationId={applicationId} onChoose={setTarget} />
        )}
      </QueryView>
    </Sheet>
  );
}

interface ConfirmFilingProps extends Filing {
  checklist: Checklist;
  target: UploadTarget;
  onBack: () => void;
}

function ConfirmFiling({
  messageId,
  file,
  checklist,
  target,
  onBack,
  onClose,
}: ConfirmFilingProps): ReactElement {
  const { t } = useLingui();
  const isStaff = useProfile().role === "counsellor";
  const form = useDocumentForm(target);
  const filing = useDocumentChange(
    fileFromMessage,
    checklist.studentId,
    ({ id }, { body }) => id === body.id,
  );
  const idFor = useClientId();
  const { entry } = target;
  const [isNewVersion, setIsNewVersion] = useState(entry?.state === "rejected");

  async function save(details: DocumentDetails): Promise<void> {
    const body = {
      ...details,
      message_id: messageId,
      replaces_id: isNewVersion ? entry?.key : undefined,
    };
    await filing.mutateAsync({ body: { ...body, id: idFor(body) } });
    const label = entry?.label ?? details.type;
    toast.success(t`Filed as ${label}`);
  }

  return (
    <FormSheet
      title={entry?.label ?? t`Another document`}
      subtitle={t`The message keeps its own copy.`}
      form={form}
      saveLabel={isStaff ? t`Verify and file` : t`File for review`}
      onSave={save}
      onClose={onClose}
    >
      <Card>
        <FilePreview file={file} />
      </Card>
      {entry && canBeReplaced(entry) && (
        <SwitchRow
          title={t`A new version`}
          subtitle={
            isNewVersion
              ? t`The earlier file goes to the history`
              : t`The earlier file stays beside it`
          }
          value={isNewVersion}
          onChange={setIsNewVersion}
        />
      )}
      <DocumentFields form={form} target={target} applications={checklist.applications} />
      <Button compact variant="secondary" label={t`Choose another paper`} onPress={onBack} />
    </FormSheet>
  );
}
