import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { requireProgram } from "@overseas/api/testing/find-program";

/** Runs an installed program to its end, and throws what it said if it fails. */
export async function runProgram(name: string, ...args: string[]): Promise<void> {
  await promisify(execFile)(requireProgram(name), args);
}
