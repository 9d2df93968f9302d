import { findChromium, findProgram } from "../apps/api/src/testing/find-program.ts";
import type { Command } from "./command.ts";
import { buildWebApp } from "./workspace.ts";

export interface Tally {
  passed: number;
  failed: number;
}

/** How to make one test runner write a JSON report, and how to count from it. */
interface Runner {
  command: (report: string) => Command;
  env?: (report: string) => NodeJS.ProcessEnv;
  count: (report: string) => Tally;
}

export interface Suite {
  name: string;
  /** The workspace package that holds it. */
  package: string;
  runner: Runner;
  needs?: Need[];
  /** Whether it gets TEST_DATABASE_URL, where there is a PostgreSQL. */
  usesPostgres?: true;
  prepare?: () => Promise<void>;
}

/** What a suite may need from the machine: how to tell that it is there, and how to get it. */
export const NEEDS = {
  postgres: {
    met: () => Boolean(process.env.TEST_DATABASE_URL ?? findProgram("initdb")),
    advice: "install PostgreSQL or set TEST_DATABASE_URL",
  },
  pg_dump: {
    met: () => Boolean(findProgram("pg_dump")),
    advice: "install PostgreSQL's client programs",
  },
  chromium: {
    met: () => Boolean(findChromium()),
    advice: "install Chromium or set CHROMIUM_PATH",
  },
  seaweedfs: {
    met: () => Boolean(findProgram("weed")),
    advice: "put SeaweedFS's `weed` on PATH",
  },
  nginx: { met: () => Boolean(findProgram("nginx")), advice: "put nginx on PATH" },
};
type Need = keyof typeof NEEDS;

/** Vitest writes its report in Jest's format. */
function countJestReport(report: string): Tally {
  const counts = JSON.parse(report) as { numPassedTests: number; numFailedTests: number };
  return { passed: counts.numPassedTests, failed: counts.numFailedTests };
}

const vitest: Runner = {
  command: (report) => ["test", "--reporter=dot", "--reporter=json", `--outputFile.json=${report}`],
  count: countJestReport,
};

const jest: Runner = {
  command: (report) => ["test", "--json", `--outputFile=${report}`],
  count: countJestReport,
};

function playwright(project: string): Runner {
  return {
    command: () => ["test", `--project=${project}`, "--reporter=list,json"],
    env: (report) => ({ PLAYWRIGHT_JSON_OUTPUT_FILE: report }),
    count(report) {
      const { stats } = JSON.parse(report) as { stats: { expected: number; unexpected: number } };
      return { passed: stats.expected, failed: stats.unexpected };
    },
  };
}

export const SUITES: Suite[] = [
  { name: "domain", package: "domain", runner: vitest },
  { name: "client", package: "client", runner: vitest },
  { name: "api", package: "api", runner: vitest },
  { name: "api-postgres", package: "api", runner: vitest, needs: ["postgres"], usesPostgres: true },
  { name: "mobile", package: "mobile", runner: jest },
  {
    name: "browser",
    package: "e2e",
    runner: playwright("browser"),
    needs: ["chromium"],
    usesPostgres: true,
    prepare: buildWebApp,
  },
  {
    name: "operations",
    package: "e2e",
    runner: playwright("operations"),
    needs: ["postgres", "pg_dump", "seaweedfs", "nginx"],
    usesPostgres: true,
    prepare: buildWebApp,
  },
  { name: "package", package: "e2e", runner: playwright("package"), needs: ["chromium"] },
];
