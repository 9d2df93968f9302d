import { findChromium } from "@overseas/api/testing/find-program";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--disable-gpu",
    // Whatever a page or a link asks for, nothing leaves this machine.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  ],
};

/** What every page gets unless its test says otherwise. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: "en-IN",
  timezoneId: "Asia/Kolkata",
  reducedMotion: "reduce",
  // Installing the app shell takes a second of processor time, and few tests need it.
  serviceWorkers: "block",
} satisfies BrowserContextOptions;

export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
} satisfies BrowserContextOptions;

export const DESK = { viewport: { width: 1280, height: 800 } } satisfies BrowserContextOptions;

/** For a page that is to be reloaded or reopened while offline. */
export const INSTALLED = { serviceWorkers: "allow" } satisfies BrowserContextOptions;
