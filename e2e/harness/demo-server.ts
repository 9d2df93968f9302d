import { type OverseasProcess, startOverseas } from "@overseas/api/testing/overseas-process";
import { createScratchDatabase, postgresUrl } from "@overseas/api/testing/scratch-database";

/** `overseas demo` on a fresh database: PostgreSQL if TEST_DATABASE_URL is set, else the embedded one. */
export async function startDemoServer(): Promise<OverseasProcess> {
  const database = postgresUrl ? await createScratchDatabase() : undefined;
  const server = await startOverseas("demo", {
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: "5",
    RATE_LIMIT_FACTOR: "1000",
  });
  return { ...server, stop: (signal) => server.stop(signal).finally(database?.drop) };
}
