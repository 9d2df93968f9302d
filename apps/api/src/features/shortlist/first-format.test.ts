import { afterAll, expect, test } from "vitest";
import { openUpgraded } from "../../testing/open-upgraded.ts";
import { currentEligibility } from "../eligibility/service.ts";
import { readShortlist, runSearch } from "./service.ts";
// What the first release stored for one student who checked, searched and saved.
import rows from "./testing/first-rows.json" with { type: "json" };

const platform = await openUpgraded(rows);
afterAll(() => platform.close());
const [student] = rows.profiles;

test("stored qualifications and results open unchanged, and gain cautions", async () => {
  const { qualification, items } = await currentEligibility(platform, student, student.id);
  expect(qualification).toMatchObject({ grade_pct: 62, english_score: 55, backlogs: null });
  expect(items).toMatchObject(
    rows.eligibility_results.map(({ computed_at: _, ...result }) => result),
  );
  expect(items.at(-1).cautions).toMatchObject([{ code: "higher_score" }]);
});

test("a stored match is still saved, and outlives a new search", async () => {
  const [{ id, score, reasons }] = rows.shortlist_items;
  const saved = [{ id, score, reasons, target_level: "PG", field: "Data Science" }];
  expect(await readShortlist(platform.db, student, student.id)).toMatchObject({
    search: { budget: 20_000 },
    saved,
  });
  const search = { destination: "uk", target_level: "UG", field: "Nursing", budget: "20 lakh" };
  expect(await runSearch(platform, student, student.id, search)).toMatchObject({ saved });
});
