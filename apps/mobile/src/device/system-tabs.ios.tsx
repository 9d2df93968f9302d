import { NativeTabs } from "expo-router/native-tabs";
import type { ReactElement } from "react";
import type { SystemTabsProps } from "./system-tabs-props";

export function SystemTabs({ tabs, tint }: SystemTabsProps): ReactElement {
  return (
    <NativeTabs backBehavior="history" tintColor={tint}>
      {tabs.map(({ name, label, symbol, count = 0 }) => (
        // Screens pad themselves by the safe area, which includes this bar.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={symbol} />
          {count > 0 && <NativeTabs.Trigger.Badge>{String(count)}</NativeTabs.Trigger.Badge>}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
