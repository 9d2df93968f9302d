import { useLingui } from "@lingui/react/macro";
import type { Quote } from "@overseas/domain/messages/message";
import IconDots from "@tabler/icons-react-native/IconDots";
import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { hasMouse } from "@/device/has-mouse";
import type { ShownFile } from "@/features/files/shown-file";
import { Button } from "@/ui/button";
import { formatTime } from "@/ui/format-date";
import { Icon } from "@/ui/icon";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { useColors } from "@/ui/use-colors";
import { Attachment } from "./attachment";
import { DELIVERY_LOOKS } from "./delivery-looks";
import { MessageText } from "./message-text";
import { QuoteLine } from "./quote-line";
import { SubjectChip } from "./subject-chip";
import type { Entry } from "./thread-rows";

/** What every bubble of a thread shares. It keeps its identity, so that bubbles do not redraw. */
export interface BubbleContext {
  studentId: string;
  /** The counsellor who is in the thread now. Any other's messages carry their name. */
  counsellorId: string | null;
  otherName: string;
  showMenu: (id: string) => void;
  showOriginal: (quote: Quote) => unknown;
  openFile: (file: ShownFile) => void;
  retry: (id: string) => unknown;
  discard: (id: string) => unknown;
}

interface BubbleProps {
  entry: Entry;
  startsGroup: boolean;
  endsGroup: boolean;
  /** Amber for the message that was jumped to, and blue for the one whose menu is open. */
  ring: "amber" | "blue" | undefined;
  context: BubbleContext;
}

export const Bubble = memo(function Bubble({
  entry,
  startsGroup,
  endsGroup,
  ring,
  context,
}: BubbleProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { id, body, about, reply_to, file, state, failure } = entry;
  const isOurs = state !== undefined;
  const look = state && DELIVERY_LOOKS[state];
  const formerName = entry.senderId === context.counsellorId ? null : entry.senderName;
  const sender = formerName ?? (isOurs ? t`You` : context.otherName);
  const time = entry.seq === undefined ? undefined : formatTime(entry.at);
  const share = entry.progress === undefined ? "" : ` ${Math.round(entry.progress * 100)}%`;
  const word = look && t(look.word) + share;
  const summary = [time, word].filter(Boolean).join(" ");
  const ownFill = state === "failed" ? colors.redTint : colors.blueTint;
  const showMenu = (): void => context.showMenu(id);
  // With a mouse, a press on the bubble is left for selecting text.
  const onLongPress = hasMouse() ? undefined : showMenu;

  return (
    <View
      testID="message"
      style={[isOurs ? styles.ours : styles.theirs, endsGroup ? styles.last : styles.joined]}
    >
      {/* A larger target for the stamp's button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onLongPress}
        onLongPress={onLongPress}
        style={[
          styles.bubble,
          isOurs
            ? { backgroundColor: ownFill, borderColor: ownFill }
            : { backgroundColor: colors.card, borderColor: colors.hairline },
          !startsGroup && (isOurs ? styles.oursBelow : styles.theirsBelow),
          !endsGroup && (isOurs ? styles.oursAbove : styles.theirsAbove),
          ring && { borderColor: colors[ring], boxShadow: `inset 0 0 0 1px ${colors[ring]}` },
        ]}
      >
        {startsGroup && formerName ? (
          <Text variant="captionStrong" color="violet">
            {formerName}
          </Text>
        ) : null}
        {reply_to && (
          <QuoteLine quote={reply_to} onPress={context.showOriginal} onLongPress={onLongPress} />
        )}
        {about && <SubjectChip about={about} studentId={context.studentId} />}
        {file && (
          <Attachment key={id} file={file} onOpen={context.openFile} onLongPress={onLongPress} />
        )}
        {body ? <MessageText body={body} /> : null}
        <Touchable
          aria-label={t`${sender}, ${summary}. Reply, Details and more`}
          onPress={showMenu}
          style={styles.stamp}
        >
          {time && (
            <Text variant="caption" color="muted">
              {time}
            </Text>
          )}
          {look && <Icon icon={look.icon} size={14} color={look.tone} />}
          {look && (
            <Text variant="caption" color={look.tone}>
              {word}
            </Text>
          )}
          {hasMouse() && <Icon icon={IconDots} size={16} color="muted" />}
        </Touchable>
      </Pressable>
      {failure !== undefined && (
        <Stack gap="xs" role="alert" style={styles.failure}>
          <Text variant="caption" color="red" style={styles.reason}>
            {failure}
          </Text>
          <Stack row wrap gap="sm">
            <Button
              compact
              variant="destructive"
              label={t`Discard`}
              onPress={() => context.discard(id)}
            />
            <Button
              compact
              variant="secondary"
              label={t`Retry`}
              onPress={() => context.retry(id)}
            />
          </Stack>
        </Stack>
      )}
    </View>
  );
});

const JOINED_CORNER = 6;

const styles = StyleSheet.create({
  ours: { alignItems: "flex-end", paddingLeft: "16%" },
  theirs: { alignItems: "flex-start", paddingRight: "16%" },
  last: { paddingBottom: space.sm },
  joined: { paddingBottom: 3 },
  bubble: {
    maxWidth: "100%",
    gap: 6,
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    cursor: "auto",
    outlineWidth: 0,
  },
  oursBelow: { borderTopRightRadius: JOINED_CORNER },
  oursAbove: { borderBottomRightRadius: JOINED_CORNER },
  theirsBelow: { borderTopLeftRadius: JOINED_CORNER },
  theirsAbove: { borderBottomLeftRadius: JOINED_CORNER },
  stamp: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    alignSelf: "flex-end",
    gap: space.xs,
    minHeight: space.xl,
    marginTop: -6,
  },
  failure: { alignItems: "flex-end", paddingVertical: space.xs },
  reason: { textAlign: "right" },
});
