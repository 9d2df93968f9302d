import type { Href } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Heading } from "./heading";
import { Stack } from "./stack";
import { Text } from "./text";
import { size, space } from "./tokens";
import { Touchable } from "./touchable";
import { useIsCramped } from "./use-is-cramped";

interface TitleBarProps {
  title: string;
  subtitle?: string;
  titleHref?: Href;
  leading?: ReactNode;
  action?: ReactNode;
  dense?: boolean;
  /** It never scrolls away, so a long name must not take the screen. */
  fixed?: boolean;
}

export function TitleBar({
  title,
  subtitle,
  titleHref,
  leading,
  action,
  dense,
  fixed,
}: TitleBarProps): ReactElement {
  const cramped = useIsCramped();
  const beside = Boolean(leading) || dense;
  const caption = subtitle ? (
    <Text variant={beside || cramped ? "caption" : "body"} color="muted">
      {subtitle}
    </Text>
  ) : null;
  return (
    <Stack gap="xxs">
      <Stack row style={styles.header}>
        {leading}
        <Stack fill style={[styles.words, dense && !leading && styles.oneLine]}>
          <Heading
            level={1}
            numberOfLines={fixed ? 2 : undefined}
            variant={beside || cramped ? "heading" : "title"}
          >
            {title}
          </Heading>
          {!cramped && caption}
          {titleHref && (
            <Touchable href={titleHref} aria-label={title} style={StyleSheet.absoluteFill} />
          )}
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
  oneLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.md,
    alignItems: "baseline",
    alignContent: "center",
    justifyContent: "flex-start",
  },
});
