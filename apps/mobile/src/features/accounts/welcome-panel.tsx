import { useLingui } from "@lingui/react/macro";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Stack } from "@/ui/stack";
import { Text } from "@/ui/text";
import { radius, space } from "@/ui/tokens";
import { useColors } from "@/ui/use-colors";
import { RouteMap } from "./route-map";

/** Says what the app is: above the form on a phone, and `large` beside it at a desk. */
export function WelcomePanel({ large }: { large?: boolean }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={[styles.panel, large && styles.large, { backgroundColor: colors.blueTint }]}>
      <View style={large ? styles.largeMap : styles.map}>
        <RouteMap flagWidth={large ? 48 : 30} />
      </View>
      <Stack gap={large ? "sm" : "xxs"}>
        <Text
          variant={large ? "title" : "heading"}
          style={[styles.words, large && styles.largeName]}
        >
          {t`Overseas`}
        </Text>
        <Text variant={large ? "large" : "caption"} color="muted" style={styles.words}>
          {t`Eight destinations, one counsellor`}
          {"\n"}
          {t`Every step in view`}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: space.sm, padding: space.lg, borderRadius: radius.card },
  large: { flex: 1, justifyContent: "center", gap: space.xl, padding: space.xxl },
  map: { width: "100%", maxWidth: 320 },
  largeMap: { width: "100%", maxWidth: 520 },
  largeName: { fontSize: 44, lineHeight: 54 },
  words: { textAlign: "center" },
});
