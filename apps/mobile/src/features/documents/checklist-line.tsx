import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { FileViewer } from "@/features/files/file-viewer";
import { UploadProgress } from "@/features/files/upload-progress";
import { useAccount } from "@/session/use-account";
import { Button } from "@/ui/button";
import { Stack } from "@/ui/stack";
import { size, space } from "@/ui/tokens";
import { useIsCramped } from "@/ui/use-is-cramped";
import type { Entry } from "./checklist";
import { documentOutbox, type QueuedDocument } from "./document-outbox";
import { EntryRow } from "./entry-row";

interface ChecklistLineProps {
  entry: Entry;
  applications: Application[];
  onOpen: () => void;
  /** The button that answers a rejection. */
  remedy: ReactNode;
}

/** A line of the checklist, with the buttons that put it right. */
export function ChecklistLine({
  entry,
  applications,
  onOpen,
  remedy,
}: ChecklistLineProps): ReactElement {
  const [isViewing, setIsViewing] = useState(false);
  const queued = "queued" in entry ? entry.queued : undefined;
  return (
    <>
      <EntryRow
        entry={entry}
        applications={applications}
        onPress={queued ? () => setIsViewing(true) : onOpen}
      />
      {entry.state === "rejected" && <Actions>{remedy}</Actions>}
      {queued && <QueueActions queued={queued} label={entry.label} />}
      {isViewing && <FileViewer file={queued?.file} onClose={() => setIsViewing(false)} />}
    </>
  );
}

function QueueActions({ queued, label }: { queued: QueuedDocument; label: string }): ReactElement {
  const { t } = useLingui();
  const outbox = documentOutbox.of(useAccount());
  const hasFailed = queued.state === "failed";
  return (
    <Actions>
      {queued.state === "sending" && <UploadProgress share={queued.progress ?? 0} />}
      <Stack row wrap gap="sm">
        {hasFailed && (
          <Button
            compact
            variant="secondary"
            icon={IconRefresh}
            label={t`Retry`}
            aria-label={t`Retry ${label}`}
            onPress={() => outbox.retry(queued.id)}
          />
        )}
        <Button
          compact
          variant={hasFailed ? "destructive" : "secondary"}
          label={hasFailed ? t`Discard` : t`Cancel upload`}
          aria-label={hasFailed ? t`Discard ${label}` : t`Cancel upload of ${label}`}
          onPress={() => outbox.discard(queued.id)}
        />
      </Stack>
    </Actions>
  );
}

function Actions({ children }: { children: ReactNode }): ReactElement {
  const cramped = useIsCramped();
  return (
    <Stack gap="sm" style={[styles.actions, !cramped && styles.pastTile]}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: space.md },
  // In line with the row's words.
  pastTile: { paddingStart: size.tile + space.md },
});
