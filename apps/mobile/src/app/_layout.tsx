import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { SessionProvider } from "@/session/session-provider";
import { areaOf, useSession } from "@/session/session-store";
import { useNavigatorPresence } from "@/session/wanted-link";
import { UiProvider } from "@/ui/ui-provider";

export { CrashScreen as ErrorBoundary } from "@/features/crashes/crash-screen";

function RootNavigator(): ReactElement {
  const area = useSession(areaOf);
  useNavigatorPresence();
  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      {/* A route that is out of bounds falls back to this one, which leads on. */}
      <Stack.Screen name="index" />
      <Stack.Protected guard={area === "auth"} redirectTo="index">
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={area === "unfinished"} redirectTo="index">
        <Stack.Screen name="finish-sign-up" />
      </Stack.Protected>
      <Stack.Protected guard={area === "student"} redirectTo="index">
        <Stack.Screen name="(student)" />
      </Stack.Protected>
      <Stack.Protected guard={area === "staff"} redirectTo="index">
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  const isStarting = useSession(({ status }) => status === "starting");
  return (
    <UiProvider>
      <SessionProvider>{!isStarting && <RootNavigator />}</SessionProvider>
    </UiProvider>
  );
}
