import { t } from "@lingui/core/macro";
import { toast } from "sonner-native";
import { create } from "zustand";
import type { PickerAsset } from "@/device/file-content-types";
import { takeInterruptedPhoto } from "@/device/pick-file";

/** A photo whose sheet was lost when Android ended the app. Every list of sources offers it until it is used. */
export const useInterruptedPhoto = create<{ photo?: PickerAsset }>(() => ({}));

export async function recoverInterruptedPhoto(): Promise<void> {
  const photo = await takeInterruptedPhoto();
  if (!photo) return;
  useInterruptedPhoto.setState({ photo });
  toast.info(t`The app restarted, and your photo was kept. Add the file again to use it.`, {
    duration: 15_000,
  });
}

export function forgetInterruptedPhoto(): void {
  useInterruptedPhoto.setState({ photo: undefined });
}
