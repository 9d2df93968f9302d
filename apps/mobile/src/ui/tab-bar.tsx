import { useLingui } from "@lingui/react/macro";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./icon";
import type { Tab } from "./role-tabs";
import { Text } from "./text";
import { radius, size, space } from "./tokens";
import { Touchable } from "./touchable";
import { useColors } from "./use-colors";

/** The width of one letter of a label. The face is monospaced, so no label need ever be cut. */
const LETTER_WIDTH = 6;
const RAIL_WIDTH = 76;

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly (Tab & { badge?: string })[];
  /** Down the side of a wide window, instead of along the bottom. */
  rail: boolean;
}

/** The flat bar of Android and the web. */
export function TabBar({
  tabs,
  rail,
  state,
  emitter,
  navigateToTab,
  insets,
}: TabBarProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View
      style={[
        { backgroundColor: colors.card, borderColor: colors.hairline },
        rail
          ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }],
      ]}
    >
      <View role="tablist" style={rail ? styles.railTabs : styles.tabs}>
        {tabs.map(({ name, label, icon, badge, alert }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const current = route === state.routes[state.index];
          const news = alert ?? (badge && t`${badge} new`);
          const color = current ? "blue" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={current}
              aria-label={news ? `${label}, ${news}` : label}
              style={[
                styles.tab,
                !rail && styles.share,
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
              {badge !== undefined && (
                <View style={[styles.badge, { backgroundColor: alert ? colors.red : colors.blue }]}>
                  <Text variant="captionStrong" color="card" allowFontScaling={false}>
                    {badge}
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
  rail: { borderEndWidth: 1 },
  railTabs: { minWidth: RAIL_WIDTH, gap: space.sm, paddingTop: space.lg },
  share: { flex: 1 },
  tab: {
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
