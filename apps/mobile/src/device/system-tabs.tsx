import { NativeTabs } from "expo-router/native-tabs";
import type { SFSymbol } from "expo-symbols";
import type { ReactElement } from "react";
import { Platform } from "react-native";

interface SystemTabsProps {
  tabs: readonly { name: string; label: string; symbol: SFSymbol; count?: number }[];
  tint: string;
}

function IosTabs({ tabs, tint }: SystemTabsProps): ReactElement {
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

/** The platform's own tab bar, where the app uses it. */
export const SystemTabs = Platform.OS === "ios" ? IosTabs : null;
