import type { Config } from "../config.ts";

type Headers = Map<string, string>;

const EVERY_ANSWER = [
  ["X-Content-Type-Options", "nosniff"],
  ["X-Frame-Options", "DENY"],
  ["Referrer-Policy", "no-referrer"],
  // Browsers heed this over HTTPS only, so it does nothing to the demo.
  ["Strict-Transport-Security", "max-age=31536000"],
] as const;

/** Nothing that the API returns is meant to run, or to rest in a browser's cache or a proxy's. */
export const API_HEADERS: Headers = new Map([
  ...EVERY_ANSWER,
  ["Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'"],
  ["Cache-Control", "no-store"],
]);

/** The web app runs its own scripts alone, and talks only to this server and to Sentry. */
export function webHeaders({ EXPO_PUBLIC_SENTRY_DSN: dsn }: Config): Headers {
  const policy = [
    "default-src 'self'",
    // React Native for Web writes its style sheets at run time.
    "style-src 'self' 'unsafe-inline'",
    // Files are fetched with the access token, then shown from memory.
    "img-src 'self' blob: data:",
    "frame-src blob:",
    "object-src blob:",
    `connect-src 'self' blob: data:${dsn ? ` ${new URL(dsn).origin}` : ""}`,
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return new Map([
    ...EVERY_ANSWER,
    ["Content-Security-Policy", policy.join("; ")],
    ["Permissions-Policy", "geolocation=(), microphone=()"],
  ]);
}
