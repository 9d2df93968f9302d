import { TabStack } from "@/ui/tab-stack";

/** The screen at the bottom of each tab's stack, also when a link opens one above it. */
export const unstable_settings = {
  events: { anchor: "staff/events" },
  more: { anchor: "staff/more" },
  students: { anchor: "staff/students/index" },
};

export default TabStack;
