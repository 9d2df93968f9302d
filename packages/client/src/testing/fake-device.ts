import type { DeviceStorage } from "../device-storage.ts";
import type { FileKeeper, PickedFile } from "../outbox-item.ts";
import type { SharedWindows } from "../outbox.ts";

/** What a device keeps between runs of the app: its storage, its files and the locks of its windows. */
export function fakeDevice({ largestValue = Infinity, capacity = Infinity } = {}) {
  const values = new Map<string, string>();
  const keptFiles = new Map();
  const pickerCache = new Map();
  const locks = new Map();
  const watchers = new Set<{ window: object; prefix: string; listener: () => void }>();
  const bytesOf = (text: string) => new TextEncoder().encode(text).length;
  const usedBytes = () => [...values.values()].reduce((sum, value) => sum + bytesOf(value), 0);

  /** The services of one window. Like a browser's, it is not told of its own writes. */
  function openWindow() {
    const self = {};
    const tellOthers = (key: string) => {
      for (const { window, prefix, listener } of watchers) {
        if (window !== self && key.startsWith(prefix)) queueMicrotask(listener);
      }
    };
    const storage: DeviceStorage = {
      getAllKeys: async () => [...values.keys()],
      async getItem(key) {
        if (bytesOf(values.get(key) ?? "") > largestValue) throw new Error("Row too big");
        return values.get(key) ?? null;
      },
      async setItem(key, value) {
        const growth = bytesOf(value) - bytesOf(values.get(key) ?? "");
        if (capacity < Infinity && usedBytes() + growth > capacity) throw new Error("Disk full");
        values.set(key, value);
        tellOthers(key);
      },
      async removeItem(key) {
        if (values.delete(key)) tellOthers(key);
      },
    };
    const windows: SharedWindows = {
      exclusively(name, task) {
        const turn = (locks.get(name) ?? Promise.resolve()).then(task);
        locks.set(
          name,
          turn.catch(() => {}),
        );
        return turn;
      },
      onStored(prefix, listener) {
        const watcher = { window: self, prefix, listener };
        watchers.add(watcher);
        return () => void watchers.delete(watcher);
      },
    };
    const files: FileKeeper = {
      async keep(accountId, id, { content, ...facts }) {
        keptFiles.set(`${accountId}/${id}`, pickerCache.get("uri" in content && content.uri));
        return { id, ...facts };
      },
      async open(accountId, { id, name }) {
        const bytes = keptFiles.get(`${accountId}/${id}`);
        return bytes && new File([bytes], name);
      },
      remove: async (accountId, id) => void keptFiles.delete(`${accountId}/${id}`),
      async erase(accountId) {
        for (const key of keptFiles.keys()) if (key.startsWith(accountId)) keptFiles.delete(key);
      },
    };
    return { storage, windows, files };
  }

  /** Leaves `bytes` where a picker would. */
  function pick(name: string, mime: string, bytes: string | Uint8Array): PickedFile {
    pickerCache.set(`cache://${name}`, bytes);
    return {
      content: { uri: `cache://${name}`, name, type: mime },
      name,
      mime,
      size_bytes: bytes.length,
    };
  }

  return { values, keptFiles, pickerCache, usedBytes, openWindow, pick };
}
