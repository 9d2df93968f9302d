import { ACCOUNT_DELETED } from "@overseas/domain/accounts/credentials";
import { and, eq, gt, inArray } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { Refusal } from "../../platform/refusal.ts";
import { hashToken } from "./sessions.ts";
import { deletedAccountTokens, refreshTokens, sessions } from "./tables.ts";

/** Call it as an account closes, before its sign-ins are ended. */
export async function rememberTokensOfDeleted(tx: Db, profileId: string): Promise<void> {
  // Locked first, so that a refresh under way has added its token by the time they are copied.
  const own = await tx
    .select()
    .from(sessions)
    .where(eq(sessions.profile_id, profileId))
    .for("update");
  const ids = own.map(({ id }) => id);
  await tx
    .insert(deletedAccountTokens)
    .select(
      tx
        .select({ hash: refreshTokens.hash, expires_at: refreshTokens.expires_at })
        .from(refreshTokens)
        .where(inArray(refreshTokens.session_id, ids)),
    );
}

/** A device erases its outbox after a deletion, and must keep it after any other 401. */
export async function refuseIfDeleted({ db, now }: Platform, token: string): Promise<void> {
  const isKept = and(
    eq(deletedAccountTokens.hash, hashToken(token)),
    gt(deletedAccountTokens.expires_at, now().toISOString()),
  );
  if ((await db.$count(deletedAccountTokens, isKept)) > 0) {
    throw new Refusal(401, ACCOUNT_DELETED, "This account has been deleted");
  }
}
