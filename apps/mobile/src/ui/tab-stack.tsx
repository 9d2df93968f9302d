import { Stack, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

/** On the web a tab left behind is only covered. This hides it, and keeps its scroll position. */
const LEFT_BEHIND = Platform.OS === "web" && { flex: 1, visibility: "hidden" };

/** The screens of one tab. Each draws its own header. */
export function TabStack(): ReactElement {
  const focused = useIsFocused();
  return (
    <View style={[styles.stack, !focused && LEFT_BEHIND]}>
      <Stack screenOptions={{ headerShown: false }} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
