import {
  changeEmail,
  getProfile,
  logIn,
  logInByPhone,
  requestPhoneCode,
  resetPassword,
  updateProfile,
  verifyPhone,
} from "@overseas/domain/accounts/endpoints";
import { addMinutes } from "date-fns/addMinutes";
import { describe, expect, onTestFinished, test } from "vitest";
import { DEMO_ACCESS } from "../../demo/demo-access.ts";
import { Caller } from "../../testing/caller.ts";
import { startSmsGateway } from "../../testing/sms-gateway.ts";
import { testServer } from "../../testing/test-server.ts";
import { issueResetCode } from "./password-reset.ts";
import { oneTimeCodes } from "./tables.ts";

const gateway = await startSmsGateway();
const { texts, newNumber } = gateway;
const server = await testServer(gateway.settings);
const { anonymous, platform } = server;

const textedCode = (phone) => gateway.askForCode(anonymous, phone);
const ask = (phone) => anonymous.attempt(requestPhoneCode, { body: { phone } });
const verify = (phone, code, extra) =>
  anonymous.attempt(logInByPhone, { body: { phone, code, ...extra } });
const otherThan = (code) => (code === "111111" ? "222222" : "111111");

async function provedStudent() {
  const phone = newNumber();
  return { phone, student: await server.student(undefined, { phone, phone_verified: true }) };
}

describe("codes", () => {
  test("go through the gateway, are stored hashed, and open the account that proved the number, once", async () => {
    const { phone, student } = await provedStudent();
    const code = await textedCode(`0${phone.slice(3)}`);
    expect(texts.at(-1)).toMatchObject({ to: phone, authorization: "Bearer gateway-secret" });
    expect(JSON.stringify(await platform.db.select().from(oneTimeCodes))).not.toMatch(
      new RegExp(`${code}|${phone.slice(3)}`),
    );

    const outcomes = await Promise.all(
      [1, 2, 3].map(() => verify(phone, `${code.slice(0, 3)} ${code.slice(3)}`)),
    );
    expect(outcomes.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 400, 400]);
    expect(outcomes.find(({ status }) => status === 200).body.profile.id).toBe(student.id);
  });

  test("expire, and belong to one number", async () => {
    const phone = newNumber();
    const code = await textedCode(phone);
    expect((await verify(newNumber(), code)).status).toBe(400);
    server.setClock(addMinutes(new Date(), 11));
    expect((await verify(phone, code)).error.fields).toHaveProperty("code");
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong tries the right code gets %i", async (tries, status) => {
    const phone = newNumber();
    const code = await textedCode(phone);
    await Promise.all(Array.from({ length: tries }, () => verify(phone, otherThan(code))));
    expect((await verify(phone, code)).status).toBe(status);
  });

  test("are random, and a number gets five in a row however it is written", async () => {
    const phone = newNumber();
    const codes = new Set();
    for (let turn = 0; turn < 5; turn += 1) codes.add(await textedCode(phone));
    expect(codes.size).toBeGreaterThan(1);
    expect(
      (await anonymous.attempt(requestPhoneCode, { body: { phone: phone.slice(3) } })).status,
    ).toBe(429);
    expect(texts.filter(({ to }) => to === phone)).toHaveLength(5);
  });

  test("a resend that fails says so, spends no try, and leaves the delivered code good", async () => {
    const phone = newNumber();
    const code = await textedCode(phone);
    gateway.status = 500;
    onTestFinished(() => void (gateway.status = 202));
    for (let turn = 0; turn < 6; turn += 1) {
      expect(await ask(phone)).toMatchObject({ status: 503, error: { code: "text_not_sent" } });
    }
    expect((await verify(phone, code)).status).toBe(200);
    gateway.status = 202;
    for (let turn = 0; turn < 4; turn += 1) expect((await ask(phone)).status).toBe(200);
  });

  test("unverified numbers abroad share a daily limit, which spares verified ones and those at home", async () => {
    const abroad = (index) => `+4474001${String(index).padStart(5, "0")}`;
    await server.student(undefined, { phone: abroad(999), phone_verified: true });
    for (let index = 0; index < 100; index += 1) await textedCode(abroad(index));
    const { status, error } = await ask("+1 876 210 1234");
    expect([status, error.message]).toEqual([429, expect.stringContaining("Use your e-mail")]);
    expect([(await ask(abroad(999))).status, (await ask(newNumber())).status]).toEqual([200, 200]);
  });

  test("the demo's code is fixed, and texts nobody", async () => {
    platform.config.demo = DEMO_ACCESS;
    onTestFinished(() => void (platform.config.demo = null));
    const phone = newNumber();
    await anonymous.call(requestPhoneCode, { body: { phone } });
    expect((await verify(phone, "000000")).status).toBe(200);
    expect(texts.map(({ to }) => to)).not.toContain(phone);
  });
});

describe("a number with no proved account", () => {
  test("opens nobody's files, and its code can then link it to an e-mail sign-in", async () => {
    const phone = newNumber();
    const student = await server.student(undefined, { phone });
    const code = await textedCode(phone);
    expect((await verify(phone, code)).error.code).toBe("no_account");

    expect((await student.call(verifyPhone, { body: { phone, code } })).phone_verified).toBe(true);
    expect((await verify(phone, await textedCode(phone))).body.profile.id).toBe(student.id);
  });

  test("gets a new account when that is chosen, apart from one that only typed the number", async () => {
    const phone = newNumber();
    const code = await textedCode(phone);
    expect((await verify(phone, code, { create_account: false })).status).toBe(409);
    const typist = await server.student(undefined, { phone });
    const { profile } = (await verify(phone, code, { create_account: true })).body;
    expect(profile).toMatchObject({ role: "student", phone, phone_verified: true, email: null });
    expect(profile.id).not.toBe(typist.id);
  });
});

describe("the proof", () => {
  test("ends with an administrator's reset, so that whoever took an address has no way back in", async () => {
    const { phone, student: squatter } = await provedStudent();
    const code = await textedCode(phone);
    const { email } = squatter;
    const new_password = "battery staple";
    const { profile } = await anonymous.call(resetPassword, {
      body: { email, code: await issueResetCode(platform, email), new_password },
    });
    expect(profile.phone_verified).toBe(false);
    expect((await squatter.attempt(getProfile)).status).toBe(401);
    expect((await verify(phone, code)).error.code).toBe("no_account");
    const byText = await anonymous.attempt(resetPassword, { body: { phone, code, new_password } });
    expect(byText.error.code).toBe("no_account");
  });

  test("survives saving the same number, and is cleared by another", async () => {
    const { phone, student } = await provedStudent();
    const save = async (typed) =>
      (await student.call(updateProfile, { body: { phone: typed } })).phone_verified;
    expect([await save(phone.slice(3)), await save(newNumber()), await save(phone)]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test("cannot be cleared by an account with no other way in, until it adds an e-mail", async () => {
    const phone = newNumber();
    const caller = new Caller(
      server.url,
      "",
      (await verify(phone, await textedCode(phone))).body.access_token,
    );
    const renumber = () => caller.attempt(updateProfile, { body: { phone: newNumber() } });
    expect((await renumber()).error.code).toBe("verify_first");

    const body = { email: "late@example.com", password: "correct horse" };
    expect(
      (await caller.attempt(changeEmail, { body: { ...body, password: "short" } })).status,
    ).toBe(400);
    await caller.call(changeEmail, { body });
    await anonymous.call(logIn, { body });
    expect((await renumber()).status).toBe(200);
  });

  test("lets a code reset the password, which a typed number does not", async () => {
    const reset = async (phone) =>
      anonymous.attempt(resetPassword, {
        body: { phone, code: await textedCode(phone), new_password: "battery staple" },
      });
    const typed = newNumber();
    await server.student(undefined, { phone: typed });
    expect((await reset(typed)).status).toBe(409);

    const { phone, student } = await provedStudent();
    expect((await reset(phone)).status).toBe(200);
    await anonymous.call(logIn, { body: { email: student.email, password: "battery staple" } });
    expect((await student.attempt(getProfile)).status).toBe(401);
  });
});
