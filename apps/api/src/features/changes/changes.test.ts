import { getChanges } from "@overseas/domain/changes/endpoints";
import { bookSlot } from "@overseas/domain/visits/endpoints";
import { expect, test } from "vitest";
import { sampleVisit } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";
import { reassignStudents } from "../assignments/assignment.ts";

const server = await testServer();
await server.institute();

/** For each of the people, the names of the editions that `act` changed. */
async function changedBy(act, ...people) {
  const read = () =>
    Promise.all(people.map(async (person) => (await person.call(getChanges)).editions));
  const before = await read();
  await act();
  return (await read()).map((after, index) =>
    Object.keys(after).filter((name) => after[name] !== before[index][name]),
  );
}

test("another student's booking changes the list of visits and nothing else", async () => {
  const { student, counsellor } = await server.pair();
  const classmate = await server.student(counsellor);
  const params = { id: (await sampleVisit(counsellor)).slots[0].id };
  const [own, theirs] = await changedBy(
    () => student.call(bookSlot, { params }),
    student,
    classmate,
  );
  expect(own).toContain("sessions");
  expect(theirs).toEqual(["visits"]);
});

test("a new day outdates what goes by the date, but not the guides", async () => {
  const counsellor = await server.counsellor();
  server.setClock(new Date(new Date().setUTCHours(-6, 29)));
  const midnightInIndia = () => server.setClock(new Date(new Date().setUTCHours(-6, 31)));
  const [changed] = await changedBy(midnightInIndia, counsellor);
  expect(changed).toContain("caseload");
  expect(changed).not.toContain("destinations");
});

test("the students are listed only when they are not those that the caller knows", async () => {
  const { student, counsellor } = await server.pair();
  const { editions, student_ids } = await counsellor.call(getChanges);
  const askAgain = async () =>
    (await counsellor.call(getChanges, { query: { roster: editions.roster } })).student_ids;
  expect([student_ids, await askAgain()]).toEqual([[student.id], null]);
  await reassignStudents(server.platform, [student.id], null);
  expect(await askAgain()).toEqual([]);
});
