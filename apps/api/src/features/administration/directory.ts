import { idField } from "@overseas/domain/contract/fields";
import { and, eq, isNull, or, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { conflict, Refusal } from "../../platform/refusal.ts";
import { readPhoneNumber } from "../profiles/phone-number.ts";
import { profiles } from "../profiles/tables.ts";
import type { Account } from "../profiles/tables.ts";
import { branches } from "../branches/tables.ts";
import { isActiveStudent } from "../assignments/assignment.ts";

// Finds people and branches by what an administrator knows of them, which is rarely an id.

type Branch = typeof branches.$inferSelect;

function noSuch(message: string): Refusal {
  return new Refusal(404, "not_found", message);
}

/** By code or id, else by name. */
export async function findBranch(db: Db, typed: string): Promise<Branch> {
  const wanted = typed.trim().toLowerCase();
  const all = await db.select().from(branches).orderBy(branches.name);
  const keyed = all.find(({ code, id }) => code?.toLowerCase() === wanted || id === wanted);
  const named = keyed ? [keyed] : all.filter(({ name }) => name.toLowerCase() === wanted);
  if (named.length > 1) {
    const keys = named.map(({ code, id, city }) => `${code ?? id} (${city})`).join(", ");
    throw conflict("ambiguous", `Several branches are named "${typed}". Give one of: ${keys}`);
  }
  if (named[0]) return named[0];
  const known = all.map(({ code, name }) => (code ? `${name} (${code})` : name)).join(", ");
  throw noSuch(
    all.length > 0
      ? `No branch has the code or name "${typed}". There are: ${known}`
      : `There are no branches yet. Add them with "overseas import branches <file>"`,
  );
}

export async function findCounsellor(db: Db, email: string): Promise<Account> {
  const [found] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.role, "counsellor"), eq(profiles.email, email.trim().toLowerCase())));
  if (!found) throw noSuch(`No counsellor has the e-mail ${email}. See "overseas staff list"`);
  return found;
}

export async function findActiveCounsellor(db: Db, email: string): Promise<Account> {
  const found = await findCounsellor(db, email);
  if (found.disabled_at) throw conflict("disabled", `${found.email} is disabled`);
  return found;
}

/** By e-mail, id or phone. Siblings may share a phone, so that can be ambiguous. */
async function findAmong(
  { db, config }: Platform,
  among: SQL | undefined,
  noun: string,
  typed: string,
): Promise<Account> {
  const wanted = typed.trim().toLowerCase();
  const isId = idField.safeParse(wanted).success;
  const isPhone = !isId && /^[\d\s()+.-]+$/.test(wanted);
  const found = await db
    .select()
    .from(profiles)
    .where(
      and(
        among,
        or(
          eq(profiles.email, wanted),
          isId ? eq(profiles.id, wanted) : undefined,
          isPhone ? eq(profiles.phone, readPhoneNumber(wanted, config.PHONE_REGION)) : undefined,
        ),
      ),
    );
  if (found.length > 1) {
    const keys = found.map(({ email, id, full_name }) => `${email ?? id} (${full_name})`);
    throw conflict("ambiguous", `Several ${noun}s have ${typed}. Give one of: ${keys.join(", ")}`);
  }
  if (!found[0]) throw noSuch(`No ${noun} has the e-mail, phone or id ${typed}`);
  return found[0];
}

export function findStudent(platform: Platform, typed: string): Promise<Account> {
  return findAmong(platform, isActiveStudent, "student", typed);
}

export function findAccount(platform: Platform, typed: string): Promise<Account> {
  return findAmong(platform, isNull(profiles.deleted_at), "account", typed);
}

export type Listing = Record<string, string | number | null>[];

export function listStaff(db: Db, branchId?: string): Promise<Listing> {
  return db
    .select({
      name: profiles.full_name,
      email: profiles.email,
      branch: branches.name,
      students: sql<number>`(select count(*)::int from profiles s
        where s.counsellor_id = ${profiles.id} and s.disabled_at is null)`,
      status: sql<string>`case when ${profiles.disabled_at} is not null then 'disabled'
        when ${profiles.password_hash} is null then 'no password yet' else 'active' end`,
    })
    .from(profiles)
    .innerJoin(branches, eq(branches.id, profiles.branch_id))
    .where(and(eq(profiles.role, "counsellor"), branchId ? eq(branches.id, branchId) : undefined))
    .orderBy(branches.name, profiles.full_name, profiles.email);
}

const counsellors = alias(profiles, "counsellors");

export function listStudents(
  db: Db,
  only: { branchId?: string; counsellorId?: string; waiting?: boolean },
): Promise<Listing> {
  return db
    .select({
      name: profiles.full_name,
      email: profiles.email,
      phone: profiles.phone,
      branch: branches.name,
      counsellor: counsellors.email,
      id: profiles.id,
    })
    .from(profiles)
    .innerJoin(branches, eq(branches.id, profiles.branch_id))
    .leftJoin(counsellors, eq(counsellors.id, profiles.counsellor_id))
    .where(
      and(
        isActiveStudent,
        only.branchId ? eq(branches.id, only.branchId) : undefined,
        only.counsellorId ? eq(profiles.counsellor_id, only.counsellorId) : undefined,
        only.waiting ? isNull(profiles.counsellor_id) : undefined,
      ),
    )
    .orderBy(branches.name, profiles.full_name, profiles.id);
}
