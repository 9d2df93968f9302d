import { saveQualification } from "@overseas/domain/eligibility/endpoints";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import { eq } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { loadGuide } from "../destinations/service.ts";
import { GRADUATE } from "../eligibility/testing/graduate.ts";
import { institutes } from "../institutes/tables.ts";
import { shortlistItems } from "./tables.ts";

const server = await testServer();
const { db } = server.platform;
const SEARCH = { destination: "uk", target_level: "PG", field: "CS", budget: "20,000" };
const STATED = {
  levels: ["PG"],
  fields: ["Computing"],
  min_grade_pct: 60,
  min_english: { IELTS: 6.5 },
  tuition_per_year: 18_000,
};

async function qualifiedStudent(existing) {
  const student = existing ?? (await server.student());
  await student.call(saveQualification, { body: GRADUATE });
  return student;
}
const search = (student, changes = {}) =>
  student.call(searchShortlist, { body: { ...SEARCH, ...changes } });
const save = (student, { id }, saved = true) =>
  student.call(saveShortlistItem, { params: { id }, body: { saved } });
const names = (items) => items.map(({ institute }) => institute.name);

beforeEach(async () => {
  await db.delete(shortlistItems);
  await db.delete(institutes);
});

test("gives the top 20 by score, each with four reasons, and keeps them", async () => {
  for (let step = 0; step < 24; step++) {
    await server.institute({ ...STATED, name: `I${step}`, tuition_per_year: 20_000 + step * 400 });
  }
  const student = await qualifiedStudent();
  expect(await student.call(getShortlist)).toMatchObject({ items: [], search: null });

  const shortlist = await search(student);
  expect(names(shortlist.items)).toEqual(Array.from({ length: 20 }, (_, step) => `I${step}`));
  expect(shortlist.items[5]).toMatchObject({
    student_id: student.id,
    score: 96,
    saved: false,
    reasons: [
      "Grade meets 60%: you have 72%",
      "IELTS meets 6.5: you have 6.5",
      "GBP 22,000 a year is GBP 2,000 over your budget",
      "Teaches Computing",
    ],
  });
  expect(shortlist.search).toMatchObject({ ...SEARCH, budget: 20_000 });
  expect(await student.call(getShortlist)).toEqual(shortlist);
});

test("an unknown minimum falls back to the destination's", async () => {
  await server.institute({ levels: ["PG"] });
  const { min_grade_pct } = (await loadGuide(db, "uk")).entry.thresholds.PG;
  const { items } = await search(await qualifiedStudent());
  expect(items[0].reasons[0]).toContain(`Grade meets ${min_grade_pct}%`);
  expect(items[0].reasons[2]).toContain("The fee is unknown");
});

test("a saved institute outlives new searches, and an unsaved one does not", async () => {
  await server.institute({ ...STATED, name: "Kept" });
  await server.institute({ ...STATED, name: "Passed over" });
  const student = await qualifiedStudent();
  const [kept] = (await search(student)).items;
  await save(student, kept);

  const elsewhere = await search(student, { destination: "usa" });
  expect(elsewhere.items).toEqual([]);
  expect(elsewhere.saved).toEqual([{ ...kept, saved: true }]);
  expect(await db.$count(shortlistItems)).toBe(1);

  const again = await search(student, { budget: 12_000 });
  expect(again.items[0]).toMatchObject({ id: kept.id, saved: true, score: 80 });
  expect((await save(student, kept, false)).saved).toEqual([]);
});

test("a saved match stays as saved when its institute is found for another level or field", async () => {
  await server.institute({ ...STATED, levels: ["UG", "PG"], fields: ["Data Science", "Nursing"] });
  const student = await qualifiedStudent();
  const [kept] = (await search(student, { field: "Data Science" })).items;
  await save(student, kept);
  for (const target_level of ["UG", "PG"]) {
    const { items, saved } = await search(student, { target_level, field: "Nursing" });
    expect(items).toMatchObject([{ target_level, field: "Nursing", saved: false }]);
    expect(saved).toEqual([{ ...kept, saved: true }]);
  }
});

test("a saved match is found again however its field is capitalised", async () => {
  await server.institute(STATED);
  const student = await qualifiedStudent();
  const [kept] = (await search(student)).items;
  await save(student, kept);
  const { items } = await search(student, { field: "cs" });
  expect(items).toMatchObject([{ id: kept.id, field: "CS", saved: true }]);
});

test("a counsellor sees what the student saved, and searches without replacing their search", async () => {
  await server.institute(STATED);
  const { student, counsellor } = await server.pair();
  const student_id = student.id;
  const [kept] = (await search(await qualifiedStudent(student))).items;
  const socket = await counsellor.listen();
  const theirs = await save(student, kept);
  await expect
    .poll(() => socket.events)
    .toContainEqual({ type: "changed", topics: ["shortlist"], student_id });
  socket.close();

  expect(await search(counsellor, { student_id, budget: 12_000 })).toMatchObject({
    search: { budget: 12_000 },
    items: [{ student_id, score: 80, saved: true }],
    saved: theirs.saved,
  });
  expect(await student.call(getShortlist)).toEqual(theirs);
  expect(await counsellor.call(getShortlist, { query: { student_id } })).toEqual(theirs);
  expect((await counsellor.attempt(searchShortlist, { body: SEARCH })).error.fields).toHaveProperty(
    "student_id",
  );
});

test.each(["20 lakh", "₹20,00,000", "Rs. 20L"])("a budget of %s is rupees", async (budget) => {
  const found = await search(await qualifiedStudent(), { budget });
  expect(found.search).toMatchObject({ budget: 15_723, budget_typed: budget });
});

test("sees every change to the institutes, however it was made", async () => {
  const student = await qualifiedStudent();
  expect((await search(student)).items).toEqual([]);
  const { id } = await server.institute(STATED);
  expect((await search(student)).items[0].score).toBe(100);
  await db.update(institutes).set({ min_grade_pct: 77 }).where(eq(institutes.id, id));
  expect((await search(student)).items[0].score).toBe(80);
  await db.delete(shortlistItems);
  await db.delete(institutes);
  expect((await search(student)).items).toEqual([]);
});

test("searches at once leave the results of one of them", async () => {
  await server.institute({ ...STATED, name: "uk" });
  await server.institute({ ...STATED, name: "usa", destination: "usa", currency: "USD" });
  const student = await qualifiedStudent();
  await Promise.all(
    ["uk", "usa", "uk", "usa"].map((destination) => search(student, { destination })),
  );
  const shortlist = await student.call(getShortlist);
  expect(names(shortlist.items)).toEqual([shortlist.search.destination]);
});

test("asks for qualifications first", async () => {
  const { status, error } = await (
    await server.student()
  ).attempt(searchShortlist, { body: SEARCH });
  expect([status, error.code]).toEqual([409, "no_qualifications"]);
});

test.each([
  ["2000000", "Did you mean ₹20 lakh?"],
  ["$20,000", "Which dollar?"],
  ["a lot", "Enter your yearly budget"],
  [-1, "Enter your yearly budget"],
  [1e300, "Enter at most"],
  [undefined, "Enter your yearly budget"],
])("a budget of %s is refused beside its field", async (budget, advice) => {
  const student = await server.student();
  const { status, error } = await student.attempt(searchShortlist, { body: { ...SEARCH, budget } });
  expect([status, error.fields.budget]).toEqual([400, expect.stringContaining(advice)]);
});
