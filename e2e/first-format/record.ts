// Wrote the fixtures beside this file. They stand for data that is out in the world, so a
// later format gets a folder of its own and these are never recorded again.
import { randomUUID } from "node:crypto";
import { cp, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pdfFile } from "@overseas/api/testing/sample-files";
import { writeCaseHistory } from "../harness/case-history.ts";
import { HeadlessApp, picked } from "../harness/headless-app.ts";
import { Installation } from "../harness/installation.ts";
import { runProgram } from "../harness/run-program.ts";

const FIXTURES = join(import.meta.dirname, "fixtures");
const dump = join(FIXTURES, "database.sql");

const installation = await Installation.create();
try {
  const student = await writeCaseHistory(
    await installation.cast(await installation.start("serve")),
  );
  await rm(FIXTURES, { recursive: true, force: true });
  await mkdir(FIXTURES);
  await cp(join(installation.dataDir, "files"), join(FIXTURES, "files"), { recursive: true });
  await runProgram(
    "pg_dump",
    "--no-owner",
    "--inserts",
    "--exclude-schema=pgboss",
    `--file=${dump}`,
    installation.database.url,
  );
  // Without psql's own commands and the comments, any client can run it.
  await writeFile(
    dump,
    (await readFile(dump, "utf8")).replaceAll(/^(--.*|\\(un)?restrict .*)?\n/gm, ""),
  );

  // An app that was never started sends nothing.
  const app = new HeadlessApp(student, "student");
  const lane = student.id;
  const about = { kind: "destination", id: "ireland" } as const;
  await app.messages.add({
    id: randomUUID(),
    lane,
    payload: { body: "Written on the train", about },
  });
  await app.messages.add({
    id: randomUUID(),
    lane,
    payload: { body: "", about: null },
    file: picked(pdfFile(100, "ticket.pdf")),
  });
  await app.documents.add({
    id: randomUUID(),
    lane: "documents",
    payload: { category: "visa", type: "Bank statement" },
    file: picked(pdfFile(150)),
  });

  const files = [...app.contents.files].map(async ([id, file]) => [id, await file.text()]);
  const device = {
    values: Object.fromEntries(app.contents.values),
    files: Object.fromEntries(await Promise.all(files)),
  };
  await writeFile(join(FIXTURES, "outbox.json"), `${JSON.stringify(device, null, 2)}\n`);
} finally {
  await installation.close();
}
