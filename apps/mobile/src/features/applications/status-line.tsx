import type { Application } from "@overseas/domain/applications/application";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Stack } from "@/ui/stack";
import { Tag } from "@/ui/tag";
import { Text } from "@/ui/text";
import { useIsCramped } from "@/ui/use-is-cramped";
import { StatusMeter } from "./status-meter";
import { standingName } from "./status-words";

/** A status as a row shows it. */
export function StatusLine({ application }: { application: Application }): ReactElement {
  const cramped = useIsCramped();
  const name = standingName(application);
  if (application.status === "refused") return <Tag icon={IconX} tone="red" label={name} />;
  if (application.status === "withdrawn") return <Tag icon={IconMinus} label={name} />;
  return (
    <Stack row gap="sm" style={styles.line}>
      {!cramped && <StatusMeter compact application={application} />}
      <Text variant="caption">{name}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1 } });
