import { zodResolver } from "@hookform/resolvers/zod";
import { useLingui } from "@lingui/react/macro";
import type { PickedFile } from "@overseas/client/outbox-item";
import { DOCUMENT_CATEGORIES, MAX_DOCUMENTS } from "@overseas/domain/documents/document";
import { uploadDocument } from "@overseas/domain/documents/endpoints";
import IconUpload from "@tabler/icons-react-native/IconUpload";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { buzzSuccess } from "@/device/haptics";
import { FilePreview } from "@/features/files/file-preview";
import { FileSources } from "@/features/files/file-sources";
import { isPdf } from "@/features/files/shown-file";
import { useAccount } from "@/session/use-account";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { ChipGroup } from "@/ui/chip-group";
import { FormError, FormTextField } from "@/ui/form-fields";
import { Sheet } from "@/ui/sheet";
import { submitForm } from "@/ui/submit-form";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { Well } from "@/ui/well";
import { type DocumentDetails, documentOutbox } from "./document-outbox";
import { categoryName } from "./document-words";
import { RejectionNote } from "./rejection-note";
import { hasRoom, type UploadTarget } from "./upload-target";
import { useChecklist } from "./use-checklist";

interface UploadSheetProps {
  target: UploadTarget;
  onClose: () => void;
}

/** Choose a file, look it over, and queue it. Nothing leaves the device before Upload. */
export function UploadSheet({ target, onClose }: UploadSheetProps): ReactElement {
  const { t } = useLingui();
  const account = useAccount();
  const isOnline = useIsOnline();
  const entries = useChecklist(account.id).data?.entries ?? [];
  const [id] = useState(() => randomUUID());
  const [file, setFile] = useState<PickedFile>();
  const { entry, details } = target;
  const form = useForm<DocumentDetails>({
    resolver: zodResolver(uploadDocument.body),
    defaultValues: details,
  });
  const replaced = details.replaces_id && entry && "document" in entry ? entry.document : undefined;

  async function queue(payload: DocumentDetails): Promise<void> {
    try {
      await documentOutbox.of(account).add({ id, lane: "documents", payload, file });
    } catch {
      const message = t`This device could not keep the file. Free some space, or choose it again.`;
      return form.setError("root", { message });
    }
    buzzSuccess();
    onClose();
  }

  const choosing = hasRoom(target, entries) ? (
    <FileSources onPicked={setFile} onClose={onClose} />
  ) : (
    <Banner
      text={t`You have ${MAX_DOCUMENTS} documents, which is the limit. Replace one, or delete one that is pending.`}
    />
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
      {!file && entry?.requirement && (
        <Well>
          {entry.requirement.advice.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </Well>
      )}
      {file ? (
        <Card>
          <FilePreview file={file} />
        </Card>
      ) : (
        choosing
      )}
      {file && (
        <Text variant="caption" color="muted">
          {isPdf(file)
            ? t`Check that every page is there. If it has a password, your counsellor will need it.`
            : t`Check that the whole page is in the picture and every word can be read.`}
        </Text>
      )}
      {file && !entry && (
        <>
          <FormTextField
            control={form.control}
            name="type"
            label={t`What is it?`}
            hint={t`Such as a recommendation letter`}
          />
          <Controller
            control={form.control}
            name="category"
            render={({ field }) => (
              <ChipGroup
                wrap
                label={t`Category`}
                options={DOCUMENT_CATEGORIES.map((value) => ({
                  value,
                  label: categoryName(value),
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
    </Sheet>
  );
}
