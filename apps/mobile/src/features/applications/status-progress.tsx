import { useLingui } from "@lingui/react/macro";
import type { Application } from "@overseas/domain/applications/application";
import { standingMoves } from "@overseas/domain/applications/history";
import { isFinal, STATUS_PATH } from "@overseas/domain/applications/status";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { type Colors, radius } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { standingName } from "./status-words";

const CURRENT_COLORS: Partial<Record<Application["status"], keyof Colors>> = {
  visa_granted: "green",
  refused: "red",
  withdrawn: "outline",
};

/** Six segments and the status in words. `children` sit at the end of the words' line. */
export function StatusProgress({
  application,
  children,
}: {
  application: Application;
  children?: ReactNode;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const { status, events } = application;
  const total = STATUS_PATH.length;
  const step = Math.min(standingMoves(events).length + 1, total);

  function colorOf(position: number): string {
    if (position === step) return colors[CURRENT_COLORS[status] ?? "blue"];
    return position < step ? colors.green : colors.hairline;
  }

  return (
    <Stack>
      <Stack row gap="xs" aria-hidden>
        {STATUS_PATH.map((each, index) => (
          <View key={each} style={[styles.segment, { backgroundColor: colorOf(index + 1) }]} />
        ))}
      </Stack>
      <Stack row spread wrap gap="sm">
        <Text variant="strong">
          {standingName(application)}
          {!isFinal(status) && <Text color="muted"> · {t`${step} of ${total}`}</Text>}
        </Text>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 6, borderRadius: radius.pill } });
