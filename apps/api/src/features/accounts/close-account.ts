import { eq } from "drizzle-orm";
import { wakeJob } from "../../platform/jobs.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { announceFreedSeat, freeSeats } from "../batches/seats.ts";
import { announcePlace } from "../branches/branch-events.ts";
import { requireStudent } from "../caseload/student-access.ts";
import { freeSlots } from "../visits/bookings.ts";
import { purgeAccountsJob } from "./purge-accounts.ts";
import { deleteSessions } from "./sessions.ts";
import { profiles } from "./tables.ts";

/** Nobody can reach the student from here on, and their e-mail and number are free again. */
export async function closeAccount(platform: Platform, actor: Actor): Promise<void> {
  const { db, bus, now } = platform;
  const { student, slots, seats } = await db.transaction(async (tx) => {
    const found = await requireStudent(tx, actor, actor.id, { lock: true });
    // Before the update: clearing a unique column locks out foreign keys, which
    // would deadlock with the cancellation of a visit that holds the student's slot.
    const freed = { slots: await freeSlots(tx, actor.id), seats: await freeSeats(tx, actor.id) };
    const instant = now().toISOString();
    await tx
      .update(profiles)
      .set({
        deleted_at: instant,
        disabled_at: instant,
        counsellor_id: null,
        full_name: null,
        email: null,
        phone: null,
        phone_verified: false,
        password_hash: null,
        push_token: null,
      })
      .where(eq(profiles.id, actor.id));
    await deleteSessions(tx, actor.id);
    return { student: found, ...freed };
  });
  bus.publish([student.id], { type: "signed_out" });
  bus.publish([student.counsellor_id], { type: "student_removed", student_id: student.id });
  for (const { branch_id } of slots) await announcePlace(platform, "visits", student.id, branch_id);
  for (const batch of seats) await announceFreedSeat(platform, student.id, batch);
  await wakeJob(platform, purgeAccountsJob);
}
