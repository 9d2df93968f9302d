import { randomUUID } from "node:crypto";
import { cp, mkdir } from "node:fs/promises";
import { join } from "node:path";
import { Caller } from "@overseas/api/testing/caller";
import { startScratchPostgres } from "@overseas/api/testing/scratch-postgres";
import { refreshSignIn } from "@overseas/domain/accounts/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { expectCaseHistory, writeCaseHistory } from "../harness/case-history.ts";
import { Installation } from "../harness/installation.ts";
import { runProgram } from "../harness/run-program.ts";
import { test } from "./installation-test.ts";

test("a backup of a running server, made as the manual says, restores into an empty one", async ({
  installation,
}, testInfo) => {
  const { refresh_token } = await writeCaseHistory(
    await installation.cast(await installation.start("serve")),
  );
  const [dump, files] = [testInfo.outputPath("overseas.dump"), testInfo.outputPath("files")];
  await mkdir(testInfo.outputDir, { recursive: true });
  await runProgram("pg_dump", "--format=custom", `--file=${dump}`, installation.database.url);
  await cp(join(installation.dataDir, "files"), files, { recursive: true });

  const postgres = await startScratchPostgres();
  const restored = await Installation.create(postgres.url);
  try {
    await runProgram(
      "pg_restore",
      "--no-owner",
      "--single-transaction",
      `--dbname=${restored.database.url}`,
      dump,
    );
    await cp(files, join(restored.dataDir, "files"), { recursive: true });
    const { url } = await restored.start("serve");

    const student = await expectCaseHistory(url);
    expect(
      (await new Caller(url).call(refreshSignIn, { body: { refresh_token } })).profile.id,
    ).toBe(student.id);
    const next = await student.call(sendMessage, {
      params: { id: student.id },
      body: { id: randomUUID(), body: "Thank you" },
    });
    expect(next.seq).toBe(3);
  } finally {
    await restored.close();
    await postgres.stop();
  }
});
