import { useLingui } from "@lingui/react/macro";
import type { Document } from "@overseas/domain/documents/document";
import { earlierVersions } from "@overseas/domain/documents/versions";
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
import { documentFile } from "./document-file";
import { stateTag } from "./document-words";
import { RejectionNote } from "./rejection-note";

interface DocumentRecordProps {
  document: Document;
  /** All of the student's, among which are this one's earlier versions. */
  documents: Document[];
}

/** Where a document stands, its file, and the versions before it. */
export function DocumentRecord({ document, documents }: DocumentRecordProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const [viewed, setViewed] = useState<Document>();
  const earlier = earlierVersions(document, documents);
  const { status, uploaded_at, reviewed_at } = document;

  return (
    <>
      <Stack row wrap gap="sm">
        <Tag {...stateTag(status)} />
        <Text variant="caption" color="muted">
          {formatMoment(reviewed_at ?? uploaded_at, now)}
        </Text>
      </Stack>
      <RejectionNote document={document} />
      <Card>
        <FilePreview file={documentFile(document)} />
      </Card>
      {earlier.length > 0 && (
        <Stack gap="sm">
          <Heading level={3}>{t`History`}</Heading>
          <RowGroup>
            {earlier.map((version) => (
              <Row
                key={version.id}
                leading={<FileThumbnail file={documentFile(version)} />}
                title={formatMoment(version.uploaded_at, now)}
                subtitle={version.reject_reason ?? version.name}
                onPress={() => setViewed(version)}
              >
                <Tag {...stateTag(version.status)} />
              </Row>
            ))}
          </RowGroup>
        </Stack>
      )}
      <FileViewer file={viewed && documentFile(viewed)} onClose={() => setViewed(undefined)} />
    </>
  );
}
