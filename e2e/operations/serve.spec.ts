import { once } from "node:events";
import { request as httpRequest } from "node:http";
import { text } from "node:stream/consumers";
import { Caller } from "@overseas/api/testing/caller";
import { freePort } from "@overseas/api/testing/free-port";
import { startOverseas } from "@overseas/api/testing/overseas-process";
import { getProfile, getSettings, logIn, signUp } from "@overseas/domain/accounts/endpoints";
import { listBranches } from "@overseas/domain/branches/endpoints";
import { listStudents } from "@overseas/domain/caseload/endpoints";
import { expect } from "@playwright/test";
import { test } from "./installation-test.ts";

const refusalOf = (start: Promise<unknown>) => start.then(() => "it started", String);

test("names everything that is missing or wrong, and repeats no value", async () => {
  const said = await refusalOf(
    startOverseas("serve", {
      TOKEN_SECRET: "too-short",
      TOLL_FREE_NUMBER: "",
      TIME_ZONE: "Pune",
      PHONE_REGION: "India",
      TRUSTED_PROXIES: "nginx",
    }),
  );
  expect(said.match(/^\w+ is (missing|not valid)/gm)?.sort()).toEqual([
    "DATABASE_URL is missing",
    "PHONE_REGION is not valid",
    "TIME_ZONE is not valid",
    "TOKEN_SECRET is not valid",
    "TOLL_FREE_NUMBER is missing",
    "TRUSTED_PROXIES is not valid",
  ]);
  expect(said).not.toContain("too-short");
});

test("explains half of a file store's settings, an absent database and a taken port", async ({
  installation,
}) => {
  expect(await refusalOf(installation.start("serve", { S3_BUCKET: "overseas" }))).toContain(
    "S3_ENDPOINT is missing",
  );

  const DATABASE_URL = `postgres://overseas:hunter2@127.0.0.1:${await freePort()}/overseas`;
  const unreachable = await refusalOf(installation.start("serve", { DATABASE_URL }));
  expect(unreachable).toContain("The database at DATABASE_URL did not let us in");
  expect(unreachable).not.toContain("hunter2");

  const { port: PORT } = new URL((await installation.start("serve")).url);
  expect(await refusalOf(installation.start("serve", { PORT }))).toContain(
    `Port ${PORT} is in use`,
  );
});

test("three processes migrate one empty database together, and it has nothing of the demo", async ({
  installation,
}) => {
  const settings = {
    TOLL_FREE_NUMBER: "1800 111 2222",
    TIME_ZONE: "Asia/Dubai",
    PHONE_REGION: "ae",
  };
  const servers = await Promise.all([1, 2, 3].map(() => installation.start("serve", settings)));
  for (const { url } of servers) {
    expect(await new Caller(url).call(getSettings)).toMatchObject({
      toll_free_number: "1800 111 2222",
      time_zone: "Asia/Dubai",
      phone_region: "AE",
      demo: null,
    });
  }

  const caller = new Caller(servers[0]!.url);
  const body = { email: "student@example.com", password: "demo-password" };
  expect((await caller.attempt(logIn, { body })).status).toBe(401);
  const byCode = await caller.attempt(
    { method: "post", path: "/auth/otp/verify" },
    { body: { phone: "+919876543210", code: "000000" } },
  );
  expect(byCode.status).toBeGreaterThanOrEqual(400);
  caller.token = (await caller.call(signUp, { body })).access_token;
  expect((await caller.call(listBranches)).items).toEqual([]);
});

test("sets security headers on the API and on the web app", async ({ installation }) => {
  const { url } = await installation.start("serve", {
    EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.example.com/1",
  });
  const [api, web] = await Promise.all([fetch(`${url}/api/nowhere`), fetch(`${url}/home`)]);
  for (const { headers } of [api, web]) {
    expect(headers.get("x-content-type-options")).toBe("nosniff");
    expect(headers.get("strict-transport-security")).toContain("max-age");
    expect(headers.get("content-security-policy")).toContain("frame-ancestors 'none'");
  }
  expect([api.status, web.status]).toEqual([404, 200]);
  expect(web.headers.get("content-security-policy")).toMatch(
    /connect-src [^;]* https:\/\/sentry\.example\.com;/,
  );
  expect(web.headers.get("content-security-policy")).not.toContain("unsafe-eval");
});

test("counts sign-ups by the forwarded address only when a trusted proxy names it", async ({
  installation,
}) => {
  // So low that each address gets one try. Both processes count in the same table.
  const RATE_LIMIT_FACTOR = "0.00001";
  const [direct, proxied] = await Promise.all([
    installation.start("serve", { RATE_LIMIT_FACTOR }),
    installation.start("serve", { RATE_LIMIT_FACTOR, TRUSTED_PROXIES: "127.0.0.1" }),
  ]);
  let serial = 0;
  const signUpAt = async ({ url }: { url: string }, forwarded?: string) =>
    (
      await fetch(`${url}/api${signUp.path}`, {
        method: "POST",
        headers: forwarded ? { "x-forwarded-for": forwarded } : {},
        body: JSON.stringify({ email: `${++serial}@example.com`, password: "a long password" }),
      })
    ).status;

  expect(await signUpAt(direct, "192.0.2.1")).toBe(200);
  expect(await signUpAt(direct, "192.0.2.2")).toBe(429);
  expect(await signUpAt(proxied)).toBe(429);
  expect(await signUpAt(proxied, "192.0.2.1")).toBe(200);
  expect(await signUpAt(proxied, "192.0.2.2")).toBe(200);
  // The proxy appends the address that it saw. What comes before it is the caller's own word.
  expect(await signUpAt(proxied, "192.0.2.3, 192.0.2.2")).toBe(429);
});

test("logs JSON lines with no token or personal data", async ({ installation }) => {
  const server = await installation.start("serve");
  const { student, counsellor } = await (await installation.cast(server)).pair();
  await student.call(getProfile);
  await counsellor.call(listStudents, { query: { q: "Asha" } });
  await counsellor.attempt({ method: "get", path: `/students/${student.id}` });
  await student.attempt({ method: "get", path: `/${student.email}` });
  await student.attempt(logIn, { body: { email: student.email, password: "a wrong password" } });
  await server.stop();

  const lines = server
    .output()
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(lines).toContainEqual(
    expect.objectContaining({ method: "GET", route: "/api/students/:id", status: 200 }),
  );
  for (const secret of [student.id, student.token!, "Asha", "example.com", "wrong password"]) {
    expect(server.output()).not.toContain(secret);
  }
});

test("finishes a request under way on SIGTERM, takes no new one, and exits with 0", async ({
  installation,
}) => {
  const server = await installation.start("serve");
  const { student } = await (await installation.cast(server)).pair();
  const socket = await student.listen();
  const slow = httpRequest(`${server.url}/api${signUp.path}`, {
    method: "POST",
    headers: { expect: "100-continue" },
  });
  await once(slow, "continue");

  const stopped = server.stop();
  await expect.poll(() => socket.closedWith()).toBeDefined();
  await expect(
    fetch(`${server.url}/api/health`, { headers: { connection: "close" } }),
  ).rejects.toThrow();

  const [response] = await once(
    slow.end(JSON.stringify({ email: "late@example.com", password: "a long password" })),
    "response",
  );
  expect(JSON.parse(await text(response)).profile.email).toBe("late@example.com");
  expect(await stopped).toBe(0);
});
