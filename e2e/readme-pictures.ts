// Retakes the README's pictures from the built web app, on a fresh demo.
import { join } from "node:path";
import { chromium, type Page } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./harness/browser-options.ts";
import { startDemoServer } from "./harness/demo-server.ts";
import { Devices } from "./harness/devices.ts";
import { People } from "./harness/people.ts";

const FOLDER = join(import.meta.dirname, "../docs/images");
const SHARP = { deviceScaleFactor: 2 };

async function pictureOf(page: Page, shows: string): Promise<string> {
  await page.getByText(shows).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(1500);
  return `<img src="data:image/png;base64,${(await page.screenshot()).toString("base64")}">`;
}

const server = await startDemoServer();
const browser = await chromium.launch(LAUNCH_OPTIONS);
const devices = new Devices(browser, server.url);

async function frame(file: string, pictures: string[]): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 1680, height: 400 } });
  await page.setContent(
    `<style>
      body { display: flex; gap: 24px; margin: 0; padding: 24px; background: #d9d4cb }
      img { flex: 1; min-width: 0; align-self: start; border-radius: 24px }
    </style>${pictures.join("")}`,
  );
  await page.screenshot({ path: join(FOLDER, file), fullPage: true });
}

try {
  const { student, counsellor } = await new People(server.url).samples();
  const screens = [
    ["/home", "Since you were here", "light"],
    ["/offers", "Lowest", "light"],
    ["/messages", "Yes, in full", "dark"],
    ["/eligibility", "First year", "light"],
  ] as const;
  const pictures: string[] = [];
  for (const [path, shows, colorScheme] of screens) {
    const page = await devices.open(student, path, { ...SHARP, colorScheme });
    pictures.push(await pictureOf(page, shows));
  }
  await frame("student.png", pictures);

  const desk = await devices.open(counsellor, `/staff/students/${student.id}`, {
    viewport: { width: 1440, height: 900 },
    ...SHARP,
  });
  await frame("counsellor.png", [await pictureOf(desk, "Move status")]);
} finally {
  await browser.close();
  await server.stop();
}
