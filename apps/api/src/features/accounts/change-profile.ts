import type { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, fieldConflict, forbidden, notSignedIn } from "../../platform/refusal.ts";
import { refuseClash } from "../../platform/refuse-clash.ts";
import type { Actor } from "../../platform/route.ts";
import { assignWaitingStudents } from "../assignments/assignment.ts";
import { branches } from "../branches/tables.ts";
import { announceProfile } from "../profiles/load-profile.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { profiles } from "../profiles/tables.ts";

/** A new home branch assigns a counsellor only to a student who has none. */
export async function changeProfile(
  platform: Platform,
  actor: Actor,
  { was, ...changes }: BodyOf<typeof updateProfile>,
): Promise<Profile> {
  const { db, config } = platform;
  if (changes.branch_id && changes.branch_id !== actor.branch_id) {
    if (actor.role !== "student") throw forbidden("Only an administrator can move staff");
    if ((await db.$count(branches, eq(branches.id, changes.branch_id))) === 0) {
      throw badFields({ branch_id: "Choose your home branch" });
    }
  }
  const phone = changes.phone && readPhoneNumber(changes.phone, config.PHONE_REGION);
  const changed = await db.transaction(async (tx) => {
    const [before] = await tx
      .select()
      .from(profiles)
      .where(eq(profiles.id, actor.id))
      .for("no key update");
    if (!before || before.disabled_at) throw notSignedIn();
    const { full_name, branch_id, push_token, muted_pushes } = before;
    refuseClash({ full_name, phone: before.phone, branch_id, push_token, muted_pushes }, was);
    const isNewNumber = phone !== undefined && phone !== before.phone;
    // Clearing the proof would leave this account with no way in.
    if (isNewNumber && !before.email) {
      throw fieldConflict(
        "verify_first",
        "phone",
        "You sign in with this number, so verify the new one to change it",
      );
    }
    const phone_verified = before.phone_verified && !isNewNumber;
    return onlyRow(
      await tx
        .update(profiles)
        .set({ ...changes, phone, phone_verified })
        .where(eq(profiles.id, actor.id))
        .returning(),
    );
  });
  if (changed.role === "counsellor" && changes.full_name) {
    const students = await db
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.counsellor_id, actor.id));
    const audience = students.map(({ id }) => id);
    platform.bus.publish(audience, { type: "changed", topics: ["profile"] });
  }
  if (changed.role === "student" && changed.branch_id && !changed.counsellor_id) {
    await assignWaitingStudents(platform, changed.branch_id, actor.id);
  }
  return announceProfile(platform, actor.id);
}
