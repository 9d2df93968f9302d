import { randomUUID } from "node:crypto";
import {
  deleteAccount,
  getProfile,
  logIn,
  refreshSignIn,
  signUp,
} from "@overseas/domain/accounts/endpoints";
import {
  addStep,
  editApplication,
  listApplications,
  moveApplication,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import { enrol, listBatches } from "@overseas/domain/batches/endpoints";
import { listStudents } from "@overseas/domain/caseload/endpoints";
import { reviewDocument, uploadDocument } from "@overseas/domain/documents/endpoints";
import { checkEligibility, saveQualification } from "@overseas/domain/eligibility/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { addPrivateNote } from "@overseas/domain/notes/endpoints";
import { searchShortlist } from "@overseas/domain/shortlist/endpoints";
import { bookSlot } from "@overseas/domain/visits/endpoints";
import { eq } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { jobs } from "../../features.ts";
import { startJobs } from "../../platform/jobs.ts";
import { sampleBatch, sampleVisit } from "../../testing/sample-events.ts";
import { storedFiles } from "../../testing/document-steps.ts";
import { testServer } from "../../testing/test-server.ts";
import { applications, statusEvents } from "../applications/tables.ts";
import { profiles } from "../profiles/tables.ts";

const server = await testServer();
const { anonymous, platform } = server;
const institute = await server.institute({ levels: ["PG"], fields: ["Data Science"] });
const purgeAccountsJob = jobs.find(({ name }) => name === "purge-deleted-accounts");
const isStored = async ({ id }) => (await platform.db.$count(profiles, eq(profiles.id, id))) === 1;

/** A student who has used every feature, with `word` in everything that anyone typed. */
async function livedInStudent(counsellor, word, phone) {
  const student = await server.student(counsellor, {
    full_name: word,
    email: `${word}@example.com`,
    phone,
    push_token: word,
  });
  const file = new File([`%PDF-1.7\n${word}`], `${word}.pdf`);
  const application = await student.call(startApplication, {
    body: { institute_id: institute.id, course: word, intake: `Sep 2030 ${word}` },
  });
  const params = { id: application.id };
  await counsellor.call(moveApplication, {
    params,
    body: { from_status: "draft", to_status: "submitted", note: word },
  });
  await counsellor.call(editApplication, { params, body: { course: `${word} 2`, note: word } });
  await counsellor.call(moveApplication, {
    params,
    body: {
      from_status: "submitted",
      to_status: "offer_received",
      offer: { reference: word, conditions: [{ text: word }] },
    },
  });
  await counsellor.call(addStep, {
    params,
    body: { text: word, owner: "student", due_on: null },
  });

  const document = await student.call(uploadDocument, {
    body: { category: "visa", type: word, application_id: application.id },
    file,
  });
  await counsellor.call(reviewDocument, {
    params: { id: document.id },
    body: { status: "rejected", reject_reason: word },
  });
  for (const sender of [student, counsellor]) {
    await sender.call(sendMessage, {
      params: { id: student.id },
      body: { id: randomUUID(), body: word },
      file,
    });
  }
  await student.call(saveQualification, {
    body: {
      education_level: "bachelors",
      grade_pct: 72,
      passing_year: 2020,
      english_test: "none",
      gap_years: 0,
      target_level: "PG",
    },
  });
  await counsellor.call(addPrivateNote, { params: { id: student.id }, body: { text: word } });
  await student.call(checkEligibility);
  await student.call(searchShortlist, {
    body: { destination: "uk", target_level: "PG", field: word, budget: 20_000 },
  });
  await anonymous.attempt(logIn, { body: { email: student.email, password: word } });
  return { student, application };
}

/** Every row of every table, the job queue's included, and every stored file with its key. */
async function everything() {
  const query = async (sql) => (await platform.pool.query({ text: sql })).rows;
  const tables = await query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')",
  );
  const found = [];
  for (const { name } of tables) {
    for (const { row } of await query(`select t::text as row from ${name} t`))
      found.push(`${name} ${row}`);
  }
  for (const [key, bytes] of storedFiles(platform)) found.push(`${key} ${bytes.toString()}`);
  return found;
}

test("deletion signs out everywhere, frees places and leaves the caseload, all at once", async () => {
  const { student, counsellor } = await server.pair();
  const classmate = await server.student(counsellor);
  const slot = { params: { id: (await sampleVisit(counsellor)).slots[0].id } };
  const batch = { params: { id: (await sampleBatch(counsellor, { capacity: 1 })).id } };
  await student.call(bookSlot, slot);
  await student.call(enrol, batch);
  const [socket, staffSocket] = [await student.listen(), await counsellor.listen()];

  await student.call(deleteAccount);

  expect((await student.attempt(getProfile)).status).toBe(401);
  expect(
    (await anonymous.attempt(refreshSignIn, { body: { refresh_token: student.refresh_token } }))
      .status,
  ).toBe(401);
  await expect.poll(socket.closedWith).toBe(4401);
  await expect
    .poll(() => staffSocket.events)
    .toContainEqual({ type: "student_removed", student_id: student.id });
  expect((await counsellor.call(listStudents)).items.map(({ id }) => id)).toEqual([classmate.id]);
  expect(
    (await counsellor.attempt(listApplications, { query: { student_id: student.id } })).status,
  ).toBe(404);
  expect((await classmate.call(listBatches)).items[0].enrolled).toBe(0);
  await classmate.call(bookSlot, slot);
  await classmate.call(enrol, batch);
  const again = await anonymous.call(signUp, {
    body: { email: student.email, password: "correct horse" },
  });
  expect(again.profile.id).not.toBe(student.id);
});

test("a purge that fails halfway is made again, and holds up nobody else's", async () => {
  const students = [await server.student(), await server.student()];
  await purgeAccountsJob.run(platform);
  for (const student of students) await student.call(deleteAccount);
  vi.spyOn(platform.files, "deleteFolder").mockRejectedValueOnce(new Error("The disk is away"));
  const countStored = async () =>
    (await Promise.all(students.map(isStored))).filter(Boolean).length;

  await expect(purgeAccountsJob.run(platform)).rejects.toThrow("The disk is away");
  expect(await countStored()).toBe(1);
  await purgeAccountsJob.run(platform);
  expect(await countStored()).toBe(0);
});

test("the job leaves nothing of the person in any table or file, and keeps an anonymous history", async () => {
  const counsellor = await server.counsellor();
  const { student, application } = await livedInStudent(counsellor, "zanzibarqx", "+919812300001");
  await livedInStudent(counsellor, "bystanderqx", "+919812300002");
  const traces = async (pattern) =>
    (await everything()).filter((line) => new RegExp(pattern, "i").test(line));
  const planted = `zanzibarqx|9812300001|${student.id}`;
  const bystander = await traces("bystanderqx");
  expect((await traces(planted)).length).toBeGreaterThan(20);

  // Deleted while no job runner is up, as before a crash.
  await student.call(deleteAccount);
  onTestFinished(await startJobs(platform, [purgeAccountsJob]));
  await expect.poll(() => isStored(student), { timeout: 30_000 }).toBe(false);

  expect(await traces(planted)).toEqual([]);
  expect((await traces("bystanderqx")).toSorted()).toEqual(bystander.toSorted());
  const [kept] = await platform.db
    .select()
    .from(applications)
    .where(eq(applications.id, application.id));
  expect(kept).toMatchObject({
    student_id: null,
    institute_id: institute.id,
    status: "offer_received",
  });
  expect(
    await platform.db.$count(statusEvents, eq(statusEvents.application_id, application.id)),
  ).toBe(5);

  // With the runner up, a deletion wakes it ahead of its schedule.
  const next = await server.student();
  await next.call(deleteAccount);
  await expect.poll(() => isStored(next), { timeout: 30_000 }).toBe(false);
}, 120_000);

test("the places that a deletion frees are announced to the branch that offers them", async () => {
  const [student, host] = [await server.student(), await server.counsellor()];
  await student.call(bookSlot, { params: { id: (await sampleVisit(host)).slots[0].id } });
  await student.call(enrol, { params: { id: (await sampleBatch(host)).id } });
  const { events } = await host.listen();
  await student.call(deleteAccount);
  await expect.poll(() => events.flatMap(({ topics }) => topics)).toEqual(["visits", "batches"]);
});
