import { t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";
import { openExternal } from "@/device/open-external";
import { confirm } from "./confirm";

/**
 * Android may deny that a link can open when it can, so nothing is asked beforehand.
 * If opening fails, the person is shown what they need, to copy.
 */
async function openOrOffer(url: string, title: string, text: string): Promise<void> {
  try {
    await openExternal(url);
  } catch {
    if (await confirm({ title, message: text, confirmLabel: t`Copy` })) await setStringAsync(text);
  }
}

export function dial(phone: string): Promise<void> {
  return openOrOffer(
    `tel:${phone.replaceAll(/[^\d+]/g, "")}`,
    t`This device cannot place the call`,
    phone,
  );
}

export function openLink(url: string): Promise<void> {
  return openOrOffer(url, t`This device cannot open the link`, url);
}
