import type { SharedWindows } from "@overseas/client/outbox";

export const sharedWindows: SharedWindows = {
  // Locks exist only on HTTPS and localhost. Without one, two tabs may send an item, which is stored once.
  exclusively: (name, task) => navigator.locks?.request(name, task) ?? task(),

  onStored(prefix, listener) {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key?.startsWith(prefix)) listener();
    };
    window.addEventListener("storage", onStorage);
    return () => window.removeEventListener("storage", onStorage);
  },
};
