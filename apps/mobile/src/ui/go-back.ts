import type { Href } from "expo-router";
import { router } from "@/device/routing";

/** Returns to the screen before, or to `fallback` when this one was opened by a link. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
