import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { pino } from "pino";
import { afterAll, expect, test } from "vitest";
import { openPool } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import { openPlatform } from "../../platform/platform.ts";
import { createScratchDatabase, postgresUrl } from "../../testing/scratch-database.ts";
import { testConfig } from "../../testing/test-config.ts";
import { loadApplication } from "./load-applications.ts";
import { takeBack } from "./moves.ts";
import { changeStep } from "./steps.ts";
import { FirstFormatApplication } from "./testing/first-format-application.ts";
import { unfinished } from "./testing/sample-case.ts";

const [student, counsellor, branch, institute] = Array.from({ length: 4 }, () => randomUUID());
const old = (...statuses) => new FirstFormatApplication({ student, counsellor }).move(...statuses);
const oldOffer = () => old("submitted", "offer_received");
const REPLY = {
  kind: "reply",
  text: "Reply to the offer",
  owner: "student",
  state: "open",
  due_on: null,
};
const OLD_REPLY = "Accept the offer and pay the deposit";
const MARKSHEET = { text: "Send the marksheet", owner: "student", due_on: "2027-03-01" };

/** Each old application, the unfinished steps that it should have, and those after taking back its last move. */
const CASES = {
  "a default step loses its date": [
    old(),
    [{ usual_for: "draft", owner: "counsellor", due_on: null }],
  ],
  "an offer's default step becomes the reply": [
    oldOffer(),
    [REPLY],
    [{ usual_for: "submitted", due_on: null }],
  ],
  "a person's step keeps its date": [
    old().set(MARKSHEET),
    [{ ...MARKSHEET, kind: "task", usual_for: null }],
  ],
  "a date that was set stays, though it equals the default": [
    oldOffer().set({}),
    [{ ...REPLY, text: OLD_REPLY, due_on: "2027-01-15" }],
  ],
  "a date set at an earlier status does not vouch for a default": [
    old().set({ due_on: "2027-02-12" }).move("submitted"),
    [{ due_on: null }],
    [{ usual_for: "draft", due_on: "2027-02-12" }],
  ],
  "a claimed step is the student's again, with the person's date": [
    oldOffer().set(MARKSHEET).claim(),
    [{ ...MARKSHEET, state: "claimed", since: "2027-01-01T04:00:00.000Z" }],
  ],
  "a claimed default step has no date": [
    oldOffer().claim(),
    [{ ...REPLY, text: OLD_REPLY, state: "claimed" }],
  ],
  "of two claims in the same words, the standing one counts": [
    old()
      .set(MARKSHEET)
      .claim()
      .move("submitted")
      .set({ ...MARKSHEET, due_on: "2027-04-01" })
      .claim()
      .takeBack(),
    [{ ...MARKSHEET, state: "claimed" }],
  ],
  "a person's date that a take-back restored stays": [
    old().set(MARKSHEET).move("withdrawn").takeBack(),
    [MARKSHEET],
  ],
  "a default date that a take-back restored goes": [
    oldOffer().move("offer_accepted").takeBack(),
    [REPLY],
    [{ usual_for: "submitted", due_on: null }],
  ],
  "a move made again brings a default, whatever was set the first time": [
    oldOffer().set({}).takeBack().move("offer_received"),
    [REPLY],
  ],
  "a closed one has no step until it is reopened, with no default date": [
    oldOffer().move("refused"),
    [],
    [REPLY],
  ],
  "an old closing that is taken back restores a claim": [
    old().set(MARKSHEET).claim().move("withdrawn"),
    [],
    [{ ...MARKSHEET, state: "claimed" }],
  ],
};
const story = oldOffer().claim().set(MARKSHEET).claim().move("withdrawn");
const offerTakenBack = oldOffer().takeBack().move("refused");
const replacedWait = old("submitted").set(MARKSHEET).claim();

const scratch = postgresUrl ? await createScratchDatabase() : undefined;
const config = testConfig({ DATABASE_URL: scratch?.url });
const pool = await openPool({ ...config, DATA_DIR: undefined }, pino({ enabled: false }));
const insert = (table, rows) =>
  pool.query({
    text: `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
    values: [JSON.stringify(rows)],
  });

// A database as the first release left it, which then migrates as it would at start-up.
const [first] = readMigrationFiles({
  migrationsFolder: join(import.meta.dirname, "../../../migrations"),
});
for (const statement of [
  ...first.sql,
  "create schema drizzle",
  "create table drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)",
  `insert into drizzle.__drizzle_migrations (hash, created_at) values ('${first.hash}', ${first.folderMillis})`,
  `insert into branches (id, name, address, city, lat, lng, phone, hours, time_zone) values ('${branch}', 'Pune', '', 'Pune', 0, 0, '', '', 'Asia/Kolkata')`,
  `insert into profiles (id, role, full_name, email, branch_id) values ('${counsellor}', 'counsellor', 'Meera', 'm@example.com', '${branch}')`,
  `insert into profiles (id, role, email, counsellor_id) values ('${student}', 'student', 'a@example.com', '${counsellor}')`,
  `insert into institutes (id, code, name, destination, city, currency) values ('${institute}', 'NF', 'Northfield', 'uk', 'Leeds', 'GBP')`,
]) {
  await pool.db.execute(sql.raw(statement));
}
for (const application of [
  story,
  offerTakenBack,
  replacedWait,
  ...Object.values(CASES).map(([stored]) => stored),
]) {
  await insert("applications", [{ ...application.row, institute_id: institute }]);
  await insert("status_events", application.events);
}
await pool.migrate();
const platform = await openPlatform(config, { pool });
const load = ({ row }) => loadApplication(platform.db, currentMoment(platform), student, row.id);
afterAll(async () => {
  await platform.close();
  await scratch?.drop();
});

test.each(Object.entries(CASES))("%s", async (_name, [stored, steps, afterTakeBack]) => {
  expect((await load(stored)).steps).toMatchObject(steps);
  if (!afterTakeBack) return;
  const body = { move_id: stored.standingMoves.at(-1).id, reason: "Wrong student" };
  const undone = await takeBack(
    platform,
    { id: counsellor, role: "counsellor" },
    stored.row.id,
    body,
  );
  expect(unfinished(undone)).toMatchObject(afterTakeBack);
});

test("the timeline keeps every line, and no invented date", async () => {
  const { events } = await load(story);
  expect(events).toMatchObject(story.events.map(({ detail, ...line }) => line));
  expect(events.flatMap(({ detail }) => detail.step ?? [])).toMatchObject([
    { text: OLD_REPLY, state: "claimed", due_on: null },
    { ...MARKSHEET, state: "open" },
    { ...MARKSHEET, state: "claimed" },
  ]);
  expect(new Set(JSON.stringify(events).match(/(?<="due_on":")[^"]+/g))).toEqual(
    new Set([MARKSHEET.due_on]),
  );
});

test("an application has an offer if the move that brought one still stands", async () => {
  expect((await load(story)).offer).toMatchObject({ reference: null, choice: null });
  expect((await load(offerTakenBack)).offer).toBeNull();
});

test("an application whose usual step had been replaced gets it back once the other is done", async () => {
  const { next_step } = await load(replacedWait);
  const author = { id: counsellor, role: "counsellor" };
  const confirmed = await changeStep(platform, author, next_step.id, { state: "done" });
  expect(unfinished(confirmed)).toMatchObject([{ usual_for: "submitted", due_on: null }]);
});
