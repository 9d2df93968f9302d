import { walkFrom, walkOn } from "./walk";

const rows = (ids) => ids.split("").map((id) => ({ id }));

test("a walk goes on from where a settled student was, and does not meet them again", () => {
  let walk = walkFrom("b", rows("abcde"));
  const opened = [];
  for (let step; (step = walkOn(walk, rows("acdbe"), true)); walk = step.walk) {
    opened.push(step.next.id);
  }
  expect(opened).toEqual(["c", "d", "e"]);
});

test("a student who rises above the walk is not skipped", () => {
  expect(walkOn(walkFrom("b", rows("abcd")), rows("dabc"), true).next.id).toBe("d");
});

test("a student who is not loaded is looked for on later pages before the walk begins at the top", () => {
  const walk = walkFrom("d", rows("ab"));
  expect(walkOn(walk, rows("ab"), false)).toBeUndefined();
  expect(walkOn(walk, rows("abcde"), false).next.id).toBe("e");
  expect(walkOn(walk, rows("abc"), true).next.id).toBe("a");
});
