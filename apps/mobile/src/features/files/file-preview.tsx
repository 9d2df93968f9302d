import { useLingui } from "@lingui/react/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconArrowsMaximize from "@tabler/icons-react-native/IconArrowsMaximize";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/ui/banner";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/row";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { FileThumbnail } from "./file-thumbnail";
import { FileViewer } from "./file-viewer";
import { formatFileSize } from "./format-file-size";
import { hasPicture, looksDamaged, type ShownFile } from "./shown-file";

const PICTURE_HEIGHT = 200;

interface FilePreviewProps {
  file: ShownFile;
  /** In place of the plain viewer. */
  onOpen?: () => void;
}

/** A file's picture, name and size, which open it on the whole screen. */
export function FilePreview({ file, onOpen }: FilePreviewProps): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const { name } = file;
  const size = formatFileSize(file.size_bytes);
  const isPicture = hasPicture(file);
  return (
    <>
      {looksDamaged(file) && (
        <Banner
          icon={IconAlertTriangle}
          text={t`This file looks damaged. Take or download it again.`}
        />
      )}
      <Touchable
        aria-label={t`Preview ${name}, ${size}`}
        onPress={onOpen ?? ((): void => setIsOpen(true))}
        style={styles.preview}
      >
        {isPicture && <FileThumbnail whole file={file} width="100%" height={PICTURE_HEIGHT} />}
        <Row
          title={name}
          subtitle={size}
          leading={!isPicture && <FileThumbnail file={file} />}
          trailing={<Icon icon={IconArrowsMaximize} size={18} color="muted" />}
        />
      </Touchable>
      <FileViewer file={isOpen ? file : undefined} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({ preview: { gap: space.xs } });
