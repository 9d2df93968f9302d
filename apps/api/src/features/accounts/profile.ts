import type { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, fieldConflict, forbidden, notSignedIn } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { branches } from "../branches/tables.ts";
import { assignWaitingStudents } from "../caseload/assignment.ts";
import { readPhoneNumber } from "./phone-number.ts";
import { profiles } from "./tables.ts";

const counsellors = alias(profiles, "counsellors");
const counsellorBranches = alias(branches, "counsellor_branches");

export async function loadProfile(db: Db, id: string): Promise<Profile> {
  const [row] = await db
    .select({
      own: profiles,
      branch_name: branches.name,
      counsellor: { id: counsellors.id, full_name: counsellors.full_name },
      office: { branch_name: counsellorBranches.name, branch_phone: counsellorBranches.phone },
    })
    .from(profiles)
    .leftJoin(branches, eq(branches.id, profiles.branch_id))
    .leftJoin(counsellors, eq(counsellors.id, profiles.counsellor_id))
    .leftJoin(counsellorBranches, eq(counsellorBranches.id, counsellors.branch_id))
    .where(eq(profiles.id, id));
  if (!row || row.own.disabled_at) throw notSignedIn();
  const { own, branch_name, counsellor, office } = row;
  return {
    id,
    role: own.role,
    full_name: own.full_name,
    phone: own.phone,
    phone_verified: own.phone_verified,
    email: own.email,
    branch_id: own.branch_id,
    counsellor_id: own.counsellor_id,
    push_token: own.push_token,
    created_at: own.created_at,
    muted_pushes: own.muted_pushes,
    branch_name,
    counsellor: counsellor &&
      office && { id: counsellor.id, full_name: counsellor.full_name ?? "", ...office },
  };
}

/** Tells the person's other devices and their counsellor, and returns the profile as it now is. */
export async function announceProfile({ db, bus }: Platform, id: string): Promise<Profile> {
  const profile = await loadProfile(db, id);
  bus.publish([id], { type: "changed", topics: ["profile"] });
  bus.publish([profile.counsellor_id], { type: "changed", topics: ["caseload"] });
  return profile;
}

/** A new home branch assigns a counsellor only to a student who has none. */
export async function changeProfile(
  platform: Platform,
  actor: Actor,
  changes: BodyOf<typeof updateProfile>,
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
    await assignWaitingStudents(platform, changed.branch_id);
  }
  return announceProfile(platform, actor.id);
}
