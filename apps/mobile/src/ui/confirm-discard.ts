import { t } from "@lingui/core/macro";
import { confirm } from "./confirm";

/** Whether what was typed may be thrown away. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t`Discard your changes?`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    destructive: true,
  });
}
