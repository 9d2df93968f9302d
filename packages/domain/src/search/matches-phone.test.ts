import { expect, test } from "vitest";
import { matchesPhone } from "./matches-phone.ts";

test.each([
  ["\u202A+91 98221 40417\u202C", true],
  ["098221-40417", true],
  ["+91 (0) 98221\u00A040417", true],
  ["0091 98221 40417", true],
  ["९८२२१ ४०४१७", true],
  ["0417", true],
  ["098221", true],
  ["0221", false],
  ["98221 40418", false],
  ["+", false],
])("the number typed as %j is %s", (typed, isFound) => {
  expect(matchesPhone("+919822140417", typed)).toBe(isFound);
});
