import { spawn, type SpawnOptions } from "node:child_process";
import { once } from "node:events";

const KEPT_OUTPUT_CHARS = 1_000_000;
const READY_DEADLINE_MS = 170_000;

export interface BackgroundProcess {
  pid: number;
  /** The match of the `ready` pattern. */
  announcement: RegExpExecArray;
  /** The latest of what it has written to stdout and stderr. */
  output: () => string;
  /** Signals it and waits. Gives the exit code, or null if the signal itself ended it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a server program and waits until it says that it is ready. It never outlives this process. */
export async function startBackgroundProcess(
  [program, ...args]: [string, ...string[]],
  { ready, ...options }: SpawnOptions & { ready: RegExp },
): Promise<BackgroundProcess> {
  const child = spawn(program, args, { ...options, stdio: ["ignore", "pipe", "pipe"] });
  const interrupt = (): boolean => child.kill("SIGINT");
  process.setMaxListeners(process.getMaxListeners() + 1).on("exit", interrupt);
  const closed = once(child, "close").finally(() => process.off("exit", interrupt));

  let output = "";
  const deadline = setTimeout(() => child.kill("SIGKILL"), READY_DEADLINE_MS);
  const announcement = await new Promise<RegExpExecArray>((resolve, reject) => {
    let match: RegExpExecArray | null = null;
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (chunk: string) => {
        output = (output + chunk).slice(-KEPT_OUTPUT_CHARS);
        match ??= ready.exec(output);
        if (match) resolve(match);
      });
    }
    closed.then(
      () => reject(new Error(`${program} ended before it was ready:\n${output}`)),
      reject,
    );
  }).finally(() => clearTimeout(deadline));

  return {
    pid: child.pid!,
    announcement,
    output: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
