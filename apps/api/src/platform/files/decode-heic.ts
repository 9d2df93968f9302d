import { once } from "node:events";
import { extname } from "node:path";
import { Worker } from "node:worker_threads";
import type { HeicJob, Pixels } from "./heic-worker.ts";

const WORKER_URL = new URL(`heic-worker${extname(import.meta.url)}`, import.meta.url);

/**
 * Sharp's builds cannot read HEIC, and the WebAssembly decoder blocks for
 * seconds and never returns memory. So each picture gets a thread that then ends.
 */
export async function decodeHeic(job: HeicJob, timeoutMs: number): Promise<Pixels> {
  // The decoder prints its complaints, which do not belong in a JSON log.
  const worker = new Worker(WORKER_URL, { workerData: job, stdout: true, stderr: true });
  try {
    const [pixels] = await once(worker, "message", { signal: AbortSignal.timeout(timeoutMs) });
    return pixels as Pixels;
  } finally {
    await worker.terminate();
  }
}
