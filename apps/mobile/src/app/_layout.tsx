import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { UiProvider } from "@/ui/ui-provider";

export default function RootLayout(): ReactElement {
  return (
    <UiProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProvider>
  );
}
