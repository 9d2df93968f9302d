import { useLingui } from "@lingui/react/macro";
import { deleteDocument } from "@overseas/domain/documents/endpoints";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";
import { Text } from "@/ui/text";
import { hideDocument } from "./document-cache";
import { DocumentSheet, type DocumentSheetProps } from "./document-sheet";

/** One of the student's own documents, with what they may still do to it. */
export function OwnDocumentSheet({ entry, checklist, onClose }: DocumentSheetProps): ReactElement {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const { document, label, state } = entry;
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
    settled: t`Your counsellor has settled this, so there is nothing for you to do.`,
    retracted: t`Your counsellor added this file, and has taken it back.`,
  }[state];
  const deleting = (
    <>
      {removal.error && (
        <Banner tone="red" icon={IconAlertCircle} text={errorMessage(removal.error)} />
      )}
      {state === "pending" && (
        <Button
          variant="destructive"
          icon={IconTrash}
          label={t`Delete`}
          busy={removal.isPending}
          onPress={() => void remove()}
        />
      )}
    </>
  );

  return (
    <DocumentSheet entry={entry} checklist={checklist} removal={deleting} onClose={onClose}>
      <Text variant="caption" color="muted">
        {standing}
      </Text>
    </DocumentSheet>
  );
}
