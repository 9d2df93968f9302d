import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { Banner } from "@/ui/banner";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/confirm";

interface EventActionsProps {
  /** Such as "Cancel visit". */
  cancelLabel: string;
  /** What cancelling does to students. */
  warning: string;
  cancelling: { isPending: boolean; error: Error | null };
  onCancel: () => void;
  onEdit: () => void;
}

export function EventActions({
  cancelLabel,
  warning,
  cancelling,
  onCancel,
  onEdit,
}: EventActionsProps): ReactElement {
  const { t } = useLingui();

  async function askThenCancel(): Promise<void> {
    const agreed = await confirm({
      title: t`Call it off?`,
      message: warning,
      confirmLabel: cancelLabel,
      cancelLabel: t`Keep it`,
      destructive: true,
    });
    if (agreed) onCancel();
  }

  return (
    <>
      {cancelling.error && <Banner tone="red" text={cancelling.error.message} />}
      <Button label={t`Edit`} onPress={onEdit} />
      <Button
        variant="destructive"
        label={cancelLabel}
        busy={cancelling.isPending}
        onPress={askThenCancel}
      />
    </>
  );
}
