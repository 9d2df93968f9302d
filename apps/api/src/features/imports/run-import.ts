import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Topic } from "@overseas/domain/contract/live-event";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { unreadable } from "./read-sheets.ts";
import { Findings, readTable } from "./read-table.ts";
import type { Columns, Row, Values } from "./read-table.ts";
import { reconcile } from "./reconcile.ts";
import type { NameKey } from "./reconcile.ts";

interface StoredRecord {
  id: string;
  code: string | null;
  name: string;
}

/** What is particular to importing one table. */
export interface Importer<C extends Columns, Stored extends StoredRecord> {
  table: PgTable & { $inferSelect: Stored };
  columns: C;
  nameKey: NameKey<Stored | Values<C>>;
  /** The record as the row would leave it. What the file has no column for stays as stored. */
  merge: (
    row: Row<C>,
    stored: Stored | undefined,
    findings: Findings,
  ) => Omit<Stored, "id" | "code">;
  /** What open apps must refetch. */
  topics: Topic[];
}

export interface ImportRequest {
  path: string;
  encoding: string;
  dryRun: boolean;
}

export interface ImportReport {
  added: number;
  changed: { name: string; changes: { column: string; from: unknown; to: unknown }[] }[];
  unchanged: number;
  /** If there is one, nothing was written. */
  errors: string[];
  warnings: string[];
}

/** One statement however many rows there are: they travel as a single JSON value. */
async function upsert(tx: Db, table: PgTable, records: StoredRecord[]): Promise<void> {
  const columns = Object.keys(records[0] ?? {}).map((name) => sql.identifier(name));
  const list = sql.join(columns, sql`, `);
  const updates = columns.map((column) => sql`${column} = excluded.${column}`);
  await tx.execute(sql`insert into ${table} (${list})
    select ${list} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)
    on conflict (id) do update set ${sql.join(updates, sql`, `)}`);
}

/** Adds and updates records from a file, all or none. It never deletes: applications point at them. */
export async function runImport<C extends Columns, Stored extends StoredRecord>(
  { db, bus }: Platform,
  { table, columns, nameKey, merge, topics }: Importer<C, Stored>,
  request: ImportRequest,
): Promise<ImportReport> {
  const findings = new Findings();
  const { errors, warnings } = findings;
  const rows = await readTable(request, columns, findings);
  if (rows.length + errors.length === 0) throw unreadable("There are no rows under the headings");
  const report: ImportReport = { added: 0, changed: [], unchanged: 0, errors, warnings };

  const wrote = await db.transaction(async (tx) => {
    // Other writers wait, so that what was matched still holds at the commit. Readers carry on.
    await tx.execute(sql`lock table ${table} in share row exclusive mode`);
    const records = (await tx.select().from(table as PgTable)) as unknown as Stored[];
    const writes: StoredRecord[] = [];
    for (const { stored, ...row } of reconcile(rows, records, nameKey, findings)) {
      const code = (row.values.code as string | null | undefined) ?? stored?.code ?? null;
      const record = { ...merge(row, stored, findings), id: stored?.id ?? randomUUID(), code };
      const changes = Object.entries(record)
        .map(([column, to]) => ({ column, from: stored?.[column as keyof Stored], to }))
        .filter(({ from, to }) => !isDeepStrictEqual(from, to));
      if (changes.length > 0) writes.push(record as Stored);
      if (!stored) report.added += 1;
      else if (changes.length > 0) report.changed.push({ name: stored.name, changes });
      else report.unchanged += 1;
    }
    if (request.dryRun || errors.length > 0 || writes.length === 0) return false;
    await upsert(tx, table, writes);
    return true;
  });
  if (wrote) bus.publish("everyone", { type: "changed", topics });
  return report;
}
