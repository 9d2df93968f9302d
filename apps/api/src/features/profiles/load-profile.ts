import type { Profile } from "@overseas/domain/accounts/profile";
import { eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { notSignedIn } from "../../platform/refusal.ts";
import { branches } from "../branches/tables.ts";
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

/** Tells the person's devices and their counsellor. Call it after the commit. */
export function publishProfileChange(
  { bus }: Platform,
  { id, counsellor_id }: Pick<Profile, "id" | "counsellor_id">,
): void {
  bus.publish([id], { type: "changed", topics: ["profile"] });
  bus.publish([counsellor_id], { type: "changed", topics: ["caseload", "threads"] });
}

/** Publishes a change that the person made, and returns their profile as it now is. */
export async function announceProfile(platform: Platform, id: string): Promise<Profile> {
  const profile = await loadProfile(platform.db, id);
  publishProfileChange(platform, profile);
  return profile;
}
