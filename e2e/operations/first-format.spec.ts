import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";
import { listDocuments } from "@overseas/domain/documents/endpoints";
import { listMessages } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { expectCaseHistory } from "../harness/case-history.ts";
import { HeadlessApp } from "../harness/headless-app.ts";
import { runProgram } from "../harness/run-program.ts";
import { test } from "./installation-test.ts";

const FIXTURES = join(import.meta.dirname, "../first-format/fixtures");

test("a database, files and an outbox of the first format open in this release", async ({
  installation,
}) => {
  await runProgram(
    "psql",
    "--no-psqlrc",
    "--set=ON_ERROR_STOP=1",
    `--file=${join(FIXTURES, "database.sql")}`,
    installation.database.url,
  );
  await cp(join(FIXTURES, "files"), join(installation.dataDir, "files"), { recursive: true });
  const student = await expectCaseHistory((await installation.start("serve")).url);

  const stored: Record<"values" | "files", Record<string, string>> = JSON.parse(
    await readFile(join(FIXTURES, "outbox.json"), "utf8"),
  );
  const app = new HeadlessApp(student, "student", {
    values: new Map(Object.entries(stored.values)),
    files: new Map(Object.entries(stored.files).map(([id, text]) => [id, new Blob([text])])),
  });
  await app.start();
  await expect.poll(() => app.acknowledged.size).toBe(3);
  app.stop();

  const { items } = await student.call(listMessages, {
    params: { id: student.id },
    query: { after: 2 },
  });
  expect(items).toMatchObject([
    { body: "Written on the train", about: { id: "ireland" } },
    { attachment: { name: "ticket.pdf", size_bytes: 100 } },
  ]);
  expect((await student.call(listDocuments, { query: {} })).items[0]).toMatchObject({
    type: "Bank statement",
    size_bytes: 150,
  });
});
