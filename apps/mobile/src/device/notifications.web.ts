import type { notifications as onPhones } from "./notifications";

/** expo-notifications cannot show one in a browser, where every push is a toast. */
export const notifications: typeof onPhones = {
  requestAccess: async () => "unavailable",
  show: async () => false,
  onOpen: () => () => {},
  clear: async () => {},
};
