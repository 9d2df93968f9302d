import { useLingui } from "@lingui/react/macro";
import IconFileTypePdf from "@tabler/icons-react-native/IconFileTypePdf";
import IconPhotoOff from "@tabler/icons-react-native/IconPhotoOff";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { previewContent } from "@/device/file-content";
import { PdfFrame } from "@/device/pdf-frame";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { QueryView } from "@/ui/query-view";
import { space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { PictureStage } from "./picture-stage";
import { hasPicture, isPdf, readableVariant, type ShownFile } from "./shown-file";
import { useFileUri } from "./use-file-uri";
import { useImageFailure } from "./use-image-failure";

/** The file itself, as large as there is room for, or why it cannot be shown. */
export function FileStage({ file }: { file: ShownFile }): ReactElement {
  return isPdf(file) || hasPicture(file) ? <Stage file={file} /> : <NoPreview />;
}

function Stage({ file }: { file: ShownFile }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const query = useFileUri(file, readableVariant(file));
  const uri = query.data;
  const { hasFailed, onError } = useImageFailure(uri);
  const openPdf = (lent: string): Promise<unknown> =>
    previewContent(lent, file).catch(() =>
      toast.error(t`No app on this device opens PDFs. Install one, or share the file.`),
    );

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
  if (!isPdf(file)) return <PictureStage key={uri} uri={uri} name={file.name} onError={onError} />;
  return (
    <PdfFrame uri={uri} title={file.name}>
      <Centred>
        <EmptyState
          icon={IconFileTypePdf}
          title={t`PDF document`}
          message={t`It opens in this device's reader.`}
        >
          <Button label={t`Open PDF`} onPress={() => openPdf(uri)} />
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
  centred: {
    flex: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 480,
    padding: space.lg,
  },
});
