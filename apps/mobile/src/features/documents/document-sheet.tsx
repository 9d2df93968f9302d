import { useLingui } from "@lingui/react/macro";
import type { Document } from "@overseas/domain/documents/document";
import { deleteDocument } from "@overseas/domain/documents/endpoints";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import { useQueryClient } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import type { Entry } from "./checklist";
import { hideDocument } from "./document-cache";
import { DocumentRecord } from "./document-record";
import { UploadSheet } from "./upload-sheet";
import { addingTo, replacing, type UploadTarget } from "./upload-target";

interface DocumentSheetProps {
  entry: Entry & { document: Document };
  documents: Document[];
  onClose: () => void;
}

/** One of the student's own documents, with what they may still do to it. */
export function DocumentSheet({ entry, documents, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const { document, label } = entry;
  const [target, setTarget] = useState<UploadTarget>();
  const removal = useEndpointMutation(deleteDocument, {
    invalidates: ["documents"],
    onSuccess() {
      onClose();
      hideDocument(queryClient, document);
    },
  });

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t`Delete ${label}?`,
      message: t`The file is erased, and your counsellor will no longer see it.`,
      confirmLabel: t`Delete document`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (isSure) removal.mutate({ params: { id: document.id } });
  }

  const standing = {
    pending: t`Waiting for your counsellor to check it. Until then you can delete it.`,
    verified: t`Checked by your counsellor, and locked. If it is renewed, upload the new version.`,
    rejected: t`Upload a corrected copy. This one stays in the history.`,
  }[document.status];
  const isRejected = document.status === "rejected";
  const footer = (
    <>
      {removal.error && (
        <Banner tone="red" icon={IconAlertCircle} text={errorMessage(removal.error)} />
      )}
      {document.status === "pending" ? (
        <Button
          variant="destructive"
          icon={IconTrash}
          label={t`Delete`}
          busy={removal.isPending}
          onPress={() => void remove()}
        />
      ) : (
        <Button
          variant={isRejected ? "primary" : "secondary"}
          icon={IconUpload}
          label={isRejected ? t`Re-upload` : t`Upload a new version`}
          onPress={() => setTarget(replacing(entry, document.id))}
        />
      )}
      <Button
        variant="plain"
        label={t`Add another page or file`}
        onPress={() => setTarget(addingTo(entry))}
      />
    </>
  );

  return (
    <Sheet title={label} onClose={onClose} footer={footer}>
      <DocumentRecord document={document} documents={documents} />
      <Text variant="caption" color="muted">
        {standing}
      </Text>
      {target && <UploadSheet target={target} onClose={onClose} />}
    </Sheet>
  );
}
