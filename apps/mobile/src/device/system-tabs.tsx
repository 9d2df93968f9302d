import type { ComponentType } from "react";
import type { SystemTabsProps } from "./system-tabs-props";

/** Only iOS uses the system's bar. Importing it on Android would add a 1 MB icon font. */
export const SystemTabs: ComponentType<SystemTabsProps> | null = null;
