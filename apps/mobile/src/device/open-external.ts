import { openURL } from "expo-linking";

/** Hands a link to the system: the dialer, the maps app or the browser. */
export async function openExternal(url: string): Promise<void> {
  await openURL(url);
}
