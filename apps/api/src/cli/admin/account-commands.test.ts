import { randomUUID } from "node:crypto";
import {
  getProfile,
  logIn,
  logInByPhone,
  resetPassword,
} from "@overseas/domain/accounts/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { expect, test } from "vitest";
import { issueResetCode } from "../../features/sign-in/password-reset.ts";
import { hashPassword } from "../../features/sign-in/passwords.ts";
import { startSmsGateway } from "../../testing/sms-gateway.ts";
import { testServer } from "../../testing/test-server.ts";
import { commandsOn } from "./testing/run-command.ts";

const gateway = await startSmsGateway();
const server = await testServer(gateway.settings);
const { anonymous } = server;
const overseas = commandsOn(server.platform);
const password = "correct horse";

async function studentWithRecords(values) {
  const student = await server.student(undefined, values);
  await student.call(sendMessage, {
    params: { id: student.id },
    body: { id: randomUUID(), body: "Hello" },
  });
  return student;
}

test("staff add names the command that frees an address, which closes its empty holder", async () => {
  const squatter = await server.student();
  const add = () =>
    overseas("staff", "add", squatter.email, "--name", "A B", "--branch", squatter.branch_id);
  const named = /"overseas (.+)"/.exec((await add()).err)[1].split(" ");
  expect((await overseas(...named)).out).toContain("has been closed");
  expect((await squatter.attempt(getProfile)).status).toBe(401);
  expect((await add()).failed).toBe(false);
  expect((await overseas(...named)).err).toContain("is a counsellor");
});

test("the last way into records is not freed until the account is re-addressed", async () => {
  const holder = await studentWithRecords({ password_hash: await hashPassword(password) });
  const code = await issueResetCode(server.platform, holder.email);
  const readdress = (email) => overseas("accounts", "readdress", holder.id, email);
  expect((await overseas("accounts", "free", holder.email)).err).toContain(
    `overseas accounts readdress ${holder.id}`,
  );
  expect((await readdress((await server.student()).email)).err).toContain("is a student's address");

  await readdress("Own@Example.com");
  const email = "own@example.com";
  expect((await anonymous.call(logIn, { body: { email, password } })).profile.id).toBe(holder.id);
  const earlier = await anonymous.attempt(resetPassword, {
    body: { email, code, new_password: password },
  });
  expect(earlier.status).toBe(400);
  expect((await overseas("accounts", "free", holder.email)).out).toContain("No account signs in");
});

test("an account with records gives up its e-mail or its number, but not both", async () => {
  const phone = gateway.newNumber();
  const holder = await studentWithRecords({ phone, phone_verified: true });
  expect((await overseas("accounts", "free", holder.email)).out).toContain(
    "keeps its other way in",
  );
  expect((await overseas("accounts", "free", phone)).failed).toBe(true);
  const code = await gateway.askForCode(anonymous, phone);
  const { profile } = await anonymous.call(logInByPhone, { body: { phone, code } });
  expect(profile).toMatchObject({ id: holder.id, email: null });

  expect((await overseas("accounts", "readdress", phone, "late@example.com")).out).toContain(
    "One-time code",
  );
  expect((await overseas("accounts", "free", phone)).failed).toBe(false);
});

test("closing an account that holds records needs the flag, and staff cannot be closed", async () => {
  const holder = await studentWithRecords();
  expect((await overseas("accounts", "close", holder.email)).err).toContain("--erase-records");
  await holder.call(getProfile);
  await overseas("accounts", "close", holder.email, "--erase-records");
  expect((await holder.attempt(getProfile)).status).toBe(401);
  const { email } = await server.counsellor();
  expect((await overseas("accounts", "close", email)).err).toContain("No student has");
});
