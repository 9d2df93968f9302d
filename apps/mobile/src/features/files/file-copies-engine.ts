import { reportFailure } from "@overseas/client/report-failure";
import { forgetCopies } from "@/device/file-content";
import type { AccountEngine } from "@/session/account-engine";
import { forgetInterruptedPhoto, recoverInterruptedPhoto } from "./interrupted-photo";

/**
 * Picks up a photo that a restart interrupted, and leaves no viewed or picked
 * file on the device once an account closes, even by its sign-in expiring.
 */
export const fileCopiesEngine: AccountEngine = {
  start() {
    recoverInterruptedPhoto().catch(reportFailure);
    return () => {
      forgetInterruptedPhoto();
      forgetCopies();
    };
  },
};
