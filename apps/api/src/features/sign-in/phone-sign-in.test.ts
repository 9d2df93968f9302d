import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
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
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { DEMO_ACCESS } from "../../demo/demo-access.ts";
import { Caller } from "../../testing/caller.ts";
import { testServer } from "../../testing/test-server.ts";
import { oneTimeCodes } from "./tables.ts";

const texts = [];
let gatewayStatus = 202;
const gateway = createServer((request, response) => {
  void json(request).then((text) => {
    texts.push({ ...text, authorization: request.headers.authorization });
    response.writeHead(gatewayStatus).end();
  });
});
await once(gateway.listen(0, "127.0.0.1"), "listening");
afterAll(() => void gateway.close());

const server = await testServer({
  SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}/send`,
  SMS_GATEWAY_TOKEN: "gateway-secret",
});
const { anonymous, platform } = server;

let lastNumber = 9_800_000_000;
const newNumber = () => `+91${(lastNumber += 1)}`;
const verify = (phone, code, extra) =>
  anonymous.attempt(logInByPhone, { body: { phone, code, ...extra } });
const otherThan = (code) => (code === "111111" ? "222222" : "111111");

async function textedCode(phone) {
  await anonymous.call(requestPhoneCode, { body: { phone } });
  return /\d{6}/.exec(texts.at(-1).text)[0];
}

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

  test("a gateway that fails is reported in words", async () => {
    gatewayStatus = 500;
    onTestFinished(() => void (gatewayStatus = 202));
    const { status, error } = await anonymous.attempt(requestPhoneCode, {
      body: { phone: newNumber() },
    });
    expect([status, error.code]).toEqual([503, "text_not_sent"]);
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
  test("belongs to one account", async () => {
    const { phone } = await provedStudent();
    const { status, error } = await (
      await server.student()
    ).attempt(verifyPhone, { body: { phone, code: await textedCode(phone) } });
    expect([status, error.code]).toEqual([409, "phone_taken"]);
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
