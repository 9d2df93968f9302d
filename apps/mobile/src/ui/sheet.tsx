import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { confirmDiscard } from "./confirm-discard";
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
  // It would otherwise stay up over whichever screen came next.
  const focused = useIsFocused();
  if (!open || !focused) return null;

  async function askThenClose(): Promise<void> {
    if (await confirmDiscard()) onClose();
  }

  return (
    <SheetFrame {...rest} footer={footer} onClose={dirty ? () => void askThenClose() : onClose}>
      {children}
    </SheetFrame>
  );
}
