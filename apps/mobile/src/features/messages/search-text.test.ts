import { excerptOf, isHit, matches } from "./search-text";

test("every word must be in the text or the file's name", () => {
  const message = { body: "The Deposit is paid", attachment: { name: "receipt.pdf" } };
  expect(matches(message, "receipt  deposit")).toBe(true);
  expect(matches(message, "deposit visa")).toBe(false);
});

test("an excerpt of a long message starts near the match", () => {
  const body = `${"before ".repeat(40)}Deposit ${"after ".repeat(40)}`;
  expect(excerptOf({ body }, "deposit")).toMatch(/^…(before ){4}Deposit after.*…$/);
  expect(excerptOf({ body: "One two\nthree four five six" }, "six")).toBe(
    "One two three four five six",
  );
});

test("a word is highlighted by the rule that found it", () => {
  const words = ["my", "father’s", "Université,", "ITR"];
  expect(words.filter((word) => isHit(word, "universite father's"))).toEqual([
    "father’s",
    "Université,",
  ]);
  expect(words.filter((word) => isHit(word, "’"))).toEqual([]);
});
