import type { z } from "zod";

/** The part of AsyncStorage that the engines use. */
export interface DeviceStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export async function keysUnder(storage: DeviceStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Undefined when the value is missing, damaged or of another release's shape. */
export async function readStored<Value>(
  storage: DeviceStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const json = await storage.getItem(key);
  try {
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
