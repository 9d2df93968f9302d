import {
  checkEligibility,
  saveQualification,
  tryEligibility,
} from "@overseas/domain/eligibility/endpoints";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { GRADUATE } from "./testing/graduate.ts";

const server = await testServer();
let student;
const EVERYWHERE = "australia uk usa canada new_zealand uae europe ireland";
const english = (english_test, english_score, english_lowest_section) => ({
  english_test,
  english_score,
  english_lowest_section,
});

beforeEach(async () => {
  server.setClock("2027-01-07T06:00Z");
  student = await server.student();
});

test.each([
  [{ english_taken_on: "2024-12-01" }, "test_expiry", EVERYWHERE, "lapsed on 1 Dec 2026"],
  [
    { english_taken_on: "2025-08-15" },
    "test_expiry",
    "uk canada uae europe ireland",
    "lapses on 15 Aug 2027, before the September 2027 intake",
  ],
  [english("IELTS", 6.5, 5.5), "low_section", EVERYWHERE, "below the IELTS 6.0 typically asked"],
  [english("TOEFL", 90, 16), "low_section", EVERYWHERE, "by our estimate"],
  [
    { backlogs: 5 },
    "backlogs",
    "uk usa new_zealand uae europe ireland",
    "typically accept up to 4",
  ],
  [{ backlogs: "8" }, "backlogs", EVERYWHERE, "8 backlogs"],
  [english("PTE", 55), "higher_score", "ireland", "typically ask for PTE 63"],
])("%j raises %s, and changes no outcome", async (changes, code, where, words) => {
  const { items } = await student.call(tryEligibility, { body: { ...GRADUATE, ...changes } });
  const cautioned = items.filter(({ cautions }) => cautions.length > 0);
  expect(cautioned.map(({ destination }) => destination).join(" ")).toBe(where);
  for (const { cautions } of cautioned) {
    expect(cautions).toMatchObject([{ code, text: expect.stringContaining(words) }]);
  }
  expect(new Set(items.map(({ outcome }) => outcome))).toEqual(new Set(["eligible"]));
});

test.each([
  {},
  { english_taken_on: "2025-09-02", english_lowest_section: 6, backlogs: 4 },
  english("TOEFL", 90, 17),
  english("PTE", 63, 47),
  { english_test: "none", english_taken_on: "2020-01-01", english_lowest_section: 4 },
])("%j raises none", async (changes) => {
  const { items } = await student.call(tryEligibility, { body: { ...GRADUATE, ...changes } });
  expect(items.flatMap(({ cautions }) => cautions)).toEqual([]);
});

test("saved answers raise the same cautions, beside reasons as codes", async () => {
  const answers = { english_taken_on: "2024-12-01", english_lowest_section: 5.5, backlogs: 9 };
  expect(
    await student.call(saveQualification, { body: { ...GRADUATE, ...answers } }),
  ).toMatchObject(answers);
  const [australia] = (await student.call(checkEligibility)).items;
  expect(australia.cautions.map(({ code }) => code)).toEqual([
    "test_expiry",
    "low_section",
    "backlogs",
  ]);
  expect(australia.reason_codes[0]).toEqual({ code: "grade_meets", grade: 72, minimum: 60 });
});

test.each([
  ["english_taken_on", "2025-02-31"],
  ["english_taken_on", "2099-01-01"],
  ["english_taken_on", 2025],
  ["english_lowest_section", 5.3],
  ["english_lowest_section", 7],
  ["english_lowest_section", "low"],
  ["backlogs", -1],
  ["backlogs", 1.5],
  ["backlogs", 1e12],
])("%s of %j is refused beside its field", async (field, value) => {
  const { status, error } = await student.attempt(saveQualification, {
    body: { ...GRADUATE, [field]: value },
  });
  expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
});
