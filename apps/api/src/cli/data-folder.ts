import { resolve } from "node:path";

/**
 * Where a kind of installation keeps what is not in PostgreSQL. The demo has a
 * folder of its own, so that it never meets a real server's files.
 */
export function dataFolder(kind: "real" | "demo"): string {
  return resolve(process.env.DATA_DIR || ".data", kind === "demo" ? "demo" : "");
}
