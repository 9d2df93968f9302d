import assert from "node:assert/strict";
import { glob } from "node:fs/promises";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { fileSweep } from "@overseas/api/features";
import type { Installation } from "../harness/installation.ts";
import { type BusyPair, digestOf } from "./traffic.ts";

const PAST_THE_GRACE_MS = 2 * 60 * 60 * 1000;

export interface Audit {
  messages: number;
  moves: number;
  uploads: number;
  straysSwept: number;
}

/** Holds the database and the file store against what the people did. Throws at the first difference. */
export async function audit(installation: Installation, pairs: BusyPair[]): Promise<Audit> {
  let messages = 0;
  for (const pair of pairs) messages += await auditThread(installation, pair);

  const moves = await installation.rows<{ id: string }>(
    "select id from status_events where kind = 'moved'",
  );
  assert.deepEqual(
    moves.map(({ id }) => id).sort(),
    pairs.flatMap((pair) => pair.moves).sort(),
    "every move is stored exactly once",
  );
  return { messages, moves: moves.length, ...(await auditFiles(installation, pairs)) };
}

async function auditThread(installation: Installation, pair: BusyPair): Promise<number> {
  const rows = await installation.rows<{ id: string; seq: number; sender_id: string }>(
    "select id, seq, sender_id from messages where student_id = $1 order by seq",
    [pair.student.id],
  );
  assert.ok(
    rows.every(({ seq }, index) => seq === index + 1),
    "seq has no gap",
  );
  for (const side of ["student", "counsellor"] as const) {
    const stored = rows.filter(({ sender_id }) => sender_id === pair[side].id).map(({ id }) => id);
    assert.deepEqual(
      stored,
      pair.written[side],
      "every message is stored once, in the order written",
    );

    const shown = pair[side].inbox.thread(pair.student.id).state.messages.map(({ id }) => id);
    assert.deepEqual(
      shown,
      rows.slice(-shown.length).map(({ id }) => id),
      "each device shows the stored thread",
    );
  }
  return rows.length;
}

async function auditFiles(
  installation: Installation,
  pairs: BusyPair[],
): Promise<Pick<Audit, "uploads" | "straysSwept">> {
  const platform = await installation.platform();
  const storedKeys = async (): Promise<string[]> =>
    (await Array.fromAsync(glob("*/*", { cwd: join(installation.dataDir, "files") }))).sort();
  const before = await storedKeys();
  await fileSweep.run({ ...platform, now: () => new Date(Date.now() + PAST_THE_GRACE_MS) });

  const rows = await installation.rows<{ id: string; key: string }>(
    `select id, file_key as key from documents
     union all select id, attachment_key from messages where attachment_key is not null`,
  );
  assert.deepEqual(
    await storedKeys(),
    rows.map(({ key }) => key).sort(),
    "files and rows match one to one",
  );

  const digests = new Map<string, string>();
  for (const { id, key } of rows)
    digests.set(id, digestOf(await buffer((await platform.files.get(key))!)));
  const uploaded = new Map(pairs.flatMap((pair) => [...pair.uploads]));
  assert.deepEqual(digests, uploaded, "every upload is stored once, byte for byte");
  return { uploads: rows.length, straysSwept: before.length - rows.length };
}
