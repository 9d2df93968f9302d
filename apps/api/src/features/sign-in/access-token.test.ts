import { getProfile } from "@overseas/domain/accounts/endpoints";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { sessions } from "./tables.ts";

const server = await testServer({ ACCESS_TOKEN_SECONDS: 900 });

test("a token whose signature is remembered still expires, and still ends with its sign-in", async () => {
  const student = await server.student();
  const status = async () => (await student.attempt(getProfile)).status;
  expect(await status()).toBe(200);
  server.setClock(new Date(Date.now() + 901_000));
  expect(await status()).toBe(401);

  server.setClock(new Date());
  expect(await status()).toBe(200);
  await server.platform.db.delete(sessions).where(eq(sessions.profile_id, student.id));
  expect(await status()).toBe(401);
});
