import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { getProfile, updateProfile } from "@overseas/domain/accounts/endpoints";
import { listApplications, startApplication } from "@overseas/domain/applications/endpoints";
import { editBatch, enrol, listBatches } from "@overseas/domain/batches/endpoints";
import { getStudent, listAgenda, listStudents } from "@overseas/domain/caseload/endpoints";
import { getChanges } from "@overseas/domain/changes/endpoints";
import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { listDocuments } from "@overseas/domain/documents/endpoints";
import {
  getEligibility,
  saveQualification,
  setFamilyBudget,
} from "@overseas/domain/eligibility/endpoints";
import { listMessages, listThreads, sendMessage } from "@overseas/domain/messages/endpoints";
import { listPrivateNotes } from "@overseas/domain/notes/endpoints";
import { listNotices } from "@overseas/domain/notices/endpoints";
import { getShortlist, searchShortlist } from "@overseas/domain/shortlist/endpoints";
import { bookSlot, cancelBooking, editVisit, listVisits } from "@overseas/domain/visits/endpoints";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { FEATURES } from "../../features.ts";
import { COMING_INTAKE } from "../../testing/coming-intake.ts";
import { upload } from "../../testing/document-steps.ts";
import { daysAhead, sampleBatch, sampleVisit } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";
import { closeStudentAccount } from "../administration/accounts.ts";
import { updateCounsellor } from "../administration/staff.ts";
import { reassignStudents } from "../assignments/assignment.ts";
import { branches } from "../branches/tables.ts";
import { setRates } from "../destinations/rates.ts";
import { loadGuide, replaceGuides } from "../destinations/service.ts";
import { GRADUATE } from "../eligibility/testing/graduate.ts";

const server = await testServer();
const { platform } = server;
const institute = await server.institute();

/** A student with something of every kind, and a colleague's student at the same visit and batch. */
async function season() {
  const { student, counsellor } = await server.pair();
  const { branch_id } = counsellor;
  const colleague = await server.counsellor({ branch_id });
  const classmate = await server.student(colleague, { full_name: "Ravi Nair" });
  const [visit, batch] = [await sampleVisit(counsellor), await sampleBatch(counsellor)];
  for (const [index, attendee] of [student, classmate].entries()) {
    await attendee.call(bookSlot, { params: { id: visit.slots[index].id } });
    await attendee.call(enrol, { params: { id: batch.id } });
  }
  const choice = { institute_id: institute.id, course: "MSc Finance", intake: COMING_INTAKE };
  await counsellor.call(startApplication, {
    body: { ...choice, student_id: student.id, status: "offer_received" },
  });
  await upload(student, { category: "academic", type: "Transcript" });
  await student.call(saveQualification, { body: GRADUATE });
  await student.call(setFamilyBudget, { body: { budget: "GBP 30,000" } });
  await student.call(searchShortlist, {
    body: { destination: "uk", target_level: "PG", budget: "20 lakh" },
  });
  await student.call(sendMessage, {
    params: { id: student.id },
    body: { id: randomUUID(), body: "Any news?" },
  });
  return { cast: server, student, counsellor, colleague, classmate, visit, batch };
}

/** What each side's app keeps, and the topics that it keeps it under. */
function keptAnswers({ student, counsellor }) {
  const [query, params] = [{ student_id: student.id }, { id: student.id }];
  const ofBoth = [
    [["profile"], getProfile],
    [["destinations"], listDestinations],
    [["applications"], listApplications, { query }],
    [["documents"], listDocuments, { query }],
    [["eligibility"], getEligibility, { query }],
    [["shortlist"], getShortlist, { query }],
    [["messages"], listMessages, { params }],
    [["notices"], listNotices],
    [["visits"], listVisits],
    [["batches"], listBatches],
  ];
  const ofStudent = [
    [["sessions"], listVisits, { query: { mine: true } }],
    [["batches"], listBatches, { query: { mine: true } }],
  ];
  const ofCounsellor = [
    [["caseload", "threads"], listStudents],
    [["caseload", "threads"], getStudent, { params }],
    [["caseload"], listAgenda],
    [["threads"], listThreads],
    [["notes"], listPrivateNotes, { params }],
  ];
  return [
    { side: "student", person: student, answers: [...ofBoth, ...ofStudent] },
    { side: "counsellor", person: counsellor, answers: [...ofBoth, ...ofCounsellor] },
  ];
}

async function readAll(scene) {
  const sides = keptAnswers(scene).map(async ({ side, person, answers }) => {
    const { editions } = await person.call(getChanges);
    return Promise.all(
      answers.map(async ([topics, endpoint, request]) => ({
        name: `the ${side}'s ${endpoint.path} under ${topics[0]}`,
        editions: topics.map((topic) => editions[topic]),
        ...(await person.attempt(endpoint, request)),
      })),
    );
  });
  return (await Promise.all(sides)).flat();
}

/** A former student's answers are refused, and the app forgets them by the roster. */
async function leftStaleBy(scene, act) {
  const before = await readAll(scene);
  expect(before.filter(({ status }) => status !== 200)).toEqual([]);
  await act();
  return (await readAll(scene))
    .filter(({ status, body }, at) => status === 200 && !isDeepStrictEqual(body, before[at].body))
    .filter(({ name, editions }) =>
      isDeepStrictEqual(editions, before.find((old) => old.name === name).editions),
    )
    .map(({ name }) => name);
}

const writes = Object.values(
  import.meta.glob("../*/access-cases.ts", { eager: true, import: "accessCases" }),
)
  .flat()
  .filter(({ endpoint, guards }) => endpoint.method !== "get" && guards !== "nothing")
  .map((each) => [`${each.endpoint.method} ${each.endpoint.path}`, each]);

test.each(writes)("%s leaves no kept answer stale", async (_name, write) => {
  const { endpoint, guards, arrange } = write;
  const scene = await season();
  const request = await arrange(scene);
  const isStaffs = endpoint.access === "counsellor" || guards === "branch";
  const owner = isStaffs ? scene.counsellor : scene.student;
  expect(await leftStaleBy(scene, () => owner.call(endpoint, request))).toEqual([]);
});

const rename = (person) => person.call(updateProfile, { body: { full_name: "New Name" } });

test.each(
  Object.entries({
    "a student's new name": ({ student }) => rename(student),
    "a counsellor's new name": ({ counsellor }) => rename(counsellor),
    "the new name of a colleague's student": ({ classmate }) => rename(classmate),
    "a colleague's student closing their account": ({ classmate }) =>
      closeStudentAccount(platform, FEATURES, classmate.id, { eraseRecords: true }),
    "a slot that another gives up": ({ classmate, visit }) =>
      classmate.call(cancelBooking, { params: { id: visit.slots[1].id } }),
    "a slot that another takes": async ({ colleague, visit }) =>
      (await server.student(colleague)).call(bookSlot, { params: { id: visit.slots[2].id } }),
    "a student's new branch": async ({ student }) =>
      student.call(updateProfile, { body: { branch_id: (await server.branch()).id } }),
    "a counsellor's new branch": async ({ counsellor }) =>
      updateCounsellor(platform, counsellor, { branch_id: (await server.branch()).id }),
    "a hand-over": ({ student, colleague }) =>
      reassignStudents(platform, [student.id], colleague.id),
    "new qualifications": ({ student }) =>
      student.call(saveQualification, { body: { ...GRADUATE, target_level: "diploma" } }),
    "a new budget": ({ student }) => student.call(setFamilyBudget, { body: { budget: "9 lakh" } }),
    "a visit's dropped slots": ({ counsellor, visit }) =>
      counsellor.call(editVisit, {
        params: { id: visit.id },
        body: {
          slots: visit.slots.slice(0, 2).map(({ starts_at, minutes }) => ({ starts_at, minutes })),
        },
      }),
    "a batch's new date": ({ counsellor, batch }) =>
      counsellor.call(editBatch, { params: { id: batch.id }, body: { start_date: daysAhead(20) } }),
    "a branch's new name": ({ student }) =>
      platform.db.update(branches).set({ name: "Baner" }).where(eq(branches.id, student.branch_id)),
    "a new rate": () =>
      setRates(platform, [{ currency: "GBP", rupees: 130, quoted_on: daysAhead(0) }]),
    "an edited guide": async () => {
      const guide = structuredClone(await loadGuide(platform.db, "uk"));
      guide.entry.thresholds.PG.min_grade_pct = 90;
      await replaceGuides(platform, [guide]);
    },
  }),
)("%s leaves no kept answer stale", async (_name, act) => {
  const scene = await season();
  expect(await leftStaleBy(scene, () => act(scene))).toEqual([]);
});
