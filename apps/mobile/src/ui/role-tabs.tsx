import { Tabs } from "expo-router/js-tabs";
import type { SFSymbol } from "expo-symbols";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SystemTabs } from "@/device/system-tabs";
import { formatCount } from "./format-count";
import type { IconSource } from "./icon";
import { TabBar } from "./tab-bar";
import { useColors } from "./use-colors";
import { useIsWide } from "./use-is-wide";

export interface Tab {
  /** The route group that holds the tab's stack, such as `(home)`. */
  name: string;
  label: string;
  icon: IconSource;
  symbol: SFSymbol;
  /** How many things wait there. */
  count?: number;
  /** What has gone wrong there, in words for a screen reader. A red "!" takes the count's place. */
  alert?: string;
}

function badgeOf({ count, alert }: Tab): string | undefined {
  if (alert) return "!";
  return count ? formatCount(count) : undefined;
}

/** The system bar on iOS, and elsewhere a flat bar or a wide window's rail, from one table of tabs. */
export function RoleTabs({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const badged = tabs.map((tab) => ({ ...tab, badge: badgeOf(tab) }));
  if (SystemTabs) return <SystemTabs tabs={badged} tint={colors.blue} />;
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: isWide ? "left" : "bottom",
        // Screens leave the home bar to the tab bar, which a rail does not cover.
        sceneStyle: isWide && { paddingBottom: insets.bottom, backgroundColor: colors.page },
      }}
      tabBar={(bar) => <TabBar {...bar} tabs={badged} rail={isWide} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
