import { randomUUID } from "node:crypto";
import { open, unlink } from "node:fs/promises";
import type { FileHandle } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";

const CHUNK_BYTES = 131_072;

/** The temporary folder is full or cannot be written, which is no fault of the upload. */
export class SpoolFailure extends Error {}

function failSpool(cause: unknown): never {
  throw new SpoolFailure("The temporary folder did not take an upload", { cause });
}

/**
 * Holds an upload on disk while it is judged. The file is unlinked at once, so
 * no other program can open it and even a killed process leaves nothing behind.
 */
export class Spool {
  size = 0;
  readonly #file: FileHandle;

  private constructor(file: FileHandle) {
    this.#file = file;
  }

  static async open(): Promise<Spool> {
    const path = join(tmpdir(), `overseas-upload-${randomUUID()}`);
    const file = await open(path, "ax+", 0o600).catch(failSpool);
    await unlink(path);
    return new Spool(file);
  }

  async append(chunk: Buffer): Promise<void> {
    await this.#file.appendFile(chunk).catch(failSpool);
    this.size += chunk.length;
  }

  async slice(position: number, length: number): Promise<Buffer> {
    const { buffer, bytesRead } = await this.#file.read(Buffer.allocUnsafe(length), { position });
    return buffer.subarray(0, bytesRead);
  }

  /** Unlike the handle's own stream, this one can end without closing the file. */
  stream(): Readable {
    return Readable.from(this.#chunks(), { objectMode: false });
  }

  close(): Promise<void> {
    return this.#file.close();
  }

  async *#chunks(): AsyncGenerator<Buffer> {
    for (let at = 0; at < this.size; at += CHUNK_BYTES) yield await this.slice(at, CHUNK_BYTES);
  }
}
