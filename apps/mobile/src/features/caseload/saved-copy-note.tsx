import { useLingui } from "@lingui/react/macro";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Button } from "@/ui/button";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";

/** Under rows that were filtered from the saved list, which may not hold every page. */
export function SavedCopyNote({ query }: { query: UseInfiniteQueryResult }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label={t`Looking for more`}
        color={colors.muted}
        style={styles.note}
      />
    );
  }
  return (
    <Stack row spread style={styles.note}>
      <Text
        variant="caption"
        color="muted"
      >{t`These are from the saved list. More may match.`}</Text>
      <Button compact variant="secondary" label={t`Retry`} onPress={() => query.refetch()} />
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: space.md } });
