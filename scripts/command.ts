import { spawn } from "node:child_process";
import { once } from "node:events";
import { resolve } from "node:path";
import { text } from "node:stream/consumers";

export const ROOT = resolve(import.meta.dirname, "..");

const PROGRESS_INTERVAL_MS = 10_000;
const SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

export type Command = [program: string, ...args: string[]];

/** Runs a command in this terminal, passes stop signals on to it, and gives its exit code. */
export async function run(
  [program, ...args]: Command,
  env: NodeJS.ProcessEnv = {},
): Promise<number> {
  const child = spawn(program, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: "inherit",
  });
  let interrupted = false;
  const forward = (signal: NodeJS.Signals): void => {
    interrupted = true;
    child.kill(signal);
  };
  for (const signal of SIGNALS) process.on(signal, forward);
  await once(child, "exit");
  for (const signal of SIGNALS) process.off(signal, forward);

  const code = child.exitCode ?? 1;
  if (interrupted) process.exitCode = code;
  return code;
}

/**
 * Runs one set-up step. It shows progress in place of the command's output,
 * which is printed only on failure, and the failure ends this process.
 * Everything goes to stderr, because `npm pack` answers on stdout.
 */
export async function step(title: string, [program, ...args]: Command): Promise<void> {
  const started = Date.now();
  const elapsed = (): string => `${Math.round((Date.now() - started) / 1000)} s`;
  console.error(title);
  const progress = setInterval(
    () => console.error(`  working, ${elapsed()}`),
    PROGRESS_INTERVAL_MS,
  );

  const child = spawn(program, args, { cwd: ROOT, stdio: ["ignore", "pipe", "pipe"] });
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  clearInterval(progress);
  if (child.exitCode !== 0) {
    console.error(`${stdout}${stderr}\nThis command failed: ${program} ${args.join(" ")}`);
    process.exit(1);
  }
  console.error(`  done in ${elapsed()}`);
}
