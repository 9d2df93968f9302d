import { eq, getTableName, sql } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Feature } from "../../platform/feature.ts";
import { profiles } from "../profiles/tables.ts";

/**
 * Whether closing the account would lose anything. The foreign keys say where to look, so a
 * table added later counts by default. The answer holds until the transaction ends.
 */
export async function holdsRecords(
  tx: Db,
  features: readonly Feature[],
  id: string,
): Promise<boolean> {
  // A row that refers to the profile cannot be added under this lock.
  await tx.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, id)).for("update");
  const references = await tx.execute<{ table: string; column: string }>(sql`
    select relname as table, attname as column
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where contype = 'f' and confrelid = 'profiles'::regclass`);
  const incidental = new Set<string>(
    features.flatMap(({ incidentalTables = [] }) => incidentalTables.map(getTableName)),
  );
  const searches = references.rows
    .filter(({ table }) => !incidental.has(table))
    .map(
      ({ table, column }) =>
        sql`exists (select from ${sql.identifier(table)} where ${sql.identifier(column)} = ${id})`,
    );
  const { rows } = await tx.execute<{ found: boolean }>(
    sql`select ${sql.join(searches, sql` or `)} as found`,
  );
  return onlyRow(rows).found;
}
