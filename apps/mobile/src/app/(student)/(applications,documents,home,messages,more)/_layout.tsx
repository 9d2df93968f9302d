import { TabStack } from "@/ui/tab-stack";

/** The screen at the bottom of each tab's stack, also when a link opens one above it. */
export const unstable_settings = {
  applications: { anchor: "applications/index" },
  documents: { anchor: "documents" },
  home: { anchor: "home" },
  messages: { anchor: "messages" },
  more: { anchor: "more" },
};

export default TabStack;
