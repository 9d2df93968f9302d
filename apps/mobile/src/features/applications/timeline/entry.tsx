import { useLingui } from "@lingui/react/macro";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import IconCircle from "@tabler/icons-react-native/IconCircle";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconCircleDot from "@tabler/icons-react-native/IconCircleDot";
import IconCircleMinus from "@tabler/icons-react-native/IconCircleMinus";
import IconCircleX from "@tabler/icons-react-native/IconCircleX";
import IconPointFilled from "@tabler/icons-react-native/IconPointFilled";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconSource } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { type Colors, radius, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { Well } from "@/ui/well";
import type { Marker, TimelineEntry } from "./timeline-entries";

const MARKERS: Record<Marker, { icon: IconSource; color: keyof Colors }> = {
  done: { icon: IconCircleCheck, color: "green" },
  current: { icon: IconCircleDot, color: "blue" },
  ahead: { icon: IconCircle, color: "muted" },
  refused: { icon: IconCircleX, color: "red" },
  withdrawn: { icon: IconCircleMinus, color: "muted" },
  undone: { icon: IconArrowBackUp, color: "muted" },
  aside: { icon: IconPointFilled, color: "outline" },
};

interface EntryProps {
  entry: TimelineEntry;
  /** Marks an entry that the student has yet to see. */
  newLabel: string;
  isLast: boolean;
}

export function Entry({ entry, newLabel, isLast }: EntryProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { marker, title, byline, lines, note, isNew } = entry;
  const isFaint = marker === "ahead" || marker === "undone";
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <Icon {...MARKERS[marker]} size={22} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.hairline }]} />}
      </View>
      <Stack fill gap="xxs" style={!isLast && styles.spaced}>
        <Stack row wrap gap="sm">
          <Text
            variant={isFaint ? "body" : "strong"}
            color={isFaint ? "muted" : "ink"}
            accessibilityLabel={marker === "ahead" ? t`Still ahead: ${title}` : undefined}
            style={marker === "undone" && styles.undone}
          >
            {title}
          </Text>
          {marker === "undone" && <Tag label={t`Taken back`} />}
          {isNew && <Tag tone="blue" label={newLabel} />}
        </Stack>
        {byline ? (
          <Text variant="caption" color="muted">
            {byline}
          </Text>
        ) : null}
        {lines?.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
        {note ? (
          <View style={styles.note}>
            <Well>
              <Text selectable>{note}</Text>
            </Well>
          </View>
        ) : null}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: space.xxs, borderRadius: radius.pill },
  spaced: { paddingBottom: space.lg },
  undone: { textDecorationLine: "line-through" },
  note: { marginTop: space.xs },
});
