import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { EMPTY_DRAFT } from "@overseas/client/messages/drafts";
import type { PickedFile } from "@overseas/client/outbox-item";
import { isBlank, lengthOf, MAX_MESSAGE_LENGTH } from "@overseas/domain/messages/message";
import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import IconPaperclip from "@tabler/icons-react-native/IconPaperclip";
import IconX from "@tabler/icons-react-native/IconX";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { GrowingInput } from "@/device/growing-input";
import type { GrowingInputProps } from "@/device/growing-input-props";
import { hasMouse } from "@/device/has-mouse";
import { FileSourceSheet } from "@/features/files/file-source-sheet";
import type { ShownFile } from "@/features/files/shown-file";
import { useAccount } from "@/session/use-account";
import { useInputStyle } from "@/ui/field";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { size, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { useSinglePress } from "@/ui/use-single-press";
import { Attachment } from "./attachment";
import { inboxOf, messageOutbox } from "./message-engine";
import { SubjectChip, subjectName } from "./subject-chip";

/** The count of characters appears this close to the limit. */
const WARN_WITHIN = 200;

interface ComposerProps {
  studentId: string;
  onQueued: () => void;
  onOpenFile: (file: ShownFile) => void;
}

export function Composer({ studentId, onQueued, onOpenFile }: ComposerProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const account = useAccount();
  const inbox = inboxOf(account);
  const { drafts } = inbox;
  const { body, about } = useStore(drafts.store, (all) => all[studentId] ?? EMPTY_DRAFT);
  const [file, setFile] = useState<PickedFile>();
  const [isPicking, setIsPicking] = useState(false);
  const [fault, setFault] = useState<string>();
  const input = useRef<GrowingInputProps["inputRef"]["current"]>(null);

  const room = MAX_MESSAGE_LENGTH - lengthOf(body.trim());
  const isSendable = (text: string): boolean =>
    (file !== undefined || !isBlank(text)) && lengthOf(text.trim()) <= MAX_MESSAGE_LENGTH;
  const error =
    room < 0
      ? plural(-room, { one: "# character too long", other: "# characters too long" })
      : fault;
  const look = useInputStyle(error);

  // The composer clears only once the device has stored the message, and keeps what was typed meanwhile.
  const { press: send } = useSinglePress(async () => {
    const draft = drafts.of(studentId);
    if (!isSendable(draft.body)) return;
    if (hasMouse() || !file) input.current?.focus();
    const payload = { body: draft.body.trim(), about: draft.about };
    try {
      await messageOutbox.of(account).add({ id: randomUUID(), lane: studentId, payload, file });
    } catch {
      return setFault(
        t`This device has no room to keep the message. Free some space and try again.`,
      );
    }
    const typed = drafts.of(studentId).body;
    const rest = typed.startsWith(draft.body) ? typed.slice(draft.body.length) : typed;
    drafts.change(studentId, { body: rest, about: null });
    setFile(undefined);
    setFault(undefined);
    onQueued();
  });

  function type(text: string): void {
    drafts.change(studentId, { body: text });
    if (text !== "") inbox.thread(studentId).typing.say();
  }

  return (
    <Stack gap="xs" style={styles.composer}>
      {about && (
        <Stack row spread>
          <View style={styles.shrinks}>
            <SubjectChip about={about} studentId={studentId} />
          </View>
          <Remove
            name={subjectName(about)}
            onPress={() => drafts.change(studentId, { about: null })}
          />
        </Stack>
      )}
      {file && (
        <Stack row spread style={styles.file}>
          <Attachment compact file={file} onOpen={onOpenFile} />
          <Remove name={file.name} onPress={() => setFile(undefined)} />
        </Stack>
      )}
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
          value={body}
          onChangeText={type}
          onEnter={send}
          style={[look, styles.input]}
        />
        <IconButton
          variant="primary"
          icon={IconArrowUp}
          label={t`Send`}
          disabled={!isSendable(body)}
          onPress={send}
        />
      </View>
      <FileSourceSheet visible={isPicking} onClose={() => setIsPicking(false)} onPicked={setFile} />
    </Stack>
  );
}

function Remove({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const { t } = useLingui();
  return <IconButton variant="plain" icon={IconX} label={t`Remove ${name}`} onPress={onPress} />;
}

const styles = StyleSheet.create({
  composer: { paddingTop: space.xs, paddingBottom: space.md },
  shrinks: { flexShrink: 1 },
  file: { paddingBottom: space.xs },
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
