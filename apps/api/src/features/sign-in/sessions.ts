import { hash, randomBytes } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { and, eq, gt, lte, ne } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import { notSignedIn } from "../../platform/refusal.ts";
import type { Transaction } from "../../platform/transaction.ts";
import { signAccessToken } from "./access-token.ts";
import { refreshTokens, sessions } from "./tables.ts";

export const REFRESH_TOKEN_DAYS = 60;

export interface Tokens {
  profile_id: string;
  access_token: string;
  refresh_token: string;
}

export function hashToken(token: string): string {
  return hash("sha256", token);
}

async function issueTokens(
  platform: Platform,
  tx: Db,
  session: typeof sessions.$inferSelect,
): Promise<Tokens> {
  const refresh_token = randomBytes(32).toString("base64url");
  await tx.insert(refreshTokens).values({
    hash: hashToken(refresh_token),
    session_id: session.id,
    generation: session.used_generation + 1,
    expires_at: addDays(platform.now(), REFRESH_TOKEN_DAYS).toISOString(),
  });
  const access_token = await signAccessToken(platform, session.id);
  return { profile_id: session.profile_id, access_token, refresh_token };
}

export async function openSessionIn(
  platform: Platform,
  tx: Db,
  profileId: string,
): Promise<Tokens> {
  const opened = await tx.insert(sessions).values({ profile_id: profileId }).returning();
  return issueTokens(platform, tx, onlyRow(opened));
}

export function openSession(platform: Platform, profileId: string): Promise<Tokens> {
  return platform.db.transaction((tx) => openSessionIn(platform, tx, profileId));
}

async function findRefreshToken(
  { db, now }: Platform,
  token: string,
): Promise<typeof refreshTokens.$inferSelect | undefined> {
  const [found] = await db
    .select()
    .from(refreshTokens)
    .where(
      and(
        eq(refreshTokens.hash, hashToken(token)),
        gt(refreshTokens.expires_at, now().toISOString()),
      ),
    );
  return found;
}

/**
 * A token works until its successor has been used, so a lost reply signs nobody
 * out. Using it after that means that two parties hold it, and ends the sign-in.
 */
export async function rotateTokens(platform: Platform, token: string): Promise<Tokens> {
  const found = await findRefreshToken(platform, token);
  if (!found) throw notSignedIn();
  const tokens = await platform.db.transaction(async (tx) => {
    const [session] = await tx
      .update(sessions)
      .set({ used_generation: found.generation })
      .where(
        and(eq(sessions.id, found.session_id), lte(sessions.used_generation, found.generation)),
      )
      .returning();
    return session && issueTokens(platform, tx, session);
  });
  if (tokens) return tokens;
  await endSession(platform, found.session_id);
  throw notSignedIn();
}

export async function endSession({ db, bus }: Platform, sessionId: string): Promise<void> {
  const [ended] = await db.delete(sessions).where(eq(sessions.id, sessionId)).returning();
  if (ended) bus.publish([ended.profile_id], { type: "signed_out", session_id: sessionId });
}

/** Ends an account's sign-ins, and closes their sockets after the commit. */
export async function endSessions(
  { bus }: Platform,
  tx: Transaction,
  profileId: string,
  exceptId?: string,
): Promise<void> {
  const ended = await tx
    .delete(sessions)
    .where(
      and(eq(sessions.profile_id, profileId), exceptId ? ne(sessions.id, exceptId) : undefined),
    )
    .returning({ id: sessions.id });
  tx.afterCommit(() => {
    for (const { id } of ended) bus.publish([profileId], { type: "signed_out", session_id: id });
  });
}

export async function endSessionOfToken(platform: Platform, token: string): Promise<void> {
  const found = await findRefreshToken(platform, token);
  if (found) await endSession(platform, found.session_id);
}
