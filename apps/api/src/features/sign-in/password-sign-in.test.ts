import { randomUUID } from "node:crypto";
import {
  getProfile,
  logIn,
  logOut,
  refreshSignIn,
  signUp,
} from "@overseas/domain/accounts/endpoints";
import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";
import { eq, like } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { rateLimits } from "../../platform/rate-tables.ts";
import { Caller } from "../../testing/caller.ts";
import { testServer } from "../../testing/test-server.ts";
import { sweepExpiredJob } from "./sweep-expired.ts";
import { profiles } from "../profiles/tables.ts";
import { refreshTokens, sessions } from "./tables.ts";

const server = await testServer({ ACCESS_TOKEN_SECONDS: 900 });
const { anonymous, platform } = server;
const password = "correct horse";

async function newAccount() {
  const email = `${randomUUID()}@example.com`;
  const signIn = await anonymous.call(signUp, { body: { email, password } });
  return {
    ...signIn,
    email,
    caller: new Caller(server.url, signIn.profile.id, signIn.access_token),
  };
}
const refresh = (refresh_token) => anonymous.attempt(refreshSignIn, { body: { refresh_token } });
const statusOf = async (caller) => (await caller.attempt(getProfile)).status;

describe("sign-up and sign-in", () => {
  test("an e-mail ignores case and stray spaces, and has one account", async () => {
    const { profile } = await anonymous.call(signUp, {
      body: { email: " Asha@Example.COM ", password },
    });
    const again = await anonymous.call(logIn, { body: { email: "ASHA@example.com", password } });
    expect(again.profile).toMatchObject({
      id: profile.id,
      email: "asha@example.com",
      full_name: null,
    });
    const twin = await anonymous.attempt(signUp, { body: { email: "asha@example.com", password } });
    expect([twin.status, Object.keys(twin.error.fields)]).toEqual([409, ["email"]]);
  });

  test("nobody signs up as staff", async () => {
    const body = { email: "boss@example.com", password, role: "counsellor" };
    expect((await anonymous.call(signUp, { body })).profile.role).toBe("student");
  });

  test.each([
    [{}, ["email", "password"]],
    [{ email: "asha@", password }, ["email"]],
    [{ email: "a@example.com", password: "short" }, ["password"]],
    [{ email: ["a@example.com"], password: "x".repeat(201) }, ["email", "password"]],
  ])("%j is refused field by field", async (body, fields) => {
    const { status, error } = await anonymous.attempt(signUp, { body });
    expect([status, Object.keys(error.fields)]).toEqual([400, fields]);
  });

  test("passwords are Argon2id and refresh tokens are hashed", async () => {
    const { profile, refresh_token } = await newAccount();
    const [row] = await platform.db.select().from(profiles).where(eq(profiles.id, profile.id));
    expect(row.password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(await platform.db.select().from(refreshTokens))).not.toContain(
      refresh_token,
    );
  });

  test("a wrong password, an unknown e-mail and a disabled account get one answer", async () => {
    const [known, disabled] = [await newAccount(), await newAccount()];
    await platform.db
      .update(profiles)
      .set({ disabled_at: new Date().toISOString() })
      .where(eq(profiles.id, disabled.profile.id));
    for (const body of [
      { email: known.email, password: "wrong" },
      { email: "nobody@example.com", password },
      { email: disabled.email, password },
    ]) {
      expect(await anonymous.attempt(logIn, { body })).toMatchObject({
        status: 401,
        error: { code: "wrong_credentials" },
      });
    }
    expect(await statusOf(disabled.caller)).toBe(401);
    expect((await refresh(disabled.refresh_token)).status).toBe(401);
  });

  test("guessing one account is stopped, even in parallel, and its campus still signs in", async () => {
    const [victim, neighbour] = [await newAccount(), await newAccount()];
    const guess = () =>
      anonymous.attempt(logIn, { body: { email: victim.email, password: "guess" } });
    const outcomes = await Promise.all(Array.from({ length: 14 }, guess));
    expect(outcomes.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(
      Number(outcomes.find(({ status }) => status === 429).headers.get("retry-after")),
    ).toBeGreaterThan(0);
    for (let turn = 0; turn < 12; turn += 1) {
      await anonymous.call(logIn, { body: { email: neighbour.email, password } });
    }
  });

  test("the right password, sent many times at once, is never taken for guessing", async () => {
    const { email } = await newAccount();
    const enter = async () =>
      (await anonymous.attempt(logIn, { body: { email, password } })).status;
    expect(await Promise.all(Array.from({ length: 25 }, enter))).toEqual(Array(25).fill(200));
    expect(await enter()).toBe(200);
  });

  test("tries that a wider limit refused are not held against the account", async () => {
    const { email } = await newAccount();
    const enter = async () =>
      (await anonymous.attempt(logIn, { body: { email, password } })).status;
    await enter();
    const ofAddress = like(rateLimits.key, "guess-address%");
    await platform.db.update(rateLimits).set({ points: 1000 }).where(ofAddress);
    for (let turn = 0; turn < 11; turn += 1) expect(await enter()).toBe(429);
    await platform.db.delete(rateLimits).where(ofAddress);
    expect(await enter()).toBe(200);
  });
});

describe("refresh", () => {
  test("an access token expires, and a refresh replaces it", async () => {
    const { caller, refresh_token } = await newAccount();
    server.setClock(addSeconds(new Date(), 901));
    expect(await statusOf(caller)).toBe(401);
    caller.token = (await refresh(refresh_token)).body.access_token;
    expect(await statusOf(caller)).toBe(200);
  });

  test("a token works until its successor is used; after that, its reuse revokes the sign-in", async () => {
    const { caller, refresh_token: first } = await newAccount();
    const socket = await caller.listen();
    expect((await refresh(first)).status).toBe(200);
    const second = (await refresh(first)).body.refresh_token;
    const third = (await refresh(second)).body.refresh_token;

    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(401);
    expect(await statusOf(caller)).toBe(401);
    await expect.poll(socket.closedWith).toBe(4401);
  });

  test("parallel refreshes of one token all succeed, and any of their answers carries on", async () => {
    const { refresh_token } = await newAccount();
    const outcomes = await Promise.all(Array.from({ length: 5 }, () => refresh(refresh_token)));
    expect(outcomes.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect((await refresh(outcomes[2].body.refresh_token)).status).toBe(200);
  });

  test("a sign-in unused for 60 days ends and is swept, and a used one stays", async () => {
    const [idle, active] = [await newAccount(), await newAccount()];
    server.setClock(addDays(new Date(), 59));
    const renewed = (await refresh(active.refresh_token)).body;
    server.setClock(addDays(new Date(), 61));
    expect((await refresh(idle.refresh_token)).status).toBe(401);
    await sweepExpiredJob.run(platform);
    expect(await platform.db.$count(sessions, eq(sessions.profile_id, idle.profile.id))).toBe(0);
    expect((await refresh(renewed.refresh_token)).status).toBe(200);
  });

  test("a browser gets an HttpOnly cookie for each account, and no token in the body", async () => {
    const post = (path, body, cookie = "") =>
      fetch(`${server.url}/api/auth/${path}`, {
        method: "POST",
        headers: { cookie },
        body: JSON.stringify(body),
      });
    const accounts = [await newAccount(), await newAccount()];
    const jar = [];
    for (const { email } of accounts) {
      const response = await post("login", { email, password, refresh_cookie: true });
      expect(await response.json()).not.toHaveProperty("refresh_token");
      expect(response.headers.get("set-cookie")).toMatch(/HttpOnly.*SameSite=Strict/);
      jar.push(response.headers.get("set-cookie").split(";")[0]);
    }
    const [first, second] = accounts.map(({ profile }) => ({ account_id: profile.id }));
    const cookies = jar.join("; ");
    expect((await post("logout", first, cookies)).headers.get("set-cookie")).toContain("Max-Age=0");
    expect((await post("refresh", first, cookies)).status).toBe(401);
    const renewed = await (await post("refresh", second, cookies)).json();
    expect([renewed.profile.id, renewed.refresh_token]).toEqual([second.account_id, undefined]);
  });
});

describe("sign-out", () => {
  test("ends that device's tokens and socket at once, is safe to repeat, and spares other devices", async () => {
    const { caller, email, refresh_token } = await newAccount();
    const laptop = new Caller(
      server.url,
      "",
      (await anonymous.call(logIn, { body: { email, password } })).access_token,
    );
    const [socket, laptopSocket] = [await caller.listen(), await laptop.listen()];
    await anonymous.call(logOut, { body: { refresh_token } });
    await anonymous.call(logOut, { body: { refresh_token } });
    expect([await statusOf(caller), (await refresh(refresh_token)).status]).toEqual([401, 401]);
    await expect.poll(socket.closedWith).toBe(4401);
    expect([await statusOf(laptop), laptopSocket.closedWith()]).toEqual([200, undefined]);
    expect((await caller.listen()).closedWith()).toBe(4401);
  });

  test("one that this process never heard of closes the socket at the next resync", async () => {
    const { caller } = await newAccount();
    const socket = await caller.listen();
    await platform.db.delete(sessions).where(eq(sessions.profile_id, caller.id));
    platform.bus.publish("everyone", { type: "resync" });
    await expect.poll(socket.closedWith).toBe(4401);
  });

  test("with no refresh token, it ends the bearer's sign-in", async () => {
    const { caller } = await newAccount();
    await caller.call(logOut);
    expect(await statusOf(caller)).toBe(401);
  });
});
