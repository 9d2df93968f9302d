import { isDeepStrictEqual } from "node:util";
import type { Topic } from "@overseas/domain/contract/live-event";
import { getTableName, sql, TransactionRollbackError } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Columns } from "./columns.ts";
import { Findings } from "./findings.ts";
import { openTables } from "./open-tables.ts";
import type { FileRequest } from "./open-tables.ts";
import { checkSupplied } from "./read-rows.ts";
import type { RowRules } from "./read-rows.ts";
import { nameKeyOf, reconcile } from "./reconcile.ts";
import type { Coded, Incoming } from "./reconcile.ts";
import { unreadable } from "./sheets/sheet.ts";
import { inBatches, loadById, loadIdentities, upsert } from "./stored-records.ts";
import type { StoredRecord, Write } from "./stored-records.ts";
import type { Table } from "./table.ts";
import { lastImports } from "./tables.ts";

/** What is particular to importing one table. */
interface Importer<C extends Columns, Values extends Coded, Stored extends StoredRecord> {
  table: PgTable & { $inferSelect: Stored };
  columns: C;
  /** One row for each record that the file describes. */
  read: (tables: Table[], rules: RowRules<C>) => Promise<Incoming<Values>[]>;
  /** The columns that a record is known by when it has no code. */
  knownBy: string[];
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
  /** A line for each record, with what changed in it. */
  changed: string[];
  unchanged: number;
  /** If they hold an error, nothing was written. */
  findings: Findings;
}

/** Counts the record in the report, and tells whether it needs saving. */
function tally(report: ImportReport, record: Write, stored: StoredRecord | undefined): boolean {
  if (!stored) {
    report.added += 1;
    return true;
  }
  const shown = (value: unknown): string => (value === null ? "unknown" : JSON.stringify(value));
  const changes = Object.entries(record).flatMap(([column, to]) => {
    const from = stored[column as keyof StoredRecord];
    return isDeepStrictEqual(from, to) ? [] : [column, shown(from), "->", shown(to)].join(" ");
  });
  if (changes.length > 0) report.changed.push(`${stored.name}: ${changes.join("; ")}`);
  else report.unchanged += 1;
  return changes.length > 0;
}

/** Adds and updates records from a file, all or none. It never deletes: applications point at them. */
export async function runImport<
  C extends Columns,
  Values extends Coded,
  Stored extends StoredRecord,
>(
  { db, bus, now }: Platform,
  { table, columns, read, knownBy, merge, topics }: Importer<C, Values, Stored>,
  request: ImportRequest,
): Promise<ImportReport> {
  const { supplied } = request;
  checkSupplied(supplied, columns);
  const findings = new Findings();
  const { errors, skipped } = findings;
  const tables = await openTables(request, columns, findings);
  const rows = await read(tables, { columns, supplied, findings });
  if (rows.length + errors.length + skipped.size === 0) {
    throw unreadable("There are no rows under the headings");
  }
  const report: ImportReport = { added: 0, changed: [], unchanged: 0, findings };

  const isSaving = (): boolean => !request.dryRun && errors.length === 0;

  const apply = async (tx: Db): Promise<void> => {
    // Other writers wait, so that what was matched still holds at the commit. Readers carry on.
    await tx.execute(sql`lock table ${table} in share row exclusive mode`);
    const identities = await loadIdentities(tx, table, ["id", "code", ...knownBy]);
    for (const batch of inBatches(reconcile(rows, identities, nameKeyOf(knownBy), findings))) {
      const records = await loadById<Stored>(
        tx,
        table,
        batch.flatMap(({ stored }) => stored?.id ?? []),
      );
      const writes: Write[] = [];
      for (const row of batch) {
        const stored = records.get(row.stored?.id);
        const code = row.values.code ?? stored?.code ?? null;
        const record = { id: stored?.id, code, ...merge(row, stored, findings) };
        if (tally(report, record, stored)) writes.push(record);
      }
      if (isSaving() && writes.length > 0) await upsert(tx, table, writes);
    }
  };
  try {
    await db.transaction(async (tx) => {
      await apply(tx);
      if (!isSaving() || report.added + report.changed.length === 0) tx.rollback();
      const last = { table_name: getTableName(table), imported_at: now().toISOString() };
      await tx
        .insert(lastImports)
        .values(last)
        .onConflictDoUpdate({ target: lastImports.table_name, set: last });
    });
    bus.publish("everyone", { type: "changed", topics });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return report;
}
