import { useLingui } from "@lingui/react/macro";
import type { PictureSize } from "@overseas/domain/files/picture-size";
import IconRotateClockwise from "@tabler/icons-react-native/IconRotateClockwise";
import IconZoomIn from "@tabler/icons-react-native/IconZoomIn";
import IconZoomOut from "@tabler/icons-react-native/IconZoomOut";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { palettes, space } from "@/ui/tokens";
import { isLong } from "./is-long";

const MAX_ZOOM = 4;
/** A browser scrolls a zoomed picture by keyboard once it can take the focus. */
const SCROLL_FOCUS = Platform.OS === "web" ? 0 : undefined;

interface PictureStageProps {
  uri: string;
  name: string;
  onError: () => void;
}

/** A picture that can be enlarged to read its small print, and turned if it was shot sideways. */
export function PictureStage({ uri, name, onError }: PictureStageProps): ReactElement {
  const { t } = useLingui();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState<PictureSize>();
  const [zoom, setZoom] = useState(1);
  const [turns, setTurns] = useState(0);

  const isSideways = turns % 2 === 1;
  const turned = (size: PictureSize): PictureSize =>
    isSideways ? { width: size.height, height: size.width } : size;
  const seen = turned(shape ?? { width: 1, height: 1 });
  const ratio = seen.width / seen.height;
  const width = Math.min(room.width, isLong(seen) ? seen.width : room.height * ratio) * zoom;
  const height = width / ratio;
  const drawn = turned({ width, height });

  return (
    <>
      <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <ScrollView
          maximumZoomScale={MAX_ZOOM}
          tabIndex={SCROLL_FOCUS}
          contentContainerStyle={styles.grow}
        >
          <ScrollView
            horizontal
            tabIndex={SCROLL_FOCUS}
            contentContainerStyle={[styles.grow, styles.centred]}
          >
            <View
              style={[
                styles.centred,
                styles.clipped,
                shape !== undefined && styles.paper,
                { width, height },
              ]}
            >
              <Image
                source={{ uri }}
                accessibilityLabel={name}
                cachePolicy="none"
                contentFit="contain"
                allowDownscaling={false}
                onLoad={({ source }) => setShape(source)}
                onError={onError}
                style={[styles.picture, drawn, { transform: [{ rotate: `${turns * 90}deg` }] }]}
              />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      <Stack row style={styles.tools}>
        <IconButton
          icon={IconZoomOut}
          label={t`Zoom out`}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom - 1)}
        />
        <IconButton
          icon={IconZoomIn}
          label={t`Zoom in`}
          disabled={zoom === MAX_ZOOM}
          onPress={() => setZoom(zoom + 1)}
        />
        <IconButton
          icon={IconRotateClockwise}
          label={t`Turn`}
          onPress={() => setTurns(turns + 1)}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  centred: { alignItems: "center", justifyContent: "center" },
  clipped: { overflow: "hidden" },
  // What is clear in a picture is paper, in dark mode too.
  paper: { backgroundColor: palettes.light.card },
  picture: { position: "absolute" },
  tools: { justifyContent: "center", padding: space.md },
});
