import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Gives the same id to the same values, so that trying again after a lost reply makes no duplicate. */
export function useClientId(): (values: unknown) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (values) => {
    const key = JSON.stringify(values);
    const id = ids.get(key) ?? randomUUID();
    ids.set(key, id);
    return id;
  };
}
