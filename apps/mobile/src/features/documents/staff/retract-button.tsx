import { useLingui } from "@lingui/react/macro";
import { retractDocument } from "@overseas/domain/documents/endpoints";
import IconArrowBackUp from "@tabler/icons-react-native/IconArrowBackUp";
import type { ReactElement } from "react";
import { toast } from "sonner-native";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { errorMessage } from "@/ui/error-message";
import type { HeldEntry } from "../checklist";
import { useDocumentChange } from "../use-document-change";

export function RetractButton({ entry: { document, label } }: { entry: HeldEntry }): ReactElement {
  const { t } = useLingui();
  const retraction = useDocumentChange(
    retractDocument,
    document.student_id,
    ({ id, retracted_at }) => id === document.id && retracted_at !== null,
  );

  async function retract(): Promise<void> {
    const isSure = await confirm({
      title: t`Retract ${label}?`,
      message: t`For a file added by mistake. It is erased for good, and the history records that.`,
      confirmLabel: t`Retract document`,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (!isSure) return;
    await retraction.mutateAsync({ params: { id: document.id } }).then(
      () => toast.success(t`${label} retracted`),
      (error: unknown) => toast.error(errorMessage(error)),
    );
  }

  return (
    <Button
      variant="destructive"
      icon={IconArrowBackUp}
      label={t`Retract`}
      busy={retraction.isPending}
      onPress={() => void retract()}
    />
  );
}
