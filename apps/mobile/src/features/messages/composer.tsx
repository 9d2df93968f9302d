import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type Draft, EMPTY_DRAFT } from "@overseas/client/messages/drafts";
import type { PickedFile } from "@overseas/client/outbox-item";
import { isBlank } from "@overseas/domain/contract/fields";
import { lengthOf, MAX_MESSAGE_LENGTH } from "@overseas/domain/messages/message";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconPaperclip from "@tabler/icons-react-native/IconPaperclip";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useDroppedFiles } from "@/device/dropped-files";
import { GrowingInput } from "@/device/growing-input";
import type { GrowingInputProps } from "@/device/growing-input-props";
import { hasMouse } from "@/device/has-mouse";
import { useAnnouncement } from "@/device/use-announcement";
import { acceptFile } from "@/features/files/accept-file";
import { FileSourceSheet } from "@/features/files/file-source-sheet";
import { useAccount } from "@/session/use-account";
import { Banner } from "@/ui/banner";
import { useInputStyle } from "@/ui/field";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { size, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useIsAttended } from "@/ui/use-is-attended";
import { useSinglePress } from "@/ui/use-single-press";
import type { BubbleContext } from "./bubble";
import { DraftExtras } from "./draft-extras";
import { inboxOf } from "./message-engine";

/** The count of characters appears this close to the limit. */
const WARN_WITHIN = 200;

interface ComposerProps {
  context: BubbleContext;
  /** Each rise puts the cursor in the box. */
  focusRequests: number;
  onQueued: () => void;
}

function roomIn({ body }: Draft): number {
  return MAX_MESSAGE_LENGTH - lengthOf(body.trim());
}

function isSendable(draft: Draft): boolean {
  return (draft.files.length > 0 || !isBlank(draft.body)) && roomIn(draft) >= 0;
}

export function Composer({ context, focusRequests, onQueued }: ComposerProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { studentId } = context;
  const inbox = inboxOf(useAccount());
  const { drafts } = inbox;
  const draft = useStore(drafts.store, (all) => all[studentId] ?? EMPTY_DRAFT);
  const [isPicking, setIsPicking] = useState(false);
  const [isDeviceFull, setIsDeviceFull] = useState(false);
  const input = useRef<GrowingInputProps["inputRef"]["current"]>(null);

  const room = roomIn(draft);
  const noSpace = isDeviceFull
    ? t`This device has no room to keep the message. Free some space and try again.`
    : undefined;
  const error =
    room < 0
      ? plural(-room, { one: "# character too long", other: "# characters too long" })
      : noSpace;
  const look = useInputStyle(error);
  useAnnouncement(error);
  useEffect(() => {
    if (focusRequests > 0) input.current?.focus();
  }, [focusRequests]);

  const { press: send } = useSinglePress(async () => {
    const latest = drafts.of(studentId);
    if (!isSendable(latest)) return;
    if (hasMouse() || latest.files.length === 0) input.current?.focus();
    setIsDeviceFull(false);
    await inbox.queueDraft(studentId).then(onQueued, () => setIsDeviceFull(true));
  });

  function attach(file: PickedFile): void {
    setIsDeviceFull(false);
    drafts.attach(studentId, file).catch(() => setIsDeviceFull(true));
  }

  const isDragging = useDroppedFiles(useIsAttended(), async (files) => {
    input.current?.focus();
    for (const file of files) {
      const accepted = await acceptFile({ uri: "", file, name: file.name });
      if (accepted) attach(accepted);
    }
  });

  function type(text: string): void {
    drafts.change(studentId, { body: text });
    if (text !== "") inbox.thread(studentId).typing.say();
  }

  return (
    <Stack gap="xs" style={styles.composer}>
      {isDragging && <Banner tone="blue" icon={IconPaperclip} text={t`Drop to attach`} />}
      <DraftExtras {...{ draft, drafts, context }} />
      {(error !== undefined || room <= WARN_WITHIN) && (
        <Text
          variant="caption"
          color={error ? "red" : "muted"}
          role={error ? "alert" : undefined}
          style={styles.note}
        >
          {error ?? plural(room, { one: "# character left", other: "# characters left" })}
        </Text>
      )}
      <View style={styles.bar}>
        <IconButton
          icon={IconPaperclip}
          label={t`Attach a file`}
          onPress={() => setIsPicking(true)}
        />
        <GrowingInput
          inputRef={input}
          aria-label={t`Message`}
          placeholder={t`Message`}
          placeholderTextColor={colors.muted}
          value={draft.body}
          onChangeText={type}
          onEnter={send}
          style={[look, styles.input]}
        />
        <IconButton
          variant="primary"
          icon={IconArrowUp}
          label={t`Send`}
          disabled={!isSendable(draft)}
          onPress={send}
        />
      </View>
      <FileSourceSheet
        multiple
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        onPicked={attach}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: space.xs, paddingBottom: space.md },
  note: { textAlign: "right" },
  bar: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: 154,
    paddingVertical: 10,
    lineHeight: 22,
    borderRadius: size.target / 2,
  },
});
