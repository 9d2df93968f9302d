import { useLingui } from "@lingui/react/macro";
import { deletePrivateNote } from "@overseas/domain/notes/endpoints";
import type { PrivateNote } from "@overseas/domain/notes/private-note";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { toast } from "sonner-native";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";
import { useProfile } from "@/session/use-profile";
import { Card } from "@/ui/card";
import { confirm } from "@/ui/confirm";
import { formatMoment } from "@/ui/format-date";
import { IconButton } from "@/ui/icon-button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";

interface PrivateNoteCardProps {
  note: PrivateNote;
  now: Date;
  onEdit: () => void;
}

export function PrivateNoteCard({ note, now, onEdit }: PrivateNoteCardProps): ReactElement {
  const { t } = useLingui();
  const isOwn = note.by_id === useProfile().id;
  const written = formatMoment(note.at, now);
  const remove = useEndpointMutation(deletePrivateNote, {
    invalidates: ["notes", "caseload"],
    onError: ({ message }) => toast.error(message),
  });

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: t`Delete this note?`,
      message: t`It cannot be brought back.`,
      confirmLabel: t`Delete note`,
      destructive: true,
    });
    if (isSure) remove.mutate({ params: { id: note.id } });
  }

  return (
    <Card style={styles.card}>
      <Text selectable>{note.text}</Text>
      <Stack row gap="xxs" style={styles.foot}>
        <Text variant="caption" color="muted" style={styles.byline}>
          {[written, isOwn ? t`you` : note.by_name, note.edited_at && t`edited`]
            .filter(Boolean)
            .join(" · ")}
        </Text>
        {isOwn && (
          <IconButton
            variant="plain"
            icon={IconPencil}
            label={t`Edit the note of ${written}`}
            onPress={onEdit}
          />
        )}
        <IconButton
          variant="plain"
          icon={IconTrash}
          label={t`Delete the note of ${written}`}
          onPress={askToDelete}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  foot: { marginEnd: -space.sm },
  byline: { flex: 1 },
});
