import { expect, test } from "@playwright/test";
import { runFaults } from "../faults/run-faults.ts";

test("nothing acknowledged is lost or doubled when the API, PostgreSQL and the file store fail", async () => {
  test.setTimeout(400_000);
  const stored = await runFaults(
    {
      pairs: 3,
      apiKills: 2,
      databaseCrashes: 1,
      databaseSilences: 1,
      lockedRows: 1,
      storeFailures: 1,
    },
    () => {},
  );
  expect(Math.min(stored.messages, stored.moves, stored.uploads)).toBeGreaterThan(0);
});
