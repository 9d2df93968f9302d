import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { PGlite } from "@electric-sql/pglite";
import type { TestProject } from "vitest/node";
import { openEmbedded } from "../platform/database.ts";
import { openPlatform } from "../platform/platform.ts";
import { createScratchDatabase, postgresUrl } from "./scratch-database.ts";
import { testConfig } from "./test-config.ts";

declare module "vitest" {
  export interface ProvidedContext {
    /** The name of a PostgreSQL database, or the path of a PGlite dump. */
    template: string;
  }
}

/** Migrates one empty database, which each test server then copies. */
export default async function prepareTemplate(project: TestProject): Promise<() => Promise<void>> {
  if (postgresUrl) {
    const template = await createScratchDatabase();
    const platform = await openPlatform(testConfig({ DATABASE_URL: template.url }));
    await platform.close();
    project.provide("template", template.name);
    return template.drop;
  }
  const folder = await mkdtemp(join(tmpdir(), "overseas-test-"));
  const path = join(folder, `${randomUUID()}.tar`);
  const pool = await openEmbedded({});
  const platform = await openPlatform(testConfig(), { pool });
  const dump = await (pool.driver as PGlite).dumpDataDir("none");
  await writeFile(path, await dump.bytes());
  await platform.close();
  project.provide("template", path);
  return () => rm(folder, { recursive: true });
}
