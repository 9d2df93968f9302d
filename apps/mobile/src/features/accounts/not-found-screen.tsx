import { useLingui } from "@lingui/react/macro";
import IconMapOff from "@tabler/icons-react-native/IconMapOff";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useLingui();
  return (
    <Screen title={t`Page not found`}>
      <EmptyState
        icon={IconMapOff}
        title={t`This link leads nowhere`}
        message={t`It may be out of date, or cut short.`}
      >
        <Button label={t`Go to the start`} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
