import { readFileSync } from "node:fs";
import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { commandsOn, scratchFiles } from "./testing/run-command.ts";

const server = await testServer();
const overseas = commandsOn(server.platform);
const file = scratchFiles();
const student = await server.student();

const ukMinimum = async () =>
  (await student.call(listDestinations)).items.find(({ destination }) => destination === "uk").entry
    .thresholds.PG.min_grade_pct;

async function ukGuideWith(threshold) {
  const [guide] = JSON.parse((await overseas("destinations", "export", "--only", "uk")).out);
  Object.assign(guide.entry.thresholds.PG, threshold);
  return file(`\ufeff${JSON.stringify([guide])}`);
}

test("an export imports as unchanged", async () => {
  const path = file("");
  await overseas("destinations", "export", path);
  expect(JSON.parse(readFileSync(path, "utf8"))).toHaveLength(8);
  expect((await overseas("destinations", "import", path)).out).toContain("Changed: none");
});

test("an edited threshold is served and announced, but not after a dry run", async () => {
  const before = await ukMinimum();
  const path = await ukGuideWith({ min_grade_pct: 81 });
  expect((await overseas("destinations", "import", path, "--dry-run")).out).toContain(
    "Changed: uk",
  );
  expect(await ukMinimum()).toBe(before);

  const socket = await student.listen();
  await overseas("destinations", "import", path);
  expect(await ukMinimum()).toBe(81);
  await expect.poll(() => socket.events[0]?.topics).toContain("eligibility");
  socket.close();
});

test("every fault is named by its path", async () => {
  const path = await ukGuideWith({ min_grade_pct: 181, min_ielts: 6.3 });
  const { err, failed } = await overseas("destinations", "import", path);
  expect(failed).toBe(true);
  expect(err.match(/^\S+(?=:)/gm)).toEqual([
    "uk.entry.thresholds.PG.min_grade_pct",
    "uk.entry.thresholds.PG.min_ielts",
  ]);
  expect((await overseas("destinations", "import", file("[{"))).err).toContain("as UTF-8 JSON");
});
