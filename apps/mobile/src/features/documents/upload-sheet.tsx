import { useLingui } from "@lingui/react/macro";
import { MAX_DOCUMENTS } from "@overseas/domain/documents/document";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { buzzSuccess } from "@/device/haptics";
import { FilePreview } from "@/features/files/file-preview";
import { FileSources } from "@/features/files/file-sources";
import { isPdf, type PreparedFile } from "@/features/files/shown-file";
import { useAccount } from "@/session/use-account";
import { useProfile } from "@/session/use-profile";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { FormError } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import { submitForm } from "@/ui/submit-form";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { Well } from "@/ui/well";
import { DocumentFields, useDocumentForm } from "./document-fields";
import { type DocumentDetails, queueDocument } from "./document-outbox";
import { RejectionNote } from "./rejection-note";
import { hasRoom, type UploadTarget } from "./upload-target";
import type { Checklist } from "./use-checklist";

interface UploadSheetProps {
  checklist: Checklist;
  target: UploadTarget;
  onClose: () => void;
}

/** Choose a file, look it over, and queue it. Nothing leaves the device before Upload. */
export function UploadSheet({ checklist, target, onClose }: UploadSheetProps): ReactElement {
  const { t } = useLingui();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isStudent = useProfile().role === "student";
  const [id] = useState(() => randomUUID());
  const [file, setFile] = useState<PreparedFile>();
  const form = useDocumentForm(target);
  const { entry, details } = target;
  const replaced = details.replaces_id && entry && "document" in entry ? entry.document : undefined;

  async function queue(values: DocumentDetails): Promise<void> {
    try {
      await queueDocument(account, {
        id,
        file,
        payload: { ...values, student_id: checklist.studentId },
      });
    } catch {
      const message = t`This device could not keep the file. Free some space, or choose it again.`;
      return form.setError("root", { message });
    }
    buzzSuccess();
    onClose();
  }

  const choosing = (
    <>
      {entry?.requirement && (
        <Well>
          {entry.requirement.advice.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </Well>
      )}
      {hasRoom(target, checklist) ? (
        <FileSources onPicked={setFile} />
      ) : (
        <Banner
          text={t`There are ${MAX_DOCUMENTS} documents, which is the limit. Replace one, or delete one that is pending.`}
        />
      )}
    </>
  );
  const checking = file && (
    <>
      <Card>
        <FilePreview file={file} />
      </Card>
      {isStudent && (
        <Text variant="caption" color="muted">
          {isPdf(file)
            ? t`Check that every page is there. If it has a password, your counsellor will need it.`
            : t`Check that the whole page is in the picture and every word can be read.`}
        </Text>
      )}
      <DocumentFields form={form} target={target} applications={checklist.applications} />
    </>
  );
  const footer = file && (
    <>
      <FormError control={form.control} />
      <Button
        icon={IconUpload}
        label={isOnline ? t`Upload` : t`Upload when online`}
        onPress={() => submitForm(form, queue)}
      />
      <Button variant="plain" label={t`Choose another`} onPress={() => setFile(undefined)} />
    </>
  );

  return (
    <Sheet
      title={entry?.label ?? t`Another document`}
      subtitle={replaced && t`A new version. The earlier one stays in the history.`}
      dirty={file !== undefined}
      onClose={onClose}
      footer={footer}
    >
      {replaced && <RejectionNote document={replaced} />}
      {checking ?? choosing}
    </Sheet>
  );
}
