import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { openEmbedded } from "../platform/database.ts";
import { openPlatform } from "../platform/platform.ts";
import type { Platform } from "../platform/platform.ts";
import { testConfig } from "./test-config.ts";

/** A platform whose database held these rows, by table, at the first release, and has since been migrated. */
export async function openUpgraded(stored: Record<string, object[]>): Promise<Platform> {
  const pool = await openEmbedded({});
  async function migrate(): Promise<void> {
    const migrationsFolder = join(import.meta.dirname, "../../migrations");
    const [first = [], ...later] = readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
    for (const text of first) await pool.query({ text });
    for (const [table, rows] of Object.entries(stored)) {
      for (const row of rows) {
        const columns = Object.keys(row)
          .map((name) => `"${name}"`)
          .join();
        await pool.query({
          text: `insert into ${table} (${columns}) select ${columns} from json_populate_record(null::${table}, $1)`,
          values: [JSON.stringify(row)],
        });
      }
    }
    for (const text of later.flat()) await pool.query({ text });
  }
  return openPlatform({ ...testConfig(), demo: null }, { pool: { ...pool, migrate } });
}
