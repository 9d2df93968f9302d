import { randomUUID } from "node:crypto";
import {
  changeEmail,
  changePassword,
  getProfile,
  getSettings,
  logIn,
  requestPhoneCode,
  resetPassword,
  updateProfile,
} from "@overseas/domain/accounts/endpoints";
import { addHours } from "date-fns/addHours";
import { describe, expect, test } from "vitest";
import { Caller } from "../../testing/caller.ts";
import { testServer } from "../../testing/test-server.ts";
import { issueResetCode, RESET_CODE_HOURS } from "../sign-in/password-reset.ts";
import { hashPassword } from "../sign-in/passwords.ts";
import { sendPush } from "../notices/send-push.ts";

const server = await testServer();
const { anonymous, platform } = server;
const password = "correct horse";
const password_hash = await hashPassword(password);
const logInStatus = async (email, typed) =>
  (await anonymous.attempt(logIn, { body: { email, password: typed } })).status;

describe("details", () => {
  test.each([
    "98765 43210",
    "098765-43210",
    "+91 (98765) 43210",
    "0091 9876543210",
    "919876543210",
    "९८७६५ ४३२१०",
  ])("%s is stored as E.164", async (phone) => {
    const student = await server.student(undefined, { phone: null });
    expect((await student.call(updateProfile, { body: { phone } })).phone).toBe("+919876543210");
  });

  test.each([
    [{ phone: "12345" }, "phone"],
    [{ phone: "1111111111" }, "phone"],
    [{ phone: "+91 55555 55555" }, "phone"],
    [{ phone: " " }, "phone"],
    [{ full_name: "   " }, "full_name"],
    [{ full_name: "A\0" }, "full_name"],
    [{ branch_id: randomUUID() }, "branch_id"],
    [{ muted_pushes: ["everything"] }, "muted_pushes.0"],
  ])("%j is refused beside its field", async (body, field) => {
    const { status, error } = await (await server.student()).attempt(updateProfile, { body });
    expect([status, Object.keys(error.fields)]).toEqual([400, [field]]);
  });

  test("a student cannot set their role, counsellor, e-mail or proof", async () => {
    const [{ student }, other] = [await server.pair(), await server.counsellor()];
    const before = await student.call(getProfile);
    const body = {
      role: "counsellor",
      counsellor_id: other.id,
      email: "x@example.com",
      phone_verified: true,
    };
    expect(await student.call(updateProfile, { body })).toEqual(before);
  });

  test("an edit made on a value that has changed since is refused whole", async () => {
    const student = await server.student();
    const was = { full_name: "Asha Patil" };
    const renamed = await student.call(updateProfile, { body: { full_name: "Asha R Patil", was } });
    const late = await student.attempt(updateProfile, {
      body: { full_name: "A Patil", phone: "9822140417", was },
    });
    expect([late.status, late.error.detail]).toEqual([409, { full_name: "Asha R Patil" }]);
    expect(await student.call(updateProfile, { body: { was: { password_hash: "?" } } })).toEqual(
      renamed,
    );
  });

  test("a new home branch keeps the counsellor, and gives one to a student who was waiting", async () => {
    const [{ student, counsellor }, waiting, elsewhere] = [
      await server.pair(),
      await server.student(),
      await server.counsellor(),
    ];
    const body = { branch_id: elsewhere.branch_id };
    expect(await student.call(updateProfile, { body })).toMatchObject({
      ...body,
      counsellor_id: counsellor.id,
    });
    expect((await waiting.call(updateProfile, { body })).counsellor_id).toBe(elsewhere.id);
    expect((await counsellor.attempt(updateProfile, { body })).status).toBe(403);
  });

  test("a muted kind of push is not sent, and the others are", async () => {
    const student = await server.student();
    await student.call(updateProfile, { body: { muted_pushes: ["message"] } });
    const socket = await student.listen();
    for (const kind of ["message", "visit"])
      await sendPush(platform, student.id, { kind, id: randomUUID(), student_id: student.id });
    await expect.poll(() => socket.events.map(({ payload }) => payload?.kind)).toEqual(["visit"]);
  });

  test("with no gateway, phone sign-in is not offered", async () => {
    expect(await anonymous.call(getSettings)).toMatchObject({ phone_sign_in: false, demo: null });
    expect(
      (await anonymous.attempt(requestPhoneCode, { body: { phone: "9876543210" } })).status,
    ).toBe(403);
  });
});

describe("credentials", () => {
  test("a new password needs the current one, and ends the other sign-ins only", async () => {
    const student = await server.student(undefined, { password_hash });
    const { access_token } = await anonymous.call(logIn, {
      body: { email: student.email, password },
    });
    const laptop = new Caller(server.url, student.id, access_token);
    const socket = await laptop.listen();
    const new_password = "battery staple";

    const wrong = await student.attempt(changePassword, {
      body: { current_password: "no", new_password },
    });
    expect([wrong.status, Object.keys(wrong.error.fields)]).toEqual([400, ["current_password"]]);
    await student.call(changePassword, { body: { current_password: password, new_password } });
    await student.call(getProfile);
    await expect.poll(socket.closedWith).toBe(4401);
    expect((await laptop.attempt(getProfile)).status).toBe(401);
    expect([
      await logInStatus(student.email, password),
      await logInStatus(student.email, new_password),
    ]).toEqual([401, 200]);
  });

  test("a new e-mail needs the password, and must be free", async () => {
    const [student, other] = [
      await server.student(undefined, { password_hash }),
      await server.student(),
    ];
    const attempt = async (body) => (await student.attempt(changeEmail, { body })).status;
    expect(await attempt({ email: "new@example.com", password: "not the one" })).toBe(400);
    expect(await attempt({ email: other.email, password })).toBe(409);
    expect(await attempt({ email: "New@example.com", password })).toBe(200);
    expect(await logInStatus("new@example.com", password)).toBe(200);
  });
});

describe("an administrator's code", () => {
  const reset = (email, code) =>
    anonymous.attempt(resetPassword, { body: { email, code, new_password: "battery staple" } });

  test("sets a password once, as it is typed, for its own account, and signs out every device", async () => {
    const [counsellor, other] = [await server.counsellor(), await server.student()];
    const code = await issueResetCode(platform, counsellor.email.toUpperCase());
    expect((await reset(other.email, code)).status).toBe(400);
    expect(
      (await reset(counsellor.email, code.toLowerCase().replaceAll("-", " "))).body.profile.id,
    ).toBe(counsellor.id);
    expect((await reset(counsellor.email, code)).status).toBe(400);
    expect((await counsellor.attempt(getProfile)).status).toBe(401);
    expect(await logInStatus(counsellor.email, "battery staple")).toBe(200);
  });

  test("expires, and fails as an unknown e-mail does", async () => {
    const student = await server.student();
    const code = await issueResetCode(platform, student.email);
    server.setClock(addHours(new Date(), RESET_CODE_HOURS + 1));
    const late = await reset(student.email, code);
    expect(late.status).toBe(400);
    expect((await reset("nobody@example.com", code)).body).toEqual(late.body);
    expect((await reset(undefined, code)).status).toBe(400);
  });
});

test("students hear at once that their counsellor's name has changed", async () => {
  const { student, counsellor } = await server.pair();
  const { events } = await student.listen();
  await counsellor.call(updateProfile, { body: { full_name: "Meera Joshi" } });
  await expect.poll(() => events).toEqual([{ type: "changed", topics: ["profile"] }]);
});

test("a number from abroad needs only the right length, and one from home a real range", async () => {
  const student = await server.student();
  const attempt = (phone) => student.attempt(updateProfile, { body: { phone } });
  expect((await attempt("+44 7700 900123")).body.phone).toBe("+447700900123");
  expect((await attempt("+44 7700")).status).toBe(400);
  expect((await attempt("+91 00000 00001")).status).toBe(400);
});
