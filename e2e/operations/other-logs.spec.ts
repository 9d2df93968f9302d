import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { userInfo } from "node:os";
import { join } from "node:path";
import { COMING_INTAKE } from "@overseas/api/testing/coming-intake";
import { storeCode } from "@overseas/api/features/sign-in/one-time-codes";
import { hashPassword } from "@overseas/api/features/sign-in/passwords";
import { startBackgroundProcess } from "@overseas/api/testing/background-process";
import { requireProgram } from "@overseas/api/testing/find-program";
import { freePort } from "@overseas/api/testing/free-port";
import { startScratchPostgres } from "@overseas/api/testing/scratch-postgres";
import { changeEmail, signUp, verifyPhone } from "@overseas/domain/accounts/endpoints";
import { startApplication } from "@overseas/domain/applications/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";
import { Installation } from "../harness/installation.ts";
import { blocksOf } from "../harness/manual.ts";
import { test } from "./installation-test.ts";

test("PostgreSQL's log quotes nobody, whatever is taken or sent twice at once", async () => {
  await using cleanup = new AsyncDisposableStack();
  const postgres = await startScratchPostgres();
  cleanup.defer(postgres.stop);
  const installation = await Installation.create(postgres.url);
  cleanup.defer(() => installation.close());
  const cast = await installation.cast(await installation.start("serve"));
  const [phone, code] = ["+919822140417", "123456"];
  const body = { email: "private@example.com", password: "correct horse" };
  const password_hash = await hashPassword(body.password);
  const rivals = await Promise.all([1, 2, 3].map(() => cast.student(undefined, { password_hash })));

  const claims = await Promise.all(
    rivals.flatMap((rival) => [
      rival.attempt(changeEmail, { body }),
      rival.attempt(signUp, { body }),
    ]),
  );
  expect(claims.map(({ status }) => status).sort((a, b) => a - b)).toEqual([
    200, 409, 409, 409, 409, 409,
  ]);
  const institute_id = (await cast.institute()).id;
  for (const rival of rivals) {
    await storeCode(cast.platform, phone, code, 10);
    await rival.call(verifyPhone, { body: { phone, code } });
    const message = { params: { id: rival.id }, body: { id: randomUUID(), body: "private words" } };
    const application = { body: { institute_id, course: "private law", intake: COMING_INTAKE } };
    await Promise.all(
      rivals.flatMap(() => [
        rival.call(sendMessage, message),
        rival.attempt(startApplication, application),
      ]),
    );
  }

  await expect(installation.rows("select the_last_line")).rejects.toThrow();
  await expect.poll(postgres.log).toContain("the_last_line");
  expect(postgres.log()).not.toMatch(/private|9822140417|Asha/);
});

test("the manual's nginx block passes requests on, and logs no search when the server is down", async ({
  installation,
}, { outputDir }) => {
  const program = requireProgram("nginx");
  const server = await installation.start("serve");
  const front = `127.0.0.1:${await freePort()}`;
  const block = blocksOf("deploying.md", "nginx")[0]!
    .replace("443 ssl", front)
    .replaceAll(/ssl_certificate.*/g, "")
    .replace("http://127.0.0.1:4000", server.url);
  const folders = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${name};`,
  );
  await mkdir(outputDir, { recursive: true });
  await writeFile(
    join(outputDir, "nginx.conf"),
    `daemon off; user ${userInfo().username}; pid nginx.pid; error_log stderr notice; events {} http { ${folders.join(" ")} ${block} }`,
  );
  const nginx = await startBackgroundProcess(
    [program, "-p", outputDir, "-c", "nginx.conf", "-e", "stderr"],
    {
      ready: /start worker process/,
    },
  );

  const search = async () => (await fetch(`http://${front}/api/students?q=Asha`)).status;
  expect(await search()).toBe(401);
  await server.stop();
  expect(await search()).toBe(502);
  await nginx.stop();
  expect(nginx.output()).not.toContain("Asha");
});
