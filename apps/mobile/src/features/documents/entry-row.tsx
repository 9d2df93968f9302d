import { t } from "@lingui/core/macro";
import type { Application } from "@overseas/domain/applications/application";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import type { ReactElement } from "react";
import { FileThumbnail } from "@/features/files/file-thumbnail";
import { looksDamaged } from "@/features/files/shown-file";
import { formatDay } from "@/ui/format-date";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/row";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import type { Entry } from "./checklist";
import { documentFile } from "./document-file";
import { stateTag } from "./document-words";

interface EntryRowProps {
  entry: Entry;
  applications: Application[];
  onPress: () => void;
}

function troubleWith(entry: Entry): string | null | undefined {
  if ("queued" in entry) return entry.queued.failure;
  if (entry.state === "rejected") return entry.document.reject_reason;
  const isDamaged = entry.state === "pending" && looksDamaged(documentFile(entry.document));
  return isDamaged ? t`This file looks damaged` : undefined;
}

/** One line of the checklist, as both the student and their counsellor see it. */
export function EntryRow({ entry, applications, onPress }: EntryRowProps): ReactElement {
  const now = useNow();

  if (!("document" in entry || "queued" in entry)) {
    const condition = entry.requirement?.only_if?.replace(/^./, (first) => first.toLowerCase());
    return (
      <Row
        icon={IconFileText}
        tone={entry.state === "missing" ? "blue" : "neutral"}
        title={entry.label}
        subtitle={
          entry.state === "missing" ? t`Not added yet` : condition && t`Only if ${condition}`
        }
        trailing={<Icon icon={IconPlus} size={18} color="blue" />}
        onPress={onPress}
      />
    );
  }

  const file = "document" in entry ? documentFile(entry.document) : entry.queued.file;
  const trouble = troubleWith(entry);
  const at = "document" in entry ? entry.document.uploaded_at : entry.queued.queued_at;
  const institute = applications.find(({ id }) => id === entry.application_id)?.institute.name;
  return (
    <Row
      leading={file && <FileThumbnail file={file} />}
      title={entry.label}
      subtitle={institute && t`For ${institute}`}
      onPress={onPress}
    >
      <Stack row wrap gap="sm">
        <Tag {...stateTag(entry.state)} />
        <Text variant="caption" color="muted">
          {formatDay(at, now)}
        </Text>
      </Stack>
      {trouble ? (
        <Text variant="caption" color="red">
          {trouble}
        </Text>
      ) : null}
    </Row>
  );
}
