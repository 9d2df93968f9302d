import { t } from "@lingui/core/macro";
import { toast } from "sonner-native";
import { errorMessage } from "./error-message";

/** Says how a write with no form of its own went. */
export async function toastOutcome(
  write: Promise<unknown>,
  success: string,
  undo?: () => Promise<unknown>,
): Promise<void> {
  try {
    await write;
  } catch (error) {
    toast.error(errorMessage(error));
    return;
  }
  toast.success(success, {
    action: undo && { label: t`Undo`, onClick: () => void toastOutcome(undo(), t`Undone`) },
  });
}
