import { logIn } from "@overseas/domain/accounts/endpoints";
import type { SignIn } from "@overseas/domain/accounts/endpoints";
import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { PHONE } from "./browser-options.ts";
import { Cable } from "./cable.ts";

export interface Credentials {
  email: string;
  password: string;
}

const cables = new WeakMap<BrowserContext, Cable>();
const installing = new WeakSet<BrowserContext>();

/** Opens pages on devices of their own: each has its own storage, cookies and connection. */
export class Devices {
  /** Uncaught errors and refusals by the content security policy, from every page. */
  readonly faults: string[] = [];
  readonly #contexts: BrowserContext[] = [];
  readonly #browser: Browser;
  readonly #serverUrl: string;

  constructor(browser: Browser, serverUrl: string) {
    this.#browser = browser;
    this.#serverUrl = serverUrl;
  }

  /** Opens `path` signed in as `who`, or signed out with null. */
  async open(who: Credentials | null, path = "/", options?: BrowserContextOptions): Promise<Page> {
    const cable = await Cable.to(this.#serverUrl);
    const context = await this.#browser.newContext({ ...PHONE, baseURL: cable.url, ...options });
    this.#contexts.push(context);
    cables.set(context, cable);
    if (options?.serviceWorkers === "allow") installing.add(context);
    context.on("close", () => cable.close());
    context.on("weberror", (fault) =>
      this.faults.push(fault.error().stack ?? String(fault.error())),
    );
    context.on("console", (line) => {
      if (line.text().includes("Content Security Policy")) this.faults.push(line.text());
    });

    const page = await context.newPage();
    if (who) await signIn(page, who);
    await page.goto(path);
    return page;
  }

  async close(): Promise<void> {
    await Promise.all(this.#contexts.map((context) => context.close()));
  }
}

/** Leaves the device as the sign-in form would, without the time that the form takes. */
async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  const answer = await page.request.post(`/api${logIn.path}`, {
    data: { email, password, refresh_cookie: true },
    failOnStatusCode: true,
  });
  const { profile } = (await answer.json()) as SignIn;
  await page.goto("/api/health");
  await page.evaluate((profile) => {
    localStorage.setItem(`profile.${profile.id}`, JSON.stringify({ profile, savedAt: Date.now() }));
    localStorage.setItem(`proof.${profile.id}`, JSON.stringify({ account_id: profile.id }));
    sessionStorage.setItem("tab-account", profile.id);
  }, profile);
}

export function cableOf(page: Page): Cable {
  return cables.get(page.context())!;
}

/** Airplane mode: requests fail, the live socket drops, and the browser says that it is offline. */
export async function goOffline(page: Page): Promise<void> {
  const context = page.context();
  if (installing.has(context)) {
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }
  await context.setOffline(true);
  cableOf(page).unplug();
}

export async function goOnline(page: Page): Promise<void> {
  cableOf(page).plugIn();
  await page.context().setOffline(false);
}
