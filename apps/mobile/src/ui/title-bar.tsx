import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Heading } from "./heading";
import { Stack } from "./stack";
import { Text } from "./text";
import { size } from "./tokens";
import { useIsCramped } from "./use-is-cramped";

interface TitleBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function TitleBar({ title, subtitle, leading, action }: TitleBarProps): ReactElement {
  const cramped = useIsCramped();
  const beside = Boolean(leading);
  const caption = subtitle ? (
    <Text variant={beside || cramped ? "caption" : "body"} color="muted">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Stack gap="xxs">
      <Stack row style={styles.header}>
        {leading}
        <Stack fill style={styles.words}>
          <Heading level={1} variant={beside || cramped ? "heading" : "title"}>
            {title}
          </Heading>
          {!cramped && caption}
        </Stack>
        {action}
      </Stack>
      {cramped && caption}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-start" },
  words: { gap: 0, minHeight: size.target, justifyContent: "center" },
});
