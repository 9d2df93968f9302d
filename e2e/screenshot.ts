// Takes pictures of the built web app on a fresh demo:
//   pnpm screenshot --as counsellor --width 390 --width 1280 --dark /staff/students
import { join } from "node:path";
import { parseArgs } from "node:util";
import { DEMO_ACCESS } from "@overseas/api/demo/demo-access";
import { chromium } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./harness/browser-options.ts";
import { startDemoServer } from "./harness/demo-server.ts";
import { Devices } from "./harness/devices.ts";

const { values, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    /** The part of a demo account's e-mail before the @, or "nobody". */
    as: { type: "string", default: "student" },
    width: { type: "string", multiple: true, default: ["390"] },
    height: { type: "string", default: "844" },
    dark: { type: "boolean", default: false },
    /** Text to click, in order, before each picture. */
    click: { type: "string", multiple: true, default: [] },
    out: { type: "string", default: join(import.meta.dirname, "screenshots") },
  },
});

const server = await startDemoServer();
const browser = await chromium.launch(LAUNCH_OPTIONS);
const devices = new Devices(browser, server.url);
try {
  const account = { email: `${values.as}@example.com`, password: DEMO_ACCESS.password };
  const page = await devices.open(values.as === "nobody" ? null : account, "/api/health");
  for (const path of paths) {
    await page.goto(path, { waitUntil: "networkidle" });
    for (const text of values.click)
      await page.getByText(text).filter({ visible: true }).first().click();
    for (const width of values.width) {
      await page.setViewportSize({ width: Number(width), height: Number(values.height) });
      for (const colorScheme of values.dark ? (["light", "dark"] as const) : (["light"] as const)) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(500);
        const name = [values.as, ...(path.match(/\w+/g) ?? []), width, colorScheme].join("-");
        const file = join(values.out, `${name}.png`);
        await page.screenshot({ path: file });
        console.log(file);
      }
    }
  }
} finally {
  for (const fault of devices.faults) console.error(fault);
  await browser.close();
  await server.stop();
}
