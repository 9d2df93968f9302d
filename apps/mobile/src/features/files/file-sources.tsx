import { t } from "@lingui/core/macro";
import { reportFailure } from "@overseas/client/report-failure";
import IconCamera from "@tabler/icons-react-native/IconCamera";
import IconFolder from "@tabler/icons-react-native/IconFolder";
import IconHistory from "@tabler/icons-react-native/IconHistory";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { openSettings } from "expo-linking";
import { type ReactElement, useEffect, useRef, useState } from "react";
import type { PickerAsset } from "@/device/file-content-types";
import { type FileSource, pickFiles } from "@/device/pick-file";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { acceptFile, sayRefused } from "./accept-file";
import {
  forgetInterruptedPhoto,
  recoverInterruptedPhoto,
  useInterruptedPhoto,
} from "./interrupted-photo";
import type { PreparedFile } from "./shown-file";

export interface FileSourcesProps {
  /** Called for each file, in the order chosen. */
  onPicked: (file: PreparedFile) => void;
  multiple?: boolean;
}

function whyDenied(source: FileSource): string {
  return source === "camera"
    ? t`Camera access is off for this app. Allow it in Settings to photograph a page, or choose from Files.`
    : t`Photo access is off for this app. Allow it in Settings, or choose from Files.`;
}

/** The three places that a file can come from. Only a file that the server would take is passed on. */
export function FileSources({ onPicked, multiple }: FileSourcesProps): ReactElement {
  const [denied, setDenied] = useState<FileSource>();
  const [isPreparing, setIsPreparing] = useState(false);
  const isPicking = useRef(false);
  const { photo } = useInterruptedPhoto();
  // Android may hand the photo over some time after the app has started.
  useEffect(() => void recoverInterruptedPhoto().catch(reportFailure), []);

  async function accept(assets: PickerAsset[]): Promise<void> {
    setIsPreparing(true);
    const files = [];
    for (const asset of assets) files.push(await acceptFile(asset));
    setIsPreparing(false);
    for (const file of files) if (file) onPicked(file);
  }

  async function choose(source: FileSource): Promise<void> {
    // A phone fails a second picker while one is open.
    if (isPicking.current) return;
    isPicking.current = true;
    const outcome = await pickFiles(source, multiple);
    setDenied(outcome === "denied" ? source : undefined);
    if (outcome === "unreadable") sayRefused(outcome);
    if (Array.isArray(outcome)) await accept(outcome);
    isPicking.current = false;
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
        {photo && (
          <Row
            icon={IconHistory}
            tone="amber"
            title={t`The photo you just took`}
            onPress={() => {
              forgetInterruptedPhoto();
              return accept([photo]);
            }}
          />
        )}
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
        {t`PDF, JPEG, PNG or HEIC, up to 10 MB. Only the student and their counsellor can open it in the app.`}
      </Text>
    </Stack>
  );
}
