import { NativeTabs } from "expo-router/native-tabs";
import type { ReactElement } from "react";
import type { SystemTabsProps } from "./system-tabs-props";

export function SystemTabs({ tabs, tint }: SystemTabsProps): ReactElement {
  return (
    <NativeTabs backBehavior="history" tintColor={tint} sidebarAdaptable>
      {tabs.map(({ name, label, symbol, badge }) => (
        // Screens pad themselves by the safe area, which includes this bar.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={symbol} />
          {badge ? <NativeTabs.Trigger.Badge>{badge}</NativeTabs.Trigger.Badge> : null}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
