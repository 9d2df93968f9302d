import { t } from "@lingui/core/macro";
import type { PickedFile } from "@overseas/client/outbox-item";
import type { FileFault } from "@overseas/domain/files/file-rules";
import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconFolder from "@tabler/icons-react-native/IconFolder";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { openSettings } from "expo-linking";
import { type ReactElement, useRef, useState } from "react";
import { toast } from "sonner-native";
import { type FileSource, pickFile } from "@/device/pick-file";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";

export interface FileSourcesProps {
  onPicked: (file: PickedFile) => void;
  /** Closes the sheet, which would hide the toast that says why a file was refused. */
  onClose: () => void;
}

function whyRefused(fault: FileFault | "unreadable"): string {
  return {
    too_large: t`That file is too large. The limit is 10 MB.`,
    unsupported_type: t`That file is not a PDF, JPEG, PNG or HEIC.`,
    empty_file: t`That file is empty.`,
    unreadable: t`That file could not be opened. Try another, or choose it from Files.`,
  }[fault];
}

function whyDenied(source: FileSource): string {
  return source === "camera"
    ? t`Camera access is off for this app. Allow it in Settings to photograph a page, or choose from Files.`
    : t`Photo access is off for this app. Allow it in Settings, or choose from Files.`;
}

/** The three places that a file can come from. Only a file that the server would take is passed on. */
export function FileSources({ onPicked, onClose }: FileSourcesProps): ReactElement {
  const [denied, setDenied] = useState<FileSource>();
  const [isPreparing, setIsPreparing] = useState(false);
  const isPicking = useRef(false);

  async function choose(source: FileSource): Promise<void> {
    // A phone fails a second picker while one is open.
    if (isPicking.current) return;
    isPicking.current = true;
    const outcome = await pickFile(source, () => setIsPreparing(true));
    isPicking.current = false;
    setIsPreparing(false);
    setDenied(outcome.kind === "denied" ? source : undefined);
    if (outcome.kind === "picked") onPicked(outcome.file);
    if (outcome.kind === "refused") {
      onClose();
      toast.error(whyRefused(outcome.fault));
    }
  }

  return (
    <Stack>
      {denied && (
        <Stack gap="sm">
          <Banner icon={IconLock} text={whyDenied(denied)} />
          <Button compact variant="secondary" label={t`Open Settings`} onPress={openSettings} />
        </Stack>
      )}
      {isPreparing && <Banner tone="blue" text={t`Preparing the file…`} />}
      <RowGroup>
        <Row icon={IconCamera} tone="violet" title={t`Camera`} onPress={() => choose("camera")} />
        <Row
          icon={IconPhoto}
          tone="green"
          title={t`Photo library`}
          onPress={() => choose("library")}
        />
        <Row icon={IconFolder} title={t`Files`} onPress={() => choose("files")} />
      </RowGroup>
      <Text variant="caption" color="muted">
        {t`PDF, JPEG, PNG or HEIC, up to 10 MB. Only you and your counsellor can open it in the app.`}
      </Text>
    </Stack>
  );
}
