import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import {
  checkEligibility,
  getEligibility,
  saveQualification,
  setFamilyBudget,
  tryEligibility,
} from "@overseas/domain/eligibility/endpoints";
import { eq } from "drizzle-orm";
import { afterEach, expect, test } from "vitest";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";
import { uk } from "../destinations/guides/uk.ts";
import { replaceGuides } from "../destinations/service.ts";
import { editedGuides } from "../destinations/tables.ts";
import { eligibilityResults } from "./tables.ts";
import { GRADUATE } from "./testing/graduate.ts";

const server = await testServer();
const { db } = server.platform;

const save = (student, changes = {}) =>
  student.call(saveQualification, { body: { ...GRADUATE, ...changes } });
const storedFor = (student) =>
  db.select().from(eligibilityResults).where(eq(eligibilityResults.student_id, student.id));
const asStored = ({ id, student_id, destination, outcome, reasons, computed_at }) => ({
  id,
  student_id,
  destination,
  outcome,
  reasons,
  computed_at,
});
const inUk = ({ items }) => items.find(({ destination }) => destination === "uk");

function ukAsking(min_grade_pct) {
  const guide = structuredClone(uk);
  guide.entry.thresholds.PG.min_grade_pct = min_grade_pct;
  return guide;
}

afterEach(() => db.delete(editedGuides));

test("the check lists all eight destinations with reasons, and stores them", async () => {
  const student = await server.student();
  expect(await save(student)).toMatchObject({
    ...GRADUATE,
    student_id: student.id,
    aptitude_test: "none",
    aptitude_score: null,
  });
  const { items } = await student.call(checkEligibility);
  expect(items.map(({ destination }) => destination)).toEqual(DESTINATIONS);
  expect(inUk({ items })).toMatchObject({
    outcome: "eligible",
    reasons: [
      "Grade meets 55%: you have 72%",
      "IELTS meets 6.5: you have 6.5",
      "Study gap within 5 years: you have 1 year",
    ],
  });
  expect(await storedFor(student)).toEqual(expect.arrayContaining(items.map(asStored)));
});

test("before the form is saved there are no results, and the check says what to do", async () => {
  const student = await server.student();
  expect(await student.call(getEligibility)).toEqual({
    qualification: null,
    budget: null,
    items: [],
    next: null,
  });
  expect(await student.attempt(checkEligibility)).toMatchObject({
    status: 409,
    error: { message: "Add your qualifications first" },
  });
});

test("saving again replaces the qualifications and results, and tells the counsellor", async () => {
  const { student, counsellor } = await server.pair();
  const first = await save(student);
  const socket = await counsellor.listen();
  const second = await save(student, { english_test: "none" });
  expect(second).toMatchObject({ id: first.id, english_score: null });
  await expect
    .poll(() => socket.events)
    .toContainEqual({
      type: "changed",
      topics: ["eligibility", "shortlist"],
      student_id: student.id,
    });
  socket.close();
  const seen = await counsellor.call(getEligibility, { query: { student_id: student.id } });
  expect(seen.qualification).toEqual(second);
  expect(seen.items.map(({ outcome }) => outcome)).toEqual(DESTINATIONS.map(() => "borderline"));
});

test("saving the same answers again changes nothing", async () => {
  const student = await server.student();
  const first = await save(student);
  server.setClock(new Date(Date.now() + 60_000));
  expect(await save(student)).toEqual(first);
});

test("a read that finds nothing changed keeps the stored results", async () => {
  const student = await server.student();
  await save(student, {
    grade_pct: 54.99,
    english_test: "TOEFL",
    english_score: 4,
    target_level: "UG",
  });
  const first = await student.call(checkEligibility);
  server.setClock(new Date(Date.now() + 60_000));
  expect(await student.call(checkEligibility)).toEqual(first);
});

test("an edited threshold shows in the next read, and so does undoing it", async () => {
  const student = await server.student();
  await save(student);
  await replaceGuides(server.platform, [ukAsking(75)]);
  const raised = inUk(await student.call(getEligibility));
  expect(raised).toMatchObject({
    outcome: "borderline",
    advice: "With 75% you would be eligible. For a diploma you already are.",
  });
  expect(await storedFor(student)).toContainEqual(asStored(raised));
  await replaceGuides(server.platform, [uk]);
  expect(inUk(await student.call(getEligibility)).outcome).toBe("eligible");
});

test("a threshold written by another process needs no event to show", async () => {
  const student = await server.student();
  await save(student);
  await db
    .insert(editedGuides)
    .values({ destination: "uk", guide: ukAsking(90), updated_at: new Date().toISOString() });
  expect(inUk(await student.call(checkEligibility)).outcome).toBe("not_eligible");
});

test("a trial judges other scores and saves nothing", async () => {
  const student = await server.student();
  await save(student);
  const before = await student.call(getEligibility);
  const trial = await student.call(tryEligibility, { body: { ...GRADUATE, english_score: 5.5 } });
  expect(inUk(trial)).toMatchObject({
    outcome: "not_eligible",
    reasons: expect.arrayContaining(["IELTS below 6.5: you have 5.5"]),
  });
  expect(await student.call(getEligibility)).toEqual(before);
});

test("numbers are read as typed, and a refused save names each field and changes nothing", async () => {
  const student = await server.student();
  const saved = await save(student, { grade_pct: "72,5 %", english_score: " 6.5 " });
  expect(saved).toMatchObject({ grade_pct: 72.5, english_score: 6.5 });
  const body = { ...GRADUATE, grade_pct: 101, english_score: 6.3, education_level: "diploma" };
  const { status, error } = await student.attempt(saveQualification, { body });
  expect(status).toBe(400);
  expect(Object.keys(error.fields)).toEqual(["grade_pct", "english_score", "target_level"]);
  expect((await student.call(getEligibility)).qualification).toEqual(saved);
});

test("a family's budget is remembered in rupees, apart from the qualifications, until it is emptied", async () => {
  const { student, counsellor } = await server.pair();
  const seen = async () =>
    (await counsellor.call(getEligibility, { query: { student_id: student.id } })).budget;
  const socket = await counsellor.listen();
  await student.call(setFamilyBudget, { body: { budget: "Rs 40 lakh" } });
  await expect.poll(() => socket.events[0]?.topics).toEqual(["eligibility"]);
  socket.close();
  await save(student);
  for (const budget of ["40", "plenty", -1, 1e300, {}]) {
    const { status, error } = await student.attempt(setFamilyBudget, { body: { budget } });
    expect([status, Object.keys(error.fields)]).toEqual([400, ["budget"]]);
  }
  expect(await seen()).toBe(4_000_000);
  await student.call(setFamilyBudget, { body: { budget: null } });
  expect(await seen()).toBeNull();
});

test.runIf(postgresUrl)(
  "racing saves, reads and edits leave results that match their figures",
  async () => {
    const student = await server.student();
    await save(student);
    const rounds = Array.from({ length: 12 }, async (_, round) => {
      const [, , read] = await Promise.all([
        save(student, { grade_pct: 50 + round }),
        replaceGuides(server.platform, [ukAsking(56 + round)]),
        student.call(getEligibility),
      ]);
      return read;
    });
    for (const { qualification, items } of await Promise.all(rounds)) {
      expect(items.map(({ criteria }) => criteria.grade.value)).toEqual(
        DESTINATIONS.map(() => qualification.grade_pct),
      );
    }
    expect(await storedFor(student)).toHaveLength(8);
  },
);
