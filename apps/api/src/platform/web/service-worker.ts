import { createHash } from "node:crypto";

/**
 * The source of a service worker that keeps the app's own files, so that a
 * browser can open it with no connection. It never touches the API: the app
 * stores its data itself, per account.
 *
 * The page comes from the network when that answers in time, so a new release
 * shows at once. Its text names the release's bundles, so it also names the cache.
 */
export function serviceWorkerSource(page: string, files: string[]): string {
  const release = createHash("sha256").update(page).update(files.join()).digest("hex");
  return `
const CACHE = "app-shell-${release.slice(0, 16)}";
const FILES = ${JSON.stringify(files)};
const PAGE_TIMEOUT_MS = 4000;

async function keepFiles() {
  await (await caches.open(CACHE)).addAll(["/", ...FILES]);
  await self.skipWaiting();
}

async function dropOlderReleases() {
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
  await self.clients.claim();
}

async function openPage(request) {
  const timeout = new Promise((resolve) => setTimeout(resolve, PAGE_TIMEOUT_MS));
  const fresh = fetch(request);
  const answer = await Promise.race([fresh, timeout]).catch(() => undefined);
  if (answer && answer.status < 500) return answer;
  return (await caches.match("/", { ignoreVary: true })) ?? fresh;
}

async function openFile(request) {
  return (await caches.match(request, { ignoreVary: true, ignoreSearch: true })) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(keepFiles()));
self.addEventListener("activate", (event) => event.waitUntil(dropOlderReleases()));
self.addEventListener("fetch", (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.location.origin || pathname.startsWith("/api/")) return;
  if (FILES.includes(pathname)) event.respondWith(openFile(event.request));
  else if (event.request.mode === "navigate") event.respondWith(openPage(event.request));
});
`;
}

/** Browsers offer service workers over HTTPS and on loopback only; elsewhere the app runs without. */
export const REGISTRATION_SOURCE = `addEventListener("load", () => navigator.serviceWorker?.register("/sw.js").catch(() => {}));`;
