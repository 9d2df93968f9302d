import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { expect, onTestFinished, test } from "vitest";
import { FEATURES } from "./features.ts";
import { openEmbedded } from "./platform/database.ts";

const tables = Object.assign(
  {},
  ...Object.values(import.meta.glob("./**/*tables.ts", { eager: true })),
);
const declared = generateDrizzleJson(tables);

const SCHEMA = `
  select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as line
  from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select concat_ws(' ', conname, pg_get_constraintdef(oid))
  from pg_constraint where connamespace = 'public'::regnamespace and contype <> 'n'
  order by line`;

async function schemaAfter(build) {
  const pool = await openEmbedded({});
  onTestFinished(pool.close);
  await build(pool);
  return (await pool.query({ text: SCHEMA })).rows.map(({ line }) => line);
}

test("the migrations lead to exactly the tables that the code declares", async () => {
  const wanted = await schemaAfter(async (pool) => {
    for (const text of await generateMigration(generateDrizzleJson({}), declared))
      await pool.query({ text });
  });
  expect(await schemaAfter((pool) => pool.migrate())).toEqual(wanted);
});

test("the next migration will be worked out from those tables", () => {
  const snapshots = import.meta.glob("../migrations/meta/*_snapshot.json", { eager: true });
  expect(Object.values(snapshots).at(-1).tables).toEqual(declared.tables);
});

test("every column of file keys is one that the sweep spares", () => {
  const keyColumns = Object.values(declared.tables).flatMap(({ columns }) =>
    Object.keys(columns).filter((name) => name.endsWith("_key")),
  );
  const spared = FEATURES.flatMap(({ fileColumns = [] }) => fileColumns.map(({ name }) => name));
  expect(spared).toHaveLength(keyColumns.length);
  expect(spared).toEqual(expect.arrayContaining(keyColumns));
});
