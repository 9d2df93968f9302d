export const SystemTabs = null;
