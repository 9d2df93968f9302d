import { Tabs } from "expo-router/js-tabs";
import type { SFSymbol } from "expo-symbols";
import type { ReactElement } from "react";
import { SystemTabs } from "@/device/system-tabs";
import type { IconSource } from "./icon";
import { TabBar } from "./tab-bar";
import { useColors } from "./use-colors";

export interface Tab {
  /** The route group that holds the tab's stack, such as `(home)`. */
  name: string;
  label: string;
  icon: IconSource;
  symbol: SFSymbol;
  /** How many things wait there. */
  count?: number;
}

/** The system bar on iOS and a flat one elsewhere, from one table of tabs. */
export function RoleTabs({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const colors = useColors();
  if (SystemTabs) return <SystemTabs tabs={tabs} tint={colors.blue} />;
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
