import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Topic } from "@overseas/domain/contract/live-event";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Columns } from "./columns.ts";
import { Findings } from "./findings.ts";
import { openTables } from "./open-tables.ts";
import type { FileRequest } from "./open-tables.ts";
import { checkSupplied } from "./read-rows.ts";
import type { RowRules } from "./read-rows.ts";
import { reconcile } from "./reconcile.ts";
import type { Coded, Incoming, NameKey } from "./reconcile.ts";
import { unreadable } from "./sheets/sheet.ts";
import type { Table } from "./table.ts";

const RECORDS_PER_STATEMENT = 5000;

interface StoredRecord {
  id: string;
  code: string | null;
  name: string;
}

/** What is particular to importing one table. */
export interface Importer<C extends Columns, Values extends Coded, Stored extends StoredRecord> {
  table: PgTable & { $inferSelect: Stored };
  columns: C;
  /** One row for each record that the file describes. */
  read: (tables: Table[], rules: RowRules<C>) => Promise<Incoming<Values>[]>;
  nameKey: NameKey<Stored | Values>;
  /** The record as the row would leave it. What the file has no column for stays as stored. */
  merge: (
    row: Incoming<Values>,
    stored: Stored | undefined,
    findings: Findings,
  ) => Omit<Stored, "id" | "code">;
  /** What open apps must refetch. */
  topics: Topic[];
}

export interface ImportRequest extends FileRequest {
  dryRun: boolean;
}

export interface ImportReport {
  added: number;
  changed: { name: string; changes: { column: string; from: unknown; to: unknown }[] }[];
  unchanged: number;
  /** If they hold an error, nothing was written. */
  findings: Findings;
}

/** The records travel as a single JSON value, which is far quicker than a parameter for each cell. */
async function upsert(tx: Db, table: PgTable, records: StoredRecord[]): Promise<void> {
  const columns = Object.keys(records[0] ?? {}).map((name) => sql.identifier(name));
  const list = sql.join(columns, sql`, `);
  const updates = columns.map((column) => sql`${column} = excluded.${column}`);
  await tx.execute(sql`insert into ${table} (${list})
    select ${list} from json_populate_recordset(null::${table}, ${JSON.stringify(records)}::text::json)
    on conflict (id) do update set ${sql.join(updates, sql`, `)}`);
}

/** Adds and updates records from a file, all or none. It never deletes: applications point at them. */
export async function runImport<
  C extends Columns,
  Values extends Coded,
  Stored extends StoredRecord,
>(
  { db, bus }: Platform,
  { table, columns, read, nameKey, merge, topics }: Importer<C, Values, Stored>,
  request: ImportRequest,
): Promise<ImportReport> {
  const { supplied } = request;
  checkSupplied(supplied, columns);
  const findings = new Findings();
  const { errors, skipped } = findings;
  const rows = await read(await openTables(request, columns, findings), {
    columns,
    supplied,
    findings,
  });
  if (rows.length + errors.length + skipped.size === 0)
    throw unreadable("There are no rows under the headings");
  const report: ImportReport = { added: 0, changed: [], unchanged: 0, findings };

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
    while (writes.length > 0) await upsert(tx, table, writes.splice(0, RECORDS_PER_STATEMENT));
    return true;
  });
  if (wrote) bus.publish("everyone", { type: "changed", topics });
  return report;
}
