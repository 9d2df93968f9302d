import {
  changeEmail,
  changePassword,
  deleteAccount,
  logIn,
} from "@overseas/domain/accounts/endpoints";
import { bookSlot } from "@overseas/domain/visits/endpoints";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { sampleVisit } from "../../testing/sample-events.ts";
import { postgresUrl } from "../../testing/scratch-database.ts";
import { testServer } from "../../testing/test-server.ts";
import { visitSlots } from "../visits/tables.ts";
import { hashPassword } from "./passwords.ts";
import { profiles } from "../profiles/tables.ts";

const server = await testServer();
const { db, pool } = server.platform;
const password = "correct horse";
const password_hash = await hashPassword(password);

async function isAnyoneWaiting() {
  const { rows } = await pool.query({
    text: "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  });
  return rows.length > 0;
}

/** Sends `request` in the middle of a transaction, which goes on once the request waits or is answered. */
async function interleave({ before, request, after = async () => {} }) {
  let outcome;
  await db.transaction(async (tx) => {
    await before(tx);
    let isAnswered = false;
    outcome = request().finally(() => (isAnswered = true));
    await expect.poll(async () => isAnswered || isAnyoneWaiting(), { timeout: 20_000 }).toBe(true);
    await after(tx);
  });
  return outcome;
}

describe.skipIf(!postgresUrl)("on PostgreSQL", () => {
  test.each([
    ["sign in", logIn, ({ email }) => ({ email, password }), 401],
    ["change the e-mail", changeEmail, () => ({ email: "thief@example.com", password }), 400],
    [
      "change the password",
      changePassword,
      () => ({ current_password: password, new_password: "the thief's own" }),
      400,
    ],
  ])("a password that is being replaced cannot %s", async (_name, endpoint, bodyOf, status) => {
    const student = await server.student(undefined, { password_hash });
    const replaced = { password_hash: await hashPassword("a better one") };
    const outcome = await interleave({
      before: (tx) => tx.update(profiles).set(replaced).where(eq(profiles.id, student.id)),
      request: () => student.attempt(endpoint, { body: bodyOf(student) }),
    });
    expect(outcome.status).toBe(status);
  });

  test("deleting an account while its visit is being cancelled does not deadlock", async () => {
    await server.institute();
    const { student, counsellor } = await server.pair();
    const [{ id }] = (await sampleVisit(counsellor)).slots;
    await student.call(bookSlot, { params: { id } });
    const slot = eq(visitSlots.id, id);
    // A cancellation locks the slot, and then the student through the foreign key.
    const outcome = await interleave({
      before: (tx) => tx.select().from(visitSlots).where(slot).for("no key update"),
      request: () => student.attempt(deleteAccount),
      after: (tx) =>
        tx.update(visitSlots).set({ cancelled_for: student.id, student_id: null }).where(slot),
    });
    expect(outcome.status).toBe(204);
  });
});
