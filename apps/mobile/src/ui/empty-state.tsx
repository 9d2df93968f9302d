import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./card";
import { Heading } from "./heading";
import type { IconSource } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";
import { space, type Tone } from "./tokens";

interface EmptyStateProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** The button that does it. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <Heading style={styles.words}>{title}</Heading>
      {message ? (
        <Text color="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: space.sm, paddingVertical: space.xl },
  words: { textAlign: "center", maxWidth: 440 },
  actions: { gap: space.sm, marginTop: space.sm, width: 280, maxWidth: "100%" },
});
