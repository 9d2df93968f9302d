import { useLingui } from "@lingui/react/macro";
import IconAlertCircle from "@tabler/icons-react-native/IconAlertCircle";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconFileTypePdf from "@tabler/icons-react-native/IconFileTypePdf";
import IconPhotoOff from "@tabler/icons-react-native/IconPhotoOff";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import IconX from "@tabler/icons-react-native/IconX";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";
import { ActivityIndicator, Modal, Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { previewContent, saveContent } from "@/device/file-content";
import { PdfFrame } from "@/device/pdf-frame";
import { useBrowserBack } from "@/device/use-browser-back";
import { useAccount } from "@/session/use-account";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { errorMessage } from "@/ui/error-message";
import { Heading } from "@/ui/heading";
import { IconButton } from "@/ui/icon-button";
import { QueryView } from "@/ui/query-view";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { formatFileSize } from "./format-file-size";
import { PictureStage } from "./picture-stage";
import { hasPicture, isPdf, type ShownFile } from "./shown-file";
import { readFile, useFileUri } from "./use-file-uri";
import { useImageFailure } from "./use-image-failure";

interface FileViewerProps {
  /** The viewer is open while there is one. */
  file: ShownFile | undefined;
  onClose: () => void;
}

/** A file on the whole screen. Inside a sheet, mount it as the sheet's child, as iOS requires. */
export function FileViewer({ file, onClose }: FileViewerProps): ReactElement | null {
  const focused = useIsFocused();
  return file && focused ? <OpenViewer file={file} onClose={onClose} /> : null;
}

function OpenViewer({ file, onClose }: { file: ShownFile; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const account = useAccount();
  const [failure, setFailure] = useState<string>();
  const isWeb = Platform.OS === "web";
  useBrowserBack(onClose);

  async function save(): Promise<void> {
    setFailure(undefined);
    await readFile(account, file, "original")
      .then((bytes) => saveContent(bytes, file))
      .catch((error: unknown) => setFailure(errorMessage(error)));
  }
  const openPdf = (uri: string): Promise<void> =>
    previewContent(uri, file).catch(() =>
      setFailure(t`No app on this device opens PDFs. Install one, or share the file.`),
    );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={file.name}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.fill,
          { backgroundColor: colors.well, paddingTop: top, paddingBottom: bottom },
          { paddingLeft: left, paddingRight: right },
        ]}
      >
        <Stack style={styles.top}>
          <Stack row>
            <IconButton icon={IconX} label={t`Close preview`} onPress={onClose} />
            <Stack fill gap="xxs">
              <Heading numberOfLines={2}>{file.name}</Heading>
              <Text variant="caption" color="muted">
                {formatFileSize(file.size_bytes)}
              </Text>
            </Stack>
            <IconButton
              icon={isWeb ? IconDownload : IconShare2}
              label={isWeb ? t`Download` : t`Share or save`}
              onPress={save}
            />
          </Stack>
          {failure ? <Banner tone="red" icon={IconAlertCircle} text={failure} /> : null}
        </Stack>
        {isPdf(file) || hasPicture(file) ? (
          <Stage file={file} onOpenPdf={openPdf} />
        ) : (
          <NoPreview />
        )}
      </View>
    </Modal>
  );
}

function Stage({
  file,
  onOpenPdf,
}: {
  file: ShownFile;
  onOpenPdf: (uri: string) => Promise<void>;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const query = useFileUri(file, isPdf(file) ? "original" : "preview");
  const uri = query.data;
  const { hasFailed, onError } = useImageFailure(uri);

  if (!uri) {
    const spinner = <ActivityIndicator aria-label={t`Loading`} size="large" color={colors.muted} />;
    return (
      <Centred>
        <QueryView query={query} skeleton={spinner}>
          {() => null}
        </QueryView>
      </Centred>
    );
  }
  if (hasFailed) return <NoPreview isLocal={!("endpoint" in file)} />;
  if (!isPdf(file)) return <PictureStage uri={uri} name={file.name} onError={onError} />;
  return (
    <PdfFrame uri={uri} title={file.name}>
      <Centred>
        <EmptyState
          icon={IconFileTypePdf}
          title={t`PDF document`}
          message={t`It opens in this device's reader.`}
        >
          <Button label={t`Open PDF`} onPress={() => onOpenPdf(uri)} />
        </EmptyState>
      </Centred>
    </PdfFrame>
  );
}

function NoPreview({ isLocal }: { isLocal?: boolean }): ReactElement {
  const { t } = useLingui();
  return (
    <Centred>
      <EmptyState
        icon={IconPhotoOff}
        tone="neutral"
        title={t`No preview`}
        message={
          isLocal
            ? t`This device cannot show this picture. A HEIC photo gets a preview once it is uploaded.`
            : t`This picture is damaged or too large to show. Save it to try another app.`
        }
      />
    </Centred>
  );
}

function Centred({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.centred}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { padding: space.lg },
  centred: {
    flex: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 480,
    padding: space.lg,
  },
});
