import { useLingui } from "@lingui/react/macro";
import type { Draft, Drafts } from "@overseas/client/messages/drafts";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { radius, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { Attachment } from "./attachment";
import type { BubbleContext } from "./bubble";
import { QuoteLine } from "./quote-line";
import { SubjectChip, subjectName } from "./subject-chip";

interface DraftExtrasProps {
  draft: Draft;
  drafts: Drafts;
  context: BubbleContext;
}

/** What goes with the words being written: a quote, a subject and files, each of which can be removed. */
export function DraftExtras({ draft, drafts, context }: DraftExtrasProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { about, reply_to, files } = draft;
  const { studentId } = context;
  return (
    <>
      {reply_to && (
        <Removable
          name={t`the quote`}
          onRemove={() => drafts.change(studentId, { reply_to: null })}
        >
          <QuoteLine quote={reply_to} onPress={context.showOriginal} />
        </Removable>
      )}
      {about && (
        <Removable
          name={subjectName(about)}
          onRemove={() => drafts.change(studentId, { about: null })}
        >
          <SubjectChip about={about} studentId={studentId} />
        </Removable>
      )}
      {files.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.files}
        >
          {files.map((file) => (
            <View
              key={file.id}
              style={[styles.file, { backgroundColor: colors.card, borderColor: colors.hairline }]}
            >
              <Removable name={file.name} onRemove={() => drafts.detach(studentId, file.id)}>
                <Attachment compact file={file} onOpen={context.openFile} />
              </Removable>
            </View>
          ))}
        </ScrollView>
      )}
    </>
  );
}

interface RemovableProps {
  name: string;
  onRemove: () => void;
  children: ReactNode;
}

function Removable({ name, onRemove, children }: RemovableProps): ReactElement {
  const { t } = useLingui();
  return (
    <Stack row spread gap="xxs">
      <View style={styles.shrinks}>{children}</View>
      <IconButton variant="plain" icon={IconX} label={t`Remove ${name}`} onPress={onRemove} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  files: { gap: space.sm, paddingBottom: space.xs },
  file: {
    maxWidth: 248,
    paddingVertical: 6,
    paddingStart: 6,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
