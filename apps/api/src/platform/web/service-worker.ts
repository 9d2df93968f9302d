/**
 * The source of a service worker that keeps the app's own files, so that a
 * browser opens it without waiting for the network. It never touches the API:
 * the app stores its data itself, per account.
 *
 * A release is kept whole or not at all. Its page is known by holding `release`, so
 * neither a proxy's page nor that of another release can take its place.
 */
export function serviceWorkerSource(release: string, files: string[]): string {
  return `
const RELEASE = "${release}";
const CACHE = "app-shell-" + RELEASE;
const FILES = ${JSON.stringify(files)};

async function download(path) {
  const answer = await fetch(path);
  const isOurs = path === "/"
    ? (await answer.clone().text()).includes(RELEASE)
    : !answer.headers.get("Content-Type")?.startsWith("text/html");
  if (!answer.ok || !isOurs) throw new Error("Something else answered for " + path);
  return answer;
}

async function keepFiles() {
  const cache = await caches.open(CACHE);
  await Promise.all(["/", ...FILES].map(async (path) => cache.put(path, await download(path))));
  await self.skipWaiting();
}

async function dropOlderReleases() {
  for (const name of await caches.keys()) if (name !== CACHE) await caches.delete(name);
  await self.clients.claim();
}

async function open(path, request) {
  return (await caches.match(path, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(keepFiles()));
self.addEventListener("activate", (event) => event.waitUntil(dropOlderReleases()));
self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || pathname.startsWith("/api/") || request.method !== "GET") return;
  if (FILES.includes(pathname)) event.respondWith(open(pathname, request));
  else if (request.mode === "navigate") event.respondWith(open("/", request));
});
`;
}

/**
 * Browsers offer service workers over HTTPS and on loopback only; elsewhere the app runs without.
 * A new release replaces a page that nobody has touched yet, and otherwise waits for the next visit.
 */
export const REGISTRATION_SOURCE = `{
  const workers = navigator.serviceWorker;
  let mayReload = Boolean(workers?.controller);
  for (const touch of ["pointerdown", "keydown", "input"]) addEventListener(touch, () => (mayReload = false), true);
  workers?.addEventListener("controllerchange", () => mayReload && location.reload());
  addEventListener("load", () => workers?.register("/sw.js").catch(() => {}));
}`;
