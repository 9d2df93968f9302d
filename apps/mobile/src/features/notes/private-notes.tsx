import { useLingui } from "@lingui/react/macro";
import type { PrivateNote } from "@overseas/domain/notes/private-note";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Icon } from "@/ui/icon";
import { QueryView } from "@/ui/query-view";
import { ShowMoreButton } from "@/ui/show-more-button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import { PrivateNoteCard } from "./private-note-card";
import { PrivateNoteSheet } from "./private-note-sheet";
import { usePrivateNotes } from "./use-private-notes";

export function PrivateNotes({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const query = usePrivateNotes(studentId);
  const [writing, setWriting] = useState<{ note?: PrivateNote }>();
  const whoSees = t`The student never sees these. They pass to the next counsellor.`;
  const write = { icon: IconPlus, label: t`Write a note`, onPress: () => setWriting({}) };

  return (
    <Stack>
      <QueryView query={query}>
        {(notes) =>
          notes.length === 0 ? (
            <EmptyState icon={IconLock} tone="violet" title={t`No private notes`} message={whoSees}>
              <Button {...write} />
            </EmptyState>
          ) : (
            <>
              <Stack row wrap>
                <Stack row gap="sm" style={styles.whoSees}>
                  <Icon icon={IconLock} size={16} color="muted" />
                  <Text variant="caption" color="muted">
                    {whoSees}
                  </Text>
                </Stack>
                <Button compact {...write} />
              </Stack>
              {notes.map((note) => (
                <PrivateNoteCard
                  key={note.id}
                  note={note}
                  now={now}
                  onEdit={() => setWriting({ note })}
                />
              ))}
            </>
          )
        }
      </QueryView>
      <ShowMoreButton query={query} label={t`Show older notes`} sizeOf={({ length }) => length} />
      {writing && (
        <PrivateNoteSheet
          studentId={studentId}
          note={writing.note}
          onClose={() => setWriting(undefined)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ whoSees: { flexGrow: 1, flexShrink: 1, flexBasis: 190 } });
