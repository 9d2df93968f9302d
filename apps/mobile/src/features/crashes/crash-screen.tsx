import { t } from "@lingui/core/macro";
import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { reportCrash } from "@/device/crash-reports";
import { dropCachedData } from "@/session/session";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { size, space } from "@/ui/tokens";
import { UiProvider } from "@/ui/ui-provider";

/** Stands in for the whole app when a screen fails to draw, so it can lean on no navigator. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportCrash(error), [error]);

  function startAfresh(): Promise<void> {
    // Stored data that a screen cannot draw would otherwise fail again before it was refetched.
    dropCachedData();
    return retry();
  }

  return (
    <UiProvider>
      <View style={styles.centre}>
        <EmptyState
          icon={IconAlertTriangle}
          tone="red"
          title={t`Something went wrong`}
          message={t`Nothing that you saved or sent is lost.`}
        >
          <Button icon={IconRefresh} label={t`Retry`} onPress={startAfresh} />
        </EmptyState>
      </View>
    </UiProvider>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: size.column,
    padding: space.lg,
  },
});
