import { useLingui } from "@lingui/react/macro";
import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconShare2 from "@tabler/icons-react-native/IconShare2";
import IconX from "@tabler/icons-react-native/IconX";
import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { toast } from "sonner-native";
import { saveContent } from "@/device/file-content";
import { useAccount } from "@/session/use-account";
import { errorMessage } from "@/ui/error-message";
import { Heading } from "@/ui/heading";
import { IconButton } from "@/ui/icon-button";
import { Overlay } from "@/ui/overlay";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useIsWide } from "@/ui/use-is-wide";
import { FileStage } from "./file-stage";
import { formatFileSize } from "./format-file-size";
import type { ShownFile } from "./shown-file";
import { readFile } from "./use-file-uri";

interface FileViewerProps {
  /** The viewer is open while there is one. */
  file: ShownFile | undefined;
  onClose: () => void;
  /** What can be done with the file: beside it in a wide window, and under it on a phone. */
  aside?: ReactNode;
}

/** A file on the whole screen. */
export function FileViewer({ file, onClose, aside }: FileViewerProps): ReactElement | null {
  const colors = useColors();
  const isWide = useIsWide();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  if (!isFocused || !file) return null;
  return (
    <Overlay label={file.name} onClose={onClose}>
      <View
        style={[
          styles.fill,
          isWide && styles.sideBySide,
          { backgroundColor: colors.well, paddingTop: top, paddingBottom: bottom },
          { paddingLeft: left, paddingRight: right },
        ]}
      >
        <FilePane file={file} onClose={onClose} />
        {aside ? (
          <ScrollView
            style={[
              isWide ? styles.beside : styles.under,
              { backgroundColor: colors.card, borderColor: colors.hairline },
            ]}
            contentContainerStyle={styles.aside}
          >
            {aside}
          </ScrollView>
        ) : null}
      </View>
    </Overlay>
  );
}

function FilePane({ file, onClose }: { file: ShownFile; onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const account = useAccount();
  const isWeb = Platform.OS === "web";

  async function save(): Promise<void> {
    await readFile(account, file, "original")
      .then((bytes) => saveContent(bytes, file))
      .catch((error: unknown) => toast.error(errorMessage(error)));
  }

  return (
    <View style={styles.fill}>
      <Stack row style={styles.top}>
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
      <FileStage file={file} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  top: { padding: space.lg },
  beside: { flexGrow: 0, flexShrink: 0, width: 340, borderStartWidth: 1 },
  under: { flexGrow: 0, maxHeight: "45%", borderTopWidth: 1 },
  aside: { gap: space.md, padding: space.lg },
});
