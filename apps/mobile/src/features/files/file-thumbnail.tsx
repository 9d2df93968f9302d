import { useLingui } from "@lingui/react/macro";
import IconFileTypePdf from "@tabler/icons-react-native/IconFileTypePdf";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { palettes, radius, size, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { isLong } from "./is-long";
import { hasPicture, isPdf, type ShownFile } from "./shown-file";
import { useFileUri } from "./use-file-uri";
import { useImageFailure } from "./use-image-failure";

interface FileThumbnailProps {
  file: ShownFile;
  width?: DimensionValue;
  height?: number;
  /** Shows the whole page at its sharpest, for checking it, in place of filling the frame. */
  whole?: boolean;
}

/** A picture of a file. Its icon stands in for a PDF, and while the picture is loading or out of reach. */
export function FileThumbnail({
  file,
  width = size.tile,
  height = size.tile,
  whole = false,
}: FileThumbnailProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor: colors.well }]}>
      <Icon
        icon={isPdf(file) ? IconFileTypePdf : IconPhoto}
        size={height > size.control ? 40 : 20}
        color="muted"
      />
      {hasPicture(file) && <Picture file={file} whole={whole} />}
    </View>
  );
}

function Picture({ file, whole }: { file: ShownFile; whole: boolean }): ReactElement | null {
  const colors = useColors();
  const { t } = useLingui();
  const uri = useFileUri(file, whole ? "preview" : "thumbnail").data;
  const { hasFailed, onError } = useImageFailure(uri);
  const [showsTop, setShowsTop] = useState(false);
  if (hasFailed && whole) {
    return <Text variant="caption" color="muted">{t`No preview on this device yet`}</Text>;
  }
  if (!uri || hasFailed) return null;
  // What is clear in a PNG is paper, in dark mode too. The server's previews are already so.
  const isClear = file.mime === "image/png" && !("endpoint" in file);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="none"
      contentFit={whole && !showsTop ? "contain" : "cover"}
      contentPosition={showsTop ? "top" : "center"}
      onLoad={({ source }) => setShowsTop(isLong(source))}
      onError={onError}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: isClear ? palettes.light.card : colors.well },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    borderRadius: radius.tile,
    overflow: "hidden",
  },
});
