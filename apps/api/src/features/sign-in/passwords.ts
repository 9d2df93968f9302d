import { hash, verify } from "@node-rs/argon2";
import { sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { profiles } from "../profiles/tables.ts";

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

/** Takes as long with no stored hash, so that timing does not tell which e-mails have accounts. */
export async function passwordMatches(stored: string | null, password: string): Promise<boolean> {
  if (stored) return verify(stored, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}

/**
 * Checking a password takes long enough for a reset to pass it. So what the check
 * allows is done under this condition: the account is open, and has that password still.
 */
export function stillHasPassword(id: string, checked: string | null): SQL {
  return sql`${profiles.id} = ${id} and ${profiles.disabled_at} is null
    and ${profiles.password_hash} is not distinct from ${checked}`;
}
