import { text } from "node:stream/consumers";
import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import { expect, test, vi } from "vitest";
import { z } from "zod";
import { jobs, routes } from "./features.ts";
import { testServer } from "./testing/test-server.ts";

const MARKER = "zanzibarqx";
const server = await testServer({ RATE_LIMIT_FACTOR: 1000 });
const { platform } = server;
const stored = vi.spyOn(platform.files, "put");
const cases = Object.values(
  import.meta.glob("./features/*/access-cases.ts", { eager: true, import: "accessCases" }),
).flat();
const nameOf = ({ method, path }) => `${method} ${path}`;

/** For each free-text field of a schema, a function that puts the marker there in a value. */
function markings(schema) {
  const options = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (options) return options.flatMap(markings);
  if (schema.items) return markings(schema.items).map((mark) => (list) => [mark(list?.[0])]);
  if (schema.type === "string") return schema.enum || schema.format ? [] : [() => MARKER];
  return Object.entries(schema.properties ?? {}).flatMap(([name, field]) =>
    markings(field).map((mark) => (value) => ({ ...value, [name]: mark(value?.[name]) })),
  );
}

/** The tables and files that hold the marker. */
async function traces() {
  const query = async (sql) => (await platform.pool.query({ text: sql })).rows;
  const tables = await query(`select format('%I.%I', schemaname, tablename) as name
    from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
  const found = [];
  for (const { name } of tables) {
    const rows = await query(`select from ${name} t where t::text ilike '%${MARKER}%'`);
    if (rows.length > 0) found.push(name);
  }
  for (const [key] of stored.mock.calls) {
    const file = await platform.files.get(key);
    if (file && (await text(file)).includes(MARKER)) found.push("a file");
  }
  return found;
}

test("nothing that was typed for a student, in any field of any route, outlives their account", async () => {
  const students = [];
  const neverTookIt = [];
  for (const { endpoint } of routes) {
    const { guards, arrange } = cases.find((each) => each.endpoint === endpoint) ?? {};
    const isAboutStudent =
      guards === "student" || (guards === "nothing" && /student|signed_in/.test(endpoint.access));
    if (!endpoint.body || !isAboutStudent) continue;

    const statuses = [];
    const schema = z.toJSONSchema(endpoint.body, { io: "input", unrepresentable: "any" });
    for (const mark of markings(schema)) {
      const people = await server.pair();
      const request = await arrange?.({ cast: server, ...people });
      const caller = people[endpoint.access] ?? people.student;
      const { status } = await caller.attempt(endpoint, {
        ...request,
        body: mark(request?.body),
        file: endpoint.file && new File([`%PDF-1.7\n${MARKER}`], `${MARKER}.pdf`),
      });
      statuses.push(status);
      students.push(people.student);
    }
    if (statuses.length > 0 && Math.min(...statuses) >= 300) neverTookIt.push(nameOf(endpoint));
  }
  // Their text must be a number, an address or a secret. Any other needs `arrange` in its access case.
  expect(neverTookIt.sort()).toEqual([
    "post /eligibility/trial",
    "post /profile/phone",
    "put /account/email",
    "put /account/password",
    "put /budget",
    "put /qualifications",
  ]);
  expect(await traces()).toEqual(expect.arrayContaining(["public.status_events", "a file"]));

  for (const student of students) await student.call(deleteAccount);
  for (const job of jobs) await job.run(platform);
  expect(await traces()).toEqual([]);
}, 180_000);
