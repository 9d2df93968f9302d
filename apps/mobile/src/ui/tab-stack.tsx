import { Stack } from "expo-router";
import type { ReactElement } from "react";

/** The screens of one tab. Each draws its own header. */
export function TabStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
