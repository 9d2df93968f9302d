import { filterSaved } from "./filter-saved";

const ielts = { id: "a", branch_id: "pune", exam: "IELTS" };
const gre = { id: "b", branch_id: "pune", exam: "GRE" };
const saved = (filter, items, next = null) => ({ filter, pages: [{ items, next }] });
const pune = saved({ branch_id: "pune" }, [ielts, gre]);

test("the newest copy of each is what is filtered", () => {
  const changed = { ...ielts, exam: "GRE" };
  const lists = [pune, saved({ exam: "GRE" }, [changed, gre])];
  expect(filterSaved(lists, { branch_id: "pune", exam: "GRE" })).toEqual([changed, gre]);
  expect(filterSaved(lists, { branch_id: "pune", exam: "IELTS" })).toEqual([]);
});

test("it never says that there are none where it has not looked", () => {
  expect(filterSaved([pune], { branch_id: "kochi" })).toBeUndefined();
  expect(filterSaved([pune], { exam: "SAT" })).toBeUndefined();
  expect(filterSaved([saved({}, [ielts], "more")], { exam: "SAT" })).toBeUndefined();
});
