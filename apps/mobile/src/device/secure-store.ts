import { localFailure } from "@overseas/client/api-error";
import * as SecureStore from "expo-secure-store";

/** Readable while the phone is locked, once it has been unlocked, and left out of backups. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether the server should keep the refresh token in a cookie, out of this store. */
export const usesRefreshCookie: boolean = false;

export const secureStore = {
  /** The phone refuses until its first unlock, which is an outage and not a fault. */
  read: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key, OPTIONS).catch(() => {
      throw localFailure("storage_locked");
    }),
  write: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, OPTIONS),
  erase: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, OPTIONS),
};
