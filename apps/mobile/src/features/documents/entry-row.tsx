import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import type { ReactElement } from "react";
import { FileThumbnail } from "@/features/files/file-thumbnail";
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
  onPress?: () => void;
}

/** One line of the checklist, as both the student and their counsellor see it. */
export function EntryRow({ entry, applications, onPress }: EntryRowProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();

  if (!("document" in entry || "queued" in entry)) {
    const condition = entry.requirement?.only_if?.replace(/^./, (first) => first.toLowerCase());
    return (
      <Row
        icon={IconFileText}
        tone={condition ? "neutral" : "blue"}
        title={entry.label}
        subtitle={condition ? t`Only if ${condition}` : t`Not added yet`}
        trailing={onPress ? <Icon icon={IconPlus} size={18} color="blue" /> : null}
        onPress={onPress}
      />
    );
  }

  const file = "document" in entry ? documentFile(entry.document) : entry.queued.file;
  const trouble = "document" in entry ? entry.document.reject_reason : entry.queued.failure;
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
