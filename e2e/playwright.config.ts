import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./harness/browser-options.ts";

export default defineConfig({
  forbidOnly: process.env.CI === "true",
  // Each worker runs a server and a browser of its own.
  workers: Number(process.env.E2E_WORKERS ?? Math.min(4, Math.max(1, availableParallelism() - 1))),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "browser", testDir: "tests" },
    { name: "operations", testDir: "operations" },
    { name: "package", testDir: "package", timeout: 900_000 },
  ],
});
