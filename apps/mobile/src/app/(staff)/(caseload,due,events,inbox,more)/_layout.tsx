import { TabStack } from "@/ui/tab-stack";

/**
 * The screen at the bottom of each tab's stack, also when a link opens one above it.
 * A link to a screen that several tabs share opens in the first of them by name.
 */
export const unstable_settings = {
  caseload: { anchor: "staff/students/index" },
  due: { anchor: "staff/due" },
  events: { anchor: "staff/events" },
  inbox: { anchor: "staff/inbox/index" },
  more: { anchor: "staff/more" },
};

export default TabStack;
