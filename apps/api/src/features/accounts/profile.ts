import type { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import { eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { badFields, forbidden, notSignedIn } from "../../platform/refusal.ts";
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

export async function changeProfile(
  platform: Platform,
  actor: Actor,
  changes: ParsedRequestOf<typeof updateProfile>["body"],
): Promise<Profile> {
  const { db, bus, config } = platform;
  if (changes.branch_id && changes.branch_id !== actor.branch_id) {
    if (actor.role !== "student") throw forbidden("Only an administrator can move staff");
    if ((await db.$count(branches, eq(branches.id, changes.branch_id))) === 0) {
      throw badFields({ branch_id: "Choose your home branch" });
    }
  }
  const phone = changes.phone && readPhoneNumber(changes.phone, config.PHONE_REGION);
  const changed = onlyRow(
    await db
      .update(profiles)
      .set({ id: actor.id, ...changes, phone })
      .where(eq(profiles.id, actor.id))
      .returning(),
  );
  if (changed.role === "student" && changed.branch_id && !changed.counsellor_id) {
    await assignWaitingStudents(platform, changed.branch_id);
  }
  bus.publish([actor.id], { type: "changed", topics: ["profile"] });
  bus.publish([changed.counsellor_id], { type: "changed", topics: ["caseload"] });
  return loadProfile(db, actor.id);
}
