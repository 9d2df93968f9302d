import { onFailure } from "@overseas/client/report-failure";
import type { captureException } from "@sentry/react-native";

let capture: Promise<typeof captureException | undefined> | undefined;

/** With no DSN at build time, the bundler drops Sentry altogether. With one, the web loads it apart. */
export function startCrashReports(): void {
  onFailure(reportCrash);
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    capture = import("./start-sentry")
      .then(({ startSentry }) => startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN))
      .catch(() => undefined);
  }
}

/** For errors that were caught. Sentry hears of the others by itself. */
export function reportCrash(error: unknown): void {
  void capture?.then((send) => send?.(error));
}
