import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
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

/** The mean width of a letter of the large title, for judging whether it fits on one line. */
const LETTER_WIDTH = 17;

export function TitleBar({ title, subtitle, leading, action }: TitleBarProps): ReactElement {
  const { width } = useWindowDimensions();
  const cramped = useIsCramped();
  const beside = Boolean(leading);
  const crowded =
    beside && (Boolean(action) || title.length * LETTER_WIDTH > width - 2 * size.target);
  const caption = subtitle ? (
    <Text variant={beside || cramped ? "caption" : "body"} color="muted">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Stack gap="xxs">
      <Stack row style={styles.header}>
        {leading}
        <Stack fill gap="xxs" style={styles.words}>
          <Heading level={1} variant={crowded || cramped ? "heading" : "title"}>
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
  words: { minHeight: size.target, justifyContent: "center" },
});
