import { expect, test } from "vitest";
import { downloadName } from "./download-name.ts";

test.each([
  ["attachment; filename=caseload.csv", "caseload.csv"],
  ['attachment; filename="Asha; Patil - Documents.zip"', "Asha; Patil - Documents.zip"],
  [`attachment; filename="???.zip"; filename*=UTF-8''%E0%A4%86%E0%A4%B6%E0%A4%BE.zip`, "आशा.zip"],
  ["", "download"],
])("%j names %j", (disposition, name) => {
  expect(downloadName(disposition)).toBe(name);
});
