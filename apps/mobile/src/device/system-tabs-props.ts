import type { SFSymbol } from "expo-symbols";

export interface SystemTabsProps {
  tabs: readonly { name: string; label: string; symbol: SFSymbol; badge?: string }[];
  tint: string;
}
