import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";
import { COMING_INTAKE } from "@overseas/api/testing/coming-intake";
import { type OverseasProcess, startOverseas } from "@overseas/api/testing/overseas-process";
import { moveApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect, test } from "@playwright/test";
import { Devices } from "../harness/devices.ts";
import { People } from "../harness/people.ts";

const REPOSITORY = join(import.meta.dirname, "../..");

let folder: string;
let server: OverseasProcess;
/** The browser suite has the app without crash reports, so this one has it with them. */
let crashSettings: Record<string, string>;
const reports: string[] = [];
const collector = createServer((request, response) => {
  void text(request).then((report) => {
    reports.push(report);
    response.setHeader("Access-Control-Allow-Origin", "*").end();
  });
});

function npm(cwd: string, ...args: string[]) {
  // As from a plain shell, without what the package manager that runs this test has set.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => name !== "npm_config_user_agent" && name !== "NODE_PATH",
    ),
  );
  return promisify(execFile)("npm", args, { cwd, env: { ...env, ...crashSettings } });
}

test.beforeAll(async () => {
  test.setTimeout(900_000);
  await once(collector.listen(0, "127.0.0.1"), "listening");
  const { port } = collector.address() as AddressInfo;
  crashSettings = { EXPO_PUBLIC_SENTRY_DSN: `http://key@127.0.0.1:${port}/1` };
  folder = await mkdtemp(join(tmpdir(), "overseas-package-"));
  await npm(REPOSITORY, "pack", "--pack-destination", folder);
  const [tarball] = await readdir(folder);
  await npm(folder, "install", "--prefix", folder, "--no-audit", `./${tarball}`);
  server = await startOverseas("demo", crashSettings, [join(folder, "node_modules/.bin/overseas")]);
});

test.afterAll(async () => {
  collector.close();
  await server?.stop();
  await rm(folder, { recursive: true });
});

test("installed from the tarball, the demo shows a student their counsellor's move", async ({
  browser,
}) => {
  const { student, counsellor } = await new People(server.url).pair();
  const [institute] = (await student.call(listInstitutes, { query: {} })).items;
  const { id } = await student.call(startApplication, {
    body: { institute_id: institute!.id, course: "MSc Robotics", intake: COMING_INTAKE },
  });

  const devices = new Devices(browser, server.url);
  const page = await devices.open(student, `/applications/${id}`);
  await expect(page.getByText("MSc Robotics").filter({ visible: true }).first()).toBeVisible();
  await counsellor.call(moveApplication, {
    params: { id },
    body: { from_status: "draft", to_status: "submitted", note: "Sent with your transcripts" },
  });
  await expect(
    page.getByText("Sent with your transcripts").filter({ visible: true }).first(),
  ).toBeVisible();

  const failedFonts = await page.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter(({ status }) => status === "error")
      .map(({ family }) => family),
  );
  expect([...failedFonts, ...devices.faults]).toEqual([]);
  await devices.close();
});

test("with crash reports on, a visitor signs in, and a crash is reported without its words", async ({
  browser,
}) => {
  const devices = new Devices(browser, server.url);
  const page = await devices.open(null);
  await page.getByText("Asha, a student").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
  expect(devices.faults).toEqual([]);

  // Sentry's script loads beside the app's, and hears nothing until it has.
  await expect(async () => {
    await page.evaluate(() =>
      setTimeout(() => {
        throw new RangeError("Asha's passport");
      }),
    );
    expect(reports.join()).toContain('"type":"RangeError"');
  }).toPass({ timeout: 20_000 });
  expect(reports.join()).not.toContain("Asha");
  await devices.close();
});
