import { t } from "@lingui/core/macro";
import type { FileFault } from "@overseas/domain/files/file-rules";
import { toast } from "sonner-native";
import type { PickerAsset } from "@/device/file-content-types";
import { prepareFile } from "./prepare-file";
import type { PreparedFile } from "./shown-file";

export function sayRefused(fault: FileFault | "unreadable"): void {
  const reasons = {
    too_large: t`That file is too large. The limit is 10 MB.`,
    unsupported_type: t`That file is not a PDF, JPEG, PNG or HEIC.`,
    empty_file: t`That file is empty.`,
    unreadable: t`That file could not be opened. Try another, or choose it from Files.`,
  };
  toast.error(reasons[fault]);
}

/** A picked, pasted or dropped file, if the server would take it. It says what is wrong, and never rejects. */
export async function acceptFile(asset: PickerAsset): Promise<PreparedFile | undefined> {
  const outcome = await prepareFile(asset).catch(() => "unreadable" as const);
  if (typeof outcome === "string") {
    sayRefused(outcome);
    return undefined;
  }
  const { name, is_cut_short } = outcome;
  if (is_cut_short)
    toast.warning(t`Part of ${name} seems to be missing. Check it before you send it.`);
  return outcome;
}
