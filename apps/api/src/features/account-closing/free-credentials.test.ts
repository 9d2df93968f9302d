import { randomUUID } from "node:crypto";
import {
  deleteAccount,
  getProfile,
  logInByPhone,
  logOut,
  refreshSignIn,
  resetPassword,
  updateProfile,
  verifyPhone,
} from "@overseas/domain/accounts/endpoints";
import { deleteDocument } from "@overseas/domain/documents/endpoints";
import { sendMessage } from "@overseas/domain/messages/endpoints";
import { addDays } from "date-fns/addDays";
import { describe, expect, test } from "vitest";
import { Caller } from "../../testing/caller.ts";
import { upload } from "../../testing/document-steps.ts";
import { startSmsGateway } from "../../testing/sms-gateway.ts";
import { testServer } from "../../testing/test-server.ts";
import { openSession } from "../sign-in/sessions.ts";
import { sweepExpiredJob } from "../sign-in/sweep-expired.ts";
import { deletedAccountTokens } from "../sign-in/tables.ts";
import { purgeAccountsJob } from "./purge-accounts.ts";

const gateway = await startSmsGateway();
const server = await testServer(gateway.settings);
const { anonymous, platform } = server;

const proofOf = async (phone) => ({ phone, code: await gateway.askForCode(anonymous, phone) });
const claim = async (person, phone) => person.attempt(verifyPhone, { body: await proofOf(phone) });

/** Someone who tapped "I am new here". */
async function phoneOnlyStudent() {
  const phone = gateway.newNumber();
  const { profile, access_token } = await anonymous.call(logInByPhone, {
    body: await proofOf(phone),
  });
  return Object.assign(new Caller(server.url, profile.id, access_token), { phone });
}

describe("a code takes a number back", () => {
  test("from an empty account, which is closed though it had a counsellor and once a document", async () => {
    const { student, counsellor } = await server.pair();
    const mistake = await phoneOnlyStudent();
    await mistake.call(updateProfile, {
      body: { full_name: "Asha", branch_id: counsellor.branch_id },
    });
    await mistake.call(deleteDocument, { params: { id: (await upload(mistake)).id } });

    expect((await claim(student, mistake.phone)).body.phone_verified).toBe(true);
    expect((await mistake.attempt(getProfile)).status).toBe(401);
    const { profile } = await anonymous.call(resetPassword, {
      body: { ...(await proofOf(mistake.phone)), new_password: "battery staple" },
    });
    expect(profile.id).toBe(student.id);
  });

  test("from an account with an e-mail, which loses only the proof", async () => {
    const phone = gateway.newNumber();
    const sibling = await server.student(undefined, { phone, phone_verified: true });
    expect((await claim(await server.student(), phone)).status).toBe(200);
    expect(await sibling.call(getProfile)).toMatchObject({ phone, phone_verified: false });
  });

  test("but never the last way into an account that holds records", async () => {
    const holder = await phoneOnlyStudent();
    await holder.call(sendMessage, {
      params: { id: holder.id },
      body: { id: randomUUID(), body: "Hello" },
    });
    expect((await claim(await server.student(), holder.phone)).error.code).toBe("phone_taken");
    expect((await holder.call(getProfile)).phone_verified).toBe(true);
  });

  test("and the rows of a feature added later are records too", async () => {
    const holder = await phoneOnlyStudent();
    await platform.pool.query({ text: "create table loans (borrower uuid references profiles)" });
    await platform.pool.query({ text: "insert into loans values ($1)", values: [holder.id] });
    expect((await claim(await server.student(), holder.phone)).error.code).toBe("phone_taken");
  });
});

test("a deleted account's other devices are told so, until their tokens would have expired", async () => {
  const student = await server.student();
  const [laptop, signedOut] = [
    await openSession(platform, student.id),
    await openSession(platform, student.id),
  ];
  const refresh = async (body) => {
    const { status, error } = await anonymous.attempt(refreshSignIn, { body });
    return `${status} ${error.code}`;
  };
  await anonymous.call(logOut, { body: signedOut });
  await student.call(deleteAccount);
  await purgeAccountsJob([]).run(platform);
  expect([await refresh(laptop), await refresh(signedOut)]).toEqual([
    "401 account_deleted",
    "401 not_signed_in",
  ]);

  server.setClock(addDays(new Date(), 61));
  expect(await refresh(laptop)).toBe("401 not_signed_in");
  await sweepExpiredJob.run(platform);
  expect(await platform.db.$count(deletedAccountTokens)).toBe(0);
});
