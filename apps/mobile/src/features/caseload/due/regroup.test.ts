import { sampleStep } from "@overseas/domain/applications/testing/sample-step";
import { MOMENT } from "@/features/applications/testing/sample-application";
import { recount, regroup } from "./regroup";

const application = { status: "submitted", offer: null };
const saved = (group, step) => ({ group, step: sampleStep(step), application });

test("a list saved on Sunday shows by Thursday what has since come due", () => {
  const claimed = saved("to_confirm", { state: "claimed" });
  const wednesday = saved("week", { due_on: "2027-01-06" });
  const friday = saved("week", { due_on: "2027-01-08" });
  const items = [claimed, wednesday, friday];
  expect(regroup(items, MOMENT)).toEqual([
    { ...wednesday, group: "overdue" },
    { ...friday, group: "soon" },
    claimed,
  ]);

  const counts = { overdue: 0, soon: 0, to_confirm: 1, week: 60, quiet: 4, later: 200 };
  expect(recount(counts, items, MOMENT)).toEqual({ ...counts, overdue: 1, soon: 1, week: 58 });
});
