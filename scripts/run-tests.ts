import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startScratchPostgres } from "../apps/api/src/testing/scratch-postgres.ts";
import { run } from "./command.ts";
import { NEEDS, type Suite, SUITES, type Tally } from "./test-suites.ts";

/**
 * Runs the named suites, or all. One that this machine cannot run is skipped
 * and named, except in CI, where that is a failure.
 */
export async function runTests(names: string[]): Promise<number> {
  const known = SUITES.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) {
    console.error(`There is no suite "${unknown}". The suites are ${known.join(", ")}.`);
    return 1;
  }
  const suites = SUITES.filter(({ name }) => names.length === 0 || names.includes(name));

  await using cleanup = new AsyncDisposableStack();
  const reports = await mkdtemp(join(tmpdir(), "overseas-reports-"));
  cleanup.defer(() => rm(reports, { recursive: true }));
  let databaseUrl = process.env.TEST_DATABASE_URL;
  if (!databaseUrl && suites.some((suite) => suite.usesPostgres) && NEEDS.postgres.met()) {
    const postgres = await startScratchPostgres({ fsync: "off" });
    cleanup.defer(postgres.stop);
    databaseUrl = postgres.url;
  }

  const total: Tally = { passed: 0, failed: 0 };
  const summary: string[] = [];
  for (const suite of suites) {
    const label = suite.name.padEnd(14);
    const unmet = (suite.needs ?? []).map((need) => NEEDS[need]).filter((need) => !need.met());
    if (unmet.length > 0) {
      summary.push(`${label}SKIPPED: ${unmet.map(({ advice }) => advice).join("; ")}`);
      if (process.env.CI === "true") total.failed += 1;
      continue;
    }

    console.log(`\n== ${suite.name}`);
    const started = Date.now();
    const { passed, failed } = await runSuite(suite, join(reports, suite.name), databaseUrl);
    if (process.exitCode !== undefined) return 1; // Stopped by a signal.
    total.passed += passed;
    total.failed += failed;
    const seconds = Math.round((Date.now() - started) / 1000);
    summary.push(
      `${label}${failed > 0 ? `${failed} FAILED` : "ok"} (${passed + failed} tests, ${seconds} s)`,
    );
  }

  console.log(`\n${summary.join("\n")}\n\n${total.passed} passed, ${total.failed} failed`);
  return total.failed > 0 ? 1 : 0;
}

async function runSuite(
  suite: Suite,
  report: string,
  databaseUrl: string | undefined,
): Promise<Tally> {
  const { command, env, count } = suite.runner;
  await suite.prepare?.();
  const code = await run(["pnpm", "--filter", `@overseas/${suite.package}`, ...command(report)], {
    ...env?.(report),
    TEST_DATABASE_URL: suite.usesPostgres ? databaseUrl : undefined,
  });
  const tally = existsSync(report)
    ? count(await readFile(report, "utf8"))
    : { passed: 0, failed: 0 };
  // A runner can fail outside any test, as when a file does not load.
  return { passed: tally.passed, failed: Math.max(tally.failed, code === 0 ? 0 : 1) };
}
