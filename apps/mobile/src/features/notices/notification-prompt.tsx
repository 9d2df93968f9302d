import { useLingui } from "@lingui/react/macro";
import AsyncStorage from "@react-native-async-storage/async-storage";
import IconBell from "@tabler/icons-react-native/IconBell";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useProfile } from "@/session/use-profile";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { useNotificationAccess } from "./notification-access";
import { reasonToAllow } from "./reason-to-allow";

const ANSWERED_KEY = "notification-prompt-answered";

/** Gives the reason before the system puts its own question. It is asked once on a device; Profile can ask again. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useLingui();
  const { role } = useProfile();
  const { access, ask } = useNotificationAccess();
  const answered = useQuery({
    queryKey: [ANSWERED_KEY],
    queryFn: () => AsyncStorage.getItem(ANSWERED_KEY),
    meta: { persist: false },
  });
  if (access !== "askable" || answered.data !== null) return null;

  async function putAway(): Promise<void> {
    await AsyncStorage.setItem(ANSWERED_KEY, "yes");
    await answered.refetch();
  }

  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="strong">{t`Turn on notifications?`}</Text>
        <Text variant="caption" color="muted">
          {reasonToAllow(role)}
        </Text>
      </Stack>
      <Stack row wrap gap="sm">
        <Button
          compact
          variant="secondary"
          icon={IconBell}
          label={t`Turn on`}
          onPress={() => ask().then(putAway)}
        />
        <Button compact variant="plain" label={t`Not now`} onPress={putAway} />
      </Stack>
    </Card>
  );
}
