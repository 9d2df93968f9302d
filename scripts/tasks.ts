import { type Command, run } from "./command.ts";
import { openOnPhone } from "./open-on-phone.ts";
import { runTests } from "./run-tests.ts";
import { buildCommand, buildWebApp, install } from "./workspace.ts";

const OVERSEAS: Command = [process.execPath, "apps/api/src/cli/overseas.ts"];

/** Each task gets the arguments after its name, and gives an exit code. */
const tasks: Record<string, (args: string[]) => Promise<number>> = {
  async start(args) {
    await buildWebApp();
    return run([...OVERSEAS, "demo", ...args]);
  },
  async dev() {
    // Loaded only now, since a fresh clone has no libraries until they are installed.
    const { develop } = await import("./develop.ts");
    return develop(OVERSEAS);
  },
  async phone([address]) {
    await buildWebApp();
    return openOnPhone([...OVERSEAS, "demo"], address);
  },
  async prepare() {
    await buildWebApp();
    await buildCommand();
    return 0;
  },
  async bench(args) {
    await buildWebApp();
    return run([process.execPath, "bench/src/run-benchmarks.ts", ...args]);
  },
  faults: (args) => run([process.execPath, "e2e/faults/fault-run.ts", ...args]),
  overseas: (args) => run([...OVERSEAS, ...args]),
  pnpm: (args) => run(["pnpm", ...args]),
  test: runTests,
};

const [name = "", ...args] = process.argv.slice(2);
const task = tasks[name];
if (!task) throw new Error(`The tasks are ${Object.keys(tasks).join(", ")}.`);

// npm runs `prepare` to pack this repository or install it from git. pnpm runs it
// after every install of the workspace, where there is nothing to package.
if (name !== "prepare" || !process.env.npm_config_user_agent?.startsWith("pnpm")) {
  await install();
  process.exitCode = await task(args);
}
