import type { Application } from "@overseas/domain/applications/application";
import { STATUS_PATH } from "@overseas/domain/applications/status";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Stack } from "@/ui/stack";
import { type Colors, radius } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { stageReached } from "./status-words";

const CURRENT_COLORS: Partial<Record<Application["status"], keyof Colors>> = {
  visa_granted: "green",
  refused: "red",
  withdrawn: "outline",
};

interface StatusMeterProps {
  application: Application;
  /** Small enough for a row. */
  compact?: boolean;
}

/** A segment for each status. It only illustrates, so name the status beside it. */
export function StatusMeter({ application, compact }: StatusMeterProps): ReactElement {
  const colors = useColors();
  const reached = stageReached(application);

  function colorOf(stage: number): string {
    if (stage === reached) return colors[CURRENT_COLORS[application.status] ?? "blue"];
    return stage < reached ? colors.green : colors.hairline;
  }

  return (
    <Stack row gap={compact ? "xxs" : "xs"} aria-hidden style={compact && styles.compact}>
      {STATUS_PATH.map((status, index) => (
        <View key={status} style={[styles.segment, { backgroundColor: colorOf(index + 1) }]} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  compact: { width: 64 },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
});
