import { logIn, resetPassword } from "@overseas/domain/accounts/endpoints";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { issueResetCode } from "./password-reset.ts";
import { hashPassword } from "./passwords.ts";

// A tenth of each limit: 1 wrong password from one address, 10 from anywhere, and 3 wrong codes.
const server = await testServer({ TRUSTED_PROXIES: "127.0.0.1", RATE_LIMIT_FACTOR: 0.1 });
const [password, new_password] = ["correct horse", "battery staple"];
const password_hash = await hashPassword(password);

async function statusFrom(address, { path }, body) {
  const response = await fetch(`${server.url}/api${path}`, {
    method: "POST",
    headers: { "x-forwarded-for": address },
    body: JSON.stringify(body),
  });
  return response.status;
}

test("a reset clears the lock that wrong passwords left, at every address", async () => {
  const { email } = await server.student(undefined, { password_hash });
  for (let host = 1; host <= 10; host += 1) {
    expect(await statusFrom(`192.0.2.${host}`, logIn, { email, password: "guess" })).toBe(401);
  }
  expect(await statusFrom("192.0.2.99", logIn, { email, password })).toBe(429);

  const code = await issueResetCode(server.platform, email);
  expect(await statusFrom("192.0.2.99", resetPassword, { email, code, new_password })).toBe(200);
  expect(await statusFrom("192.0.2.1", logIn, { email, password: new_password })).toBe(200);
});

test.each([
  ["2001:db8:0:1::1", "2001:DB8:0:1:ffff:0:0:2", 429],
  ["2001:db8:0:1::1", "2001:db8:0:2::1", 401],
  ["::ffff:192.0.2.1", "192.0.2.1", 429],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2", 401],
])("after a guess from %s, one from %s gets %i", async (first, second, status) => {
  const body = { email: (await server.student()).email, password: "guess" };
  await statusFrom(first, logIn, body);
  expect(await statusFrom(second, logIn, body)).toBe(status);
});

test("strangers who guess at an administrator's code are slowed, and cannot void it", async () => {
  const { email } = await server.student();
  const code = await issueResetCode(server.platform, email);
  const reset = (address, typed) =>
    statusFrom(address, resetPassword, { email, code: typed, new_password });
  for (const address of ["192.0.2.1", "192.0.2.2", "192.0.2.3"]) {
    for (let turn = 0; turn < 3; turn += 1) expect(await reset(address, "GUESS")).toBe(400);
    expect(await reset(address, code)).toBe(429);
  }
  expect(await reset("192.0.2.99", code)).toBe(200);
});
