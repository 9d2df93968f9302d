// Plain JavaScript with no dependencies, because it runs on whatever Node the machine has.
import { spawn, spawnSync } from "node:child_process";
import { existsSync, rmSync, writeFileSync } from "node:fs";
import { constants } from "node:os";
import { delimiter, join } from "node:path";
import { pathToFileURL } from "node:url";

const NEEDED_MAJOR = 24;

/**
 * Runs a script with this process's arguments: in place when this Node is new
 * enough, otherwise on a Node 24 from conda-forge that is kept in `folder`.
 */
export async function runOnNode24(script, folder) {
  if (Number.parseInt(process.versions.node) >= NEEDED_MAJOR) {
    await import(pathToFileURL(script).href);
    return;
  }
  fetchNode(folder);
  const bin = join(folder, "bin");
  const child = spawn(join(bin, "node"), [script, ...process.argv.slice(2)], {
    stdio: "inherit",
    env: { ...process.env, PATH: bin + delimiter + process.env.PATH },
  });
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => child.kill(signal));
  }
  child.on("exit", (code, signal) => process.exit(code ?? 128 + constants.signals[signal]));
}

function fetchNode(folder) {
  // Written last, so that an interrupted download is started again.
  const complete = join(folder, ".complete");
  if (existsSync(complete)) return;

  console.error(`Fetching Node ${NEEDED_MAJOR} into ${folder} (first run only)`);
  rmSync(folder, { recursive: true, force: true });
  const { status, error } = spawnSync(
    "micromamba",
    ["create", "--yes", "--quiet", "-p", folder, "-c", "conda-forge", `nodejs=${NEEDED_MAJOR}`],
    { stdio: ["ignore", process.stderr, process.stderr] },
  );
  if (status !== 0) {
    const cause = error ? "micromamba is not on PATH" : "micromamba could not fetch it";
    console.error(
      `Install Node ${NEEDED_MAJOR} or newer and try again: this is Node ${process.versions.node}, and ${cause}.`,
    );
    process.exit(1);
  }
  writeFileSync(complete, "");
}
