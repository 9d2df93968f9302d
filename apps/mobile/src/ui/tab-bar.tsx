import { useLingui } from "@lingui/react/macro";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tab } from "./role-tabs";
import { Icon } from "./icon";
import { Text } from "./text";
import { radius, size, space } from "./tokens";
import { Touchable } from "./touchable";
import { useColors } from "./use-colors";

/** The width of one letter of a label. The face is monospaced, so no label need ever be cut. */
const LETTER_WIDTH = 6;
const MOST_COUNTED = 99;

/** The flat bar of Android and the web. */
export function TabBar({
  tabs,
  state,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.hairline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon, count: waiting = 0 }) => {
          const count = Math.min(waiting, MOST_COUNTED);
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const current = route === state.routes[state.index];
          const color = current ? "blue" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={current}
              aria-label={count > 0 ? t`${label}, ${count} new` : label}
              style={[
                styles.tab,
                { minWidth: Math.max(size.target, (label.length + 1) * LETTER_WIDTH) },
              ]}
              onPress={() => {
                // The open tab's stack hears this, and returns to its first screen.
                emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                if (!current) navigateToTab(route.key);
              }}
            >
              <Icon icon={icon} size={24} color={color} />
              <Text
                variant={current ? "captionStrong" : "caption"}
                color={color}
                allowFontScaling={false}
                style={styles.label}
              >
                {label}
              </Text>
              {count > 0 && (
                <View style={[styles.badge, { backgroundColor: colors.blue }]}>
                  <Text variant="captionStrong" color="card" allowFontScaling={false}>
                    {count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: size.column, alignSelf: "center" },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: space.xxs,
    paddingTop: 10,
    paddingBottom: space.sm,
    borderRadius: radius.tile,
    outlineOffset: -4,
  },
  label: { fontSize: 10 },
  badge: {
    position: "absolute",
    top: space.xs,
    left: "50%",
    marginLeft: space.xxs,
    minWidth: 18,
    paddingHorizontal: space.xs,
    alignItems: "center",
    borderRadius: radius.pill,
  },
});
