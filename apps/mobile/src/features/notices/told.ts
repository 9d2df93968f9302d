import { readStored } from "@overseas/client/device-storage";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

/** Above a full page of notices and of threads together. */
const MOST_KEPT = 500;

let lastEdit: Promise<unknown> = Promise.resolve();

function inTurn<Result>(edit: () => Promise<Result>): Promise<Result> {
  const edited = Promise.allSettled([lastEdit]).then(edit);
  lastEdit = edited;
  return edited;
}

const storageKey = (accountId: string): string => `told.${accountId}`;

/** Records that this device has shown this news. Answers with the keys that it had not before. */
export function markTold(accountId: string, keys: readonly string[]): Promise<Set<string>> {
  return inTurn(async () => {
    const told = (await readStored(AsyncStorage, storageKey(accountId), z.array(z.string()))) ?? [];
    const untold = new Set(keys.filter((key) => !told.includes(key)));
    if (untold.size === 0) return untold;
    const latest = [...new Set([...keys, ...told])].slice(0, MOST_KEPT);
    await AsyncStorage.setItem(storageKey(accountId), JSON.stringify(latest));
    return untold;
  });
}

export function forgetTold(accountId: string): Promise<void> {
  return inTurn(() => AsyncStorage.removeItem(storageKey(accountId)));
}
