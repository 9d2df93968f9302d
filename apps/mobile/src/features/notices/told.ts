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

const keyOf = (accountId: string): string => `told.${accountId}`;

/** Records that this device has shown these notices and messages. Answers with those that it had not before. */
export function markTold(accountId: string, ids: readonly string[]): Promise<string[]> {
  return inTurn(async () => {
    const told = (await readStored(AsyncStorage, keyOf(accountId), z.array(z.string()))) ?? [];
    const untold = ids.filter((id) => !told.includes(id));
    if (untold.length === 0) return [];
    const latest = [...new Set([...ids, ...told])].slice(0, MOST_KEPT);
    await AsyncStorage.setItem(keyOf(accountId), JSON.stringify(latest));
    return untold;
  });
}

export function forgetTold(accountId: string): Promise<void> {
  return inTurn(() => AsyncStorage.removeItem(keyOf(accountId)));
}
