import { editVisit } from "@overseas/domain/visits/endpoints";
import { expect, test } from "vitest";
import { daysAhead, sampleVisit } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
await server.institute();
const [date, later] = [daysAhead(5), daysAhead(6)];
const at = (time) => ({ starts_at: `${date}T${time}:00+05:30`, minutes: 30 });
const startsOf = ({ body }) => body.slots.map(({ local_start }) => local_start);

async function scene() {
  const counsellor = await server.counsellor();
  const visit = await sampleVisit(counsellor, date);
  return {
    visit,
    edit: (body) => counsellor.attempt(editVisit, { params: { id: visit.id }, body }),
  };
}

test("a new date and new hours both hold, whichever comes first", async () => {
  const edits = [
    { date: later, was: { date } },
    { end: "11:00", was: { end: "12:00" } },
  ];
  for (const [first, second] of [edits, edits.toReversed()]) {
    const { edit } = await scene();
    await edit(first);
    expect(startsOf(await edit(second))).toEqual([`${later}T10:00`, `${later}T10:30`]);
  }
});

test("a new date or institute keeps the gaps between slots", async () => {
  const { edit } = await scene();
  await edit({ slots: [at("10:00"), at("15:00")] });
  await edit({ institute_id: (await server.institute()).id });
  expect(startsOf(await edit({ date: later }))).toEqual([`${later}T10:00`, `${later}T15:00`]);
});

test("an edit of a value that has changed since is refused, and changes nothing", async () => {
  const { visit, edit } = await scene();
  const { body: theirs } = await edit({ date: later, end: "11:00" });
  for (const stale of [
    { date: daysAhead(7), was: { date } },
    { end: "13:00", was: { end: "12:00" } },
    { slots: [at("09:00")], was: { slots: visit.slots } },
  ]) {
    const { status, error } = await edit(stale);
    expect([status, Object.keys(error.detail)]).toEqual([409, Object.keys(stale.was)]);
  }
  expect((await edit({})).body).toEqual(theirs);
});

test("the slots that were seen may be given as answered, or as they were written", async () => {
  const { visit, edit } = await scene();
  const slots = [at("15:00"), at("09:00")];
  expect((await edit({ slots, was: { slots: visit.slots } })).status).toBe(200);
  expect((await edit({ slots: [at("16:00")], was: { slots } })).status).toBe(200);
});

test.each([
  ["end", { start: "12:00" }],
  ["minutes", { end: "22:30", minutes: 5 }],
  ["slots", { end: "13:00", slots: [at("10:00")] }],
])("hours that make no visit are refused beside %s", async (field, body) => {
  const { status, error } = await (await scene()).edit(body);
  expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
});
