import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { confirm, ConfirmHost } from "./confirm";
import { SheetFrame, type SheetFrameProps } from "./sheet-frame";

interface SheetProps extends SheetFrameProps {
  /** Leave it out and mount the sheet only while it is wanted, to start each time afresh. */
  open?: boolean;
  /** Something has been typed, so ask before closing. */
  dirty?: boolean;
}

export function Sheet({
  open = true,
  dirty,
  onClose,
  footer,
  children,
  ...rest
}: SheetProps): ReactElement | null {
  const { t } = useLingui();
  if (!open) return null;

  async function askThenClose(): Promise<void> {
    const discard = await confirm({
      title: t`Discard your changes?`,
      confirmLabel: t`Discard`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
    if (discard) onClose();
  }

  return (
    <SheetFrame {...rest} footer={footer} onClose={dirty ? () => void askThenClose() : onClose}>
      {children}
      <ConfirmHost />
    </SheetFrame>
  );
}
