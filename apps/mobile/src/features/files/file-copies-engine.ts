import { forgetCopies } from "@/device/file-content";
import type { AccountEngine } from "@/session/account-engine";

/** Leaves no viewed or picked file on the device once an account closes, even by its sign-in expiring. */
export const fileCopiesEngine: AccountEngine = { start: () => forgetCopies };
