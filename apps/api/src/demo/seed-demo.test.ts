import { logIn } from "@overseas/domain/accounts/endpoints";
import { listApplications } from "@overseas/domain/applications/endpoints";
import { daysUntil } from "@overseas/domain/applications/moment";
import { offerTerms } from "@overseas/domain/applications/offer";
import { STATUSES } from "@overseas/domain/applications/status";
import { AGENDA_GROUPS } from "@overseas/domain/applications/urgency";
import { listBranches } from "@overseas/domain/branches/endpoints";
import { listAgenda, listStudents } from "@overseas/domain/caseload/endpoints";
import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect, test } from "vitest";
import { currentMoment } from "../platform/moment.ts";
import { Caller } from "../testing/caller.ts";
import { testServer } from "../testing/test-server.ts";
import { DEMO_ACCESS } from "./demo-access.ts";
import { seedDemo } from "./seed-demo.ts";

const server = await testServer({}, DEMO_ACCESS);
await seedDemo(server.platform);

async function signIn(email) {
  const { access_token, profile } = await server.anonymous.call(logIn, {
    body: { email, password: "demo-password" },
  });
  return Object.assign(new Caller(server.url, profile.id, access_token), { profile });
}

test("the demo student belongs to the demo counsellor, and the second counsellor works elsewhere", async () => {
  const [student, counsellor, other] = await Promise.all(
    DEMO_ACCESS.accounts.map(({ email }) => signIn(email)),
  );
  expect(student.profile.counsellor_id).toBe(counsellor.id);
  expect(other.profile.branch_id).not.toBe(counsellor.profile.branch_id);
});

test("the caseload has applications at every status", async () => {
  const { counts } = await (await signIn("counsellor@example.com")).call(listStudents);
  expect(STATUSES.filter((status) => counts.by_status[status] === 0)).toEqual([]);
});

test("the demo student is in mid-season, with two offers and a reply due in four days", async () => {
  const { items } = await (await signIn("student@example.com")).call(listApplications);
  expect(items).toHaveLength(6);
  expect(items.filter(({ status }) => status === "offer_received")).toHaveLength(2);
  const northfield = items.find(({ offer }) => offer?.reference === "NF-20417");
  expect(daysUntil(offerTerms(northfield).reply_by, currentMoment(server.platform))).toBe(4);
});

test("her counsellor's Due list has every group", async () => {
  const { items } = await (await signIn("counsellor@example.com")).call(listAgenda);
  expect([...new Set(items.map(({ group }) => group))]).toEqual(AGENDA_GROUPS);
});

test("there are 23 branches that ring nobody, all but one staffed, and institutes everywhere", async () => {
  const student = await signIn("student@example.com");
  const { items } = await student.call(listBranches);
  expect(items.filter(({ phone }) => phone.startsWith("+910"))).toHaveLength(23);
  const { rows } = await server.platform.pool.query({
    text: "select distinct branch_id from profiles where role = 'counsellor'",
  });
  expect(rows).toHaveLength(22);
  for (const destination of DESTINATIONS) {
    expect((await student.call(listInstitutes, { query: { destination } })).items).toHaveLength(15);
  }
});
