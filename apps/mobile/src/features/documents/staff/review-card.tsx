import { useLingui } from "@lingui/react/macro";
import type { Document } from "@overseas/domain/documents/document";
import { earlierVersions } from "@overseas/domain/documents/versions";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { toast } from "sonner-native";
import { FilePreview } from "@/features/files/file-preview";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";
import { formatElapsed } from "@/ui/format-date";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { useNow } from "@/ui/use-now";
import { Well } from "@/ui/well";
import type { Entry } from "../checklist";
import { documentFile } from "../document-file";
import { categoryName } from "../document-words";
import type { Checklist } from "../use-checklist";
import { useReview } from "./use-review";

interface ReviewCardProps {
  entry: Entry & { document: Document };
  checklist: Checklist;
  onReject: () => void;
}

/** A pending document, with what was wrong with the version before it. */
export function ReviewCard({ entry, checklist, onReject }: ReviewCardProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const isOffline = !useIsOnline();
  const review = useReview();
  const { document, label, category } = entry;
  const [previous] = earlierVersions(document, checklist.documents);
  const reason = previous?.reject_reason;
  const waited = formatElapsed(document.uploaded_at, now);
  const application = checklist.applications.find(({ id }) => id === document.application_id);

  async function verify(): Promise<void> {
    const isSure = await confirm({
      title: t`Verify ${label}?`,
      message: t`It is then locked, and the student is told.`,
      confirmLabel: t`Verify document`,
    });
    if (!isSure) return;
    await review.mutateAsync({ params: { id: document.id }, body: { status: "verified" } }).then(
      () => toast.success(t`${label} verified`),
      (error: unknown) => toast.error(errorMessage(error)),
    );
  }

  return (
    <Card tone="amber" aria-label={label}>
      <Stack gap="xxs">
        <Heading level={3}>{label}</Heading>
        <Text variant="caption" color="muted">
          {[application?.institute.name ?? categoryName(category), t`waiting ${waited}`].join(
            " · ",
          )}
        </Text>
      </Stack>
      {previous && (
        <Well>
          <Text variant="caption">
            {reason ? t`Replaces one that was rejected: ${reason}` : t`Replaces a verified one.`}
          </Text>
        </Well>
      )}
      <FilePreview file={documentFile(document)} />
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon={IconCheck}
          label={t`Verify`}
          disabled={isOffline}
          busy={review.isPending}
          onPress={() => void verify()}
          style={styles.choice}
        />
        <Button
          compact
          variant="destructive"
          icon={IconX}
          label={t`Reject`}
          disabled={isOffline}
          onPress={onReject}
          style={styles.choice}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
