import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { getProfile } from "@overseas/domain/accounts/endpoints";
import { CLOSE_UNAUTHORISED } from "@overseas/domain/contract/live-event";
import { expect, onTestFinished, test } from "vitest";
import { OVERSEAS, SERVE_SETTINGS } from "../../testing/overseas-process.ts";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";
import { joinOtherProcesses } from "../join-other-processes.ts";

const server = await testServer();

function overseas(...args) {
  const env = {
    DATABASE_URL: server.platform.config.DATABASE_URL,
    TOKEN_SECRET: SERVE_SETTINGS.TOKEN_SECRET,
  };
  return promisify(execFile)(OVERSEAS[0], [OVERSEAS[1], ...args], { env });
}

test.runIf(postgresUrl)("open apps hear of a command that ran in its own process", async () => {
  onTestFinished(await joinOtherProcesses(server.platform));
  const { student, counsellor } = await server.pair();
  const next = await server.counsellor({ branch_id: counsellor.branch_id });
  const sockets = await Promise.all([student, counsellor, next].map((each) => each.listen()));

  const { stdout } = await overseas("staff", "disable", counsellor.email);
  expect(stdout).toContain("Handed on 1 student");
  await expect.poll(() => sockets[0].events[0]?.topics).toContain("profile");
  await expect.poll(sockets[1].closedWith).toBe(CLOSE_UNAUTHORISED);
  await expect.poll(() => sockets[2].events[0]?.topics).toContain("caseload");
  expect((await student.call(getProfile)).counsellor_id).toBe(next.id);
});

test.runIf(postgresUrl)("a failure prints its cause alone, and exits with 1", async () => {
  await expect(overseas("staff", "disable", "nobody@example.com")).rejects.toMatchObject({
    code: 1,
    stdout: "",
    stderr: 'No counsellor has the e-mail nobody@example.com. See "overseas staff list"\n',
  });
});
