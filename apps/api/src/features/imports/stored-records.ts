import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";

const BATCH_SIZE = 1000;

export interface StoredRecord {
  id: string;
  code: string | null;
  name: string;
}

/** A record to save. A new one has no id yet. */
export type Write = Partial<StoredRecord>;

export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** As one JSON value, which takes far less memory than the driver's rows. */
async function selectAll<Found>(tx: Db, query: SQL): Promise<Found[]> {
  const [row] = await tx
    .select({ all: sql<Found[] | null>`json_agg(found)` })
    .from(sql`(${query}) found`);
  return row?.all ?? [];
}

/** Every record, with only the columns that it is matched by: a large table would not fit whole. */
export async function loadIdentities(
  tx: Db,
  table: PgTable,
  keys: string[],
): Promise<StoredRecord[]> {
  const columns = sql.join(
    keys.map((key) => sql.identifier(key)),
    sql`, `,
  );
  const all: StoredRecord[] = [];
  for (let rest = sql`true`; ; rest = sql`id > ${all.at(-1)?.id}`) {
    const query = sql`select ${columns} from ${table} where ${rest} order by id limit ${BATCH_SIZE}`;
    const page = await selectAll<StoredRecord>(tx, query);
    all.push(...page);
    if (page.length < BATCH_SIZE) return all;
  }
}

export async function loadById<Stored extends StoredRecord>(
  tx: Db,
  table: PgTable,
  ids: string[],
): Promise<Map<string | undefined, Stored>> {
  const query = sql`select * from ${table} where id = any(${sql.param(ids)}::uuid[])`;
  return new Map((await selectAll<Stored>(tx, query)).map((record) => [record.id, record]));
}

/** The records travel as a single JSON value, which is far quicker than a parameter for each cell. */
export async function upsert(tx: Db, table: PgTable, writes: Write[]): Promise<void> {
  const records = writes.map(({ id = randomUUID(), ...rest }) => ({ id, ...rest }));
  const columns = Object.keys(records[0] ?? {}).map((name) => sql.identifier(name));
  const list = sql.join(columns, sql`, `);
  const updates = columns.map((column) => sql`${column} = excluded.${column}`);
  await tx.execute(sql`insert into ${table} (${list})
    select ${list} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)
    on conflict (id) do update set ${sql.join(updates, sql`, `)}`);
}
