import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FileThumbnail } from "@/features/files/file-thumbnail";
import { formatFileSize } from "@/features/files/format-file-size";
import { hasPicture, type ShownFile } from "@/features/files/shown-file";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";

/** One size for every photo, so that a bubble keeps its height as it loads and as it is sent. */
const PICTURE = { width: 220, height: 180 };

interface AttachmentProps {
  file: ShownFile;
  /** Shows a photo as a small tile beside its name, as a PDF is. */
  compact?: boolean;
  onOpen: (file: ShownFile) => void;
  onLongPress?: () => void;
}

export function Attachment({ file, compact, onOpen, onLongPress }: AttachmentProps): ReactElement {
  const { t } = useLingui();
  const { name } = file;
  const isPicture = hasPicture(file) && !compact;
  return (
    <Touchable
      aria-label={isPicture ? t`Open ${name}` : undefined}
      onPress={() => onOpen(file)}
      onLongPress={onLongPress}
      style={styles.line}
    >
      {isPicture ? (
        <FileThumbnail file={file} {...PICTURE} />
      ) : (
        <>
          <FileThumbnail file={file} />
          <Stack gap="xxs" style={styles.words}>
            <Text variant="strong" numberOfLines={compact ? 1 : 2}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {formatFileSize(file.size_bytes)}
            </Text>
          </Stack>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.md },
  words: { flexShrink: 1 },
});
