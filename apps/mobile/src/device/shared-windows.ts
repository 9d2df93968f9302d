import type { SharedWindows } from "@overseas/client/outbox";

/** A phone has one window, so there is nobody to wait for or hear from. */
export const sharedWindows: SharedWindows = {
  exclusively: (_name, task) => task(),
  onStored: () => () => {},
};
