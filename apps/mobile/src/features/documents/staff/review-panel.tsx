import { useLingui } from "@lingui/react/macro";
import { reviewDocument } from "@overseas/domain/documents/endpoints";
import IconArrowRight from "@tabler/icons-react-native/IconArrowRight";
import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { toast } from "sonner-native";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";
import { formatElapsed } from "@/ui/format-date";
import { Heading } from "@/ui/heading";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useIsOnline } from "@/ui/use-is-online";
import { useNow } from "@/ui/use-now";
import { Well } from "@/ui/well";
import type { HeldEntry } from "../checklist";
import { backgroundOf, categoryName } from "../document-words";
import type { Checklist } from "../use-checklist";
import { useDocumentChange } from "../use-document-change";

interface ReviewPanelProps {
  entry: HeldEntry;
  checklist: Checklist;
  /** Where it stands in the queue. */
  place?: string;
  onReject: () => void;
  onNext?: () => void;
  /** Above the buttons. */
  children?: ReactNode;
}

/** The verdicts on a pending document, with what was wrong with the version before it. */
export function ReviewPanel({
  entry,
  checklist: { entries, applications },
  place,
  onReject,
  onNext,
  children,
}: ReviewPanelProps): ReactElement {
  const { t } = useLingui();
  const now = useNow();
  const isOffline = !useIsOnline();
  const { document, label, category } = entry;
  const review = useDocumentChange(
    reviewDocument,
    document.student_id,
    ({ id, status }) => id === document.id && status === "verified",
  );
  const background = backgroundOf(entry, entries);
  const waited = formatElapsed(document.uploaded_at, now);
  const application = applications.find(({ id }) => id === document.application_id);
  const facts = [
    place,
    application?.institute.name ?? categoryName(category),
    t`waiting ${waited}`,
  ];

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
    <>
      <Stack gap="xxs">
        <Heading level={3}>{label}</Heading>
        <Text variant="caption" color="muted">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </Stack>
      {background && (
        <Well>
          <Text variant="caption">{background}</Text>
        </Well>
      )}
      {children}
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
        {onNext && (
          <Button
            compact
            variant="secondary"
            icon={IconArrowRight}
            label={t`Next`}
            onPress={onNext}
            style={styles.choice}
          />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1 } });
