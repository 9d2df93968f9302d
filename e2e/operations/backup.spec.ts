import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdir, readdir, utimes } from "node:fs/promises";
import { delimiter, dirname, join } from "node:path";
import { promisify } from "node:util";
import { hashPassword } from "@overseas/api/features/sign-in/passwords";
import { Caller } from "@overseas/api/testing/caller";
import { requireProgram } from "@overseas/api/testing/find-program";
import { OVERSEAS } from "@overseas/api/testing/overseas-process";
import { startScratchPostgres } from "@overseas/api/testing/scratch-postgres";
import {
  deleteAccount,
  getProfile,
  logIn,
  refreshSignIn,
} from "@overseas/domain/accounts/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { expectCaseHistory, writeCaseHistory } from "../harness/case-history.ts";
import { Installation } from "../harness/installation.ts";
import { blocksOf } from "../harness/manual.ts";
import { test } from "./installation-test.ts";

const [BACK_UP, RESTORE, CONFIRM] = blocksOf("backups.md", "sh") as [string, string, string];
const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

/** Runs a script as an operator would, with the server's settings. Gives what it printed. */
async function shell({ settings }: Installation, cwd: string, script: string): Promise<string> {
  const PATH = [process.env.PATH, dirname(requireProgram("pg_dump"))].join(delimiter);
  const overseas = `overseas() { "${OVERSEAS.join('" "')}" "$@"; }`;
  await mkdir(cwd, { recursive: true });
  const options = { cwd, env: { ...settings, PATH } };
  return (await promisify(execFile)("sh", ["-c", `${overseas}\n${script}`], options)).stdout;
}

test("a restore brings back every record, and no sign-in or counsellor who has left", async ({
  installation,
}, { outputDir }) => {
  const cast = await installation.cast(await installation.start("serve"));
  const { refresh_token } = await writeCaseHistory(cast);
  const password = "correct horse";
  const leaver = await cast.counsellor({ password_hash: await hashPassword(password) });
  await shell(installation, outputDir, BACK_UP);
  const backup = join(outputDir, ...(await readdir(outputDir)));

  await using cleanup = new AsyncDisposableStack();
  const postgres = await startScratchPostgres();
  cleanup.defer(postgres.stop);
  const restored = await Installation.create(postgres.url);
  cleanup.defer(() => restored.close());
  expect(await shell(restored, backup, RESTORE)).toContain(leaver.email);
  await expect(restored.start("serve")).rejects.toThrow("overseas restore confirm");
  await shell(restored, backup, `overseas staff disable ${leaver.email}`);
  await shell(restored, backup, CONFIRM);
  const { url } = await restored.start("serve");

  const visitor = new Caller(url, leaver.id, leaver.token);
  expect((await visitor.attempt(getProfile)).status).toBe(401);
  expect((await visitor.attempt(logIn, { body: { email: leaver.email, password } })).status).toBe(
    401,
  );
  expect((await visitor.attempt(refreshSignIn, { body: { refresh_token } })).status).toBe(401);
  const student = await expectCaseHistory(url);
  const next = await student.call(sendMessage, {
    params: { id: student.id },
    body: { id: randomUUID(), body: "Thank you" },
  });
  expect(next.seq).toBe(3);
});

test("a deleted student's files are in no later backup, and the earlier ones go within 30 days", async ({
  installation,
}, { outputDir }) => {
  const student = await writeCaseHistory(
    await installation.cast(await installation.start("serve")),
  );
  const backupsWithTheirFiles = async () =>
    (await readdir(outputDir, { recursive: true }))
      .filter((path) => path.endsWith(student.id))
      .map((path) => join(outputDir, path, "../.."));
  await shell(installation, outputDir, BACK_UP);
  const [first] = await backupsWithTheirFiles();

  await student.call(deleteAccount);
  await expect.poll(() => readdir(join(installation.dataDir, "files"))).not.toContain(student.id);
  await shell(installation, outputDir, BACK_UP);
  expect(await backupsWithTheirFiles()).toEqual([first]);

  const longAgo = new Date(Date.now() - THIRTY_DAYS_MS);
  await utimes(first!, longAgo, longAgo);
  await shell(installation, outputDir, BACK_UP);
  expect(await backupsWithTheirFiles()).toEqual([]);
  expect(await readdir(outputDir)).toHaveLength(2);
});

test("a backup works before the first upload, and when the files are on another disk", async ({
  installation,
}, { outputDir }) => {
  const server = await installation.start("serve");
  await shell(installation, outputDir, BACK_UP);

  await shell(installation, installation.dataDir, "mv files disk && ln -s disk files");
  const student = await writeCaseHistory(await installation.cast(server));
  await shell(installation, outputDir, BACK_UP);
  expect(await shell(installation, outputDir, "find . -type f")).toContain(student.id);
});
