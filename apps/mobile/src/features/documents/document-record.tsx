import { useLingui } from "@lingui/react/macro";
import { standingOf } from "@overseas/domain/documents/document";
import { type ReactElement, useState } from "react";
import { FilePreview } from "@/features/files/file-preview";
import { FileThumbnail } from "@/features/files/file-thumbnail";
import { FileViewer } from "@/features/files/file-viewer";
import { Card } from "@/ui/card";
import { formatMoment } from "@/ui/format-date";
import { Heading } from "@/ui/heading";
import { Row } from "@/ui/row";
import { RowGroup } from "@/ui/row-group";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useNow } from "@/ui/use-now";
import type { HeldEntry } from "./checklist";
import { documentFile } from "./document-file";
import { stateTag } from "./document-words";
import { RejectionNote } from "./rejection-note";

/** Where a document stands, its file, and the paper's other versions. */
export function DocumentRecord({ entry }: { entry: HeldEntry }): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const [viewedId, setViewedId] = useState<string>();
  const { document, paper, state } = entry;
  const others = paper.versions.filter((version) => version !== document);
  const viewed = others.find(({ id, retracted_at }) => id === viewedId && !retracted_at);
  const since =
    document.retracted_at ?? document.settled_at ?? document.reviewed_at ?? document.uploaded_at;
  const added = formatMoment(document.uploaded_at, now);

  return (
    <>
      <Stack row wrap gap="sm">
        <Tag {...stateTag(state)} />
        <Text variant="caption" color="muted">
          {formatMoment(since, now)}
        </Text>
      </Stack>
      <RejectionNote document={document} />
      {state !== "retracted" && (
        <Card>
          <FilePreview file={documentFile(document)} />
        </Card>
      )}
      {document.added_by_staff && (
        <Text variant="caption" color="muted">{t`Added by a counsellor · ${added}`}</Text>
      )}
      {others.length > 0 && (
        <Stack gap="sm">
          <Heading level={3}>{t`History`}</Heading>
          <RowGroup>
            {others.map((version) => (
              <Row
                key={version.id}
                leading={<FileThumbnail file={documentFile(version)} />}
                title={formatMoment(version.uploaded_at, now)}
                subtitle={
                  version.retracted_at ? undefined : (version.reject_reason ?? version.name)
                }
                onPress={version.retracted_at ? undefined : () => setViewedId(version.id)}
              >
                <Tag {...stateTag(standingOf(version))} />
              </Row>
            ))}
          </RowGroup>
        </Stack>
      )}
      <FileViewer file={viewed && documentFile(viewed)} onClose={() => setViewedId(undefined)} />
    </>
  );
}
