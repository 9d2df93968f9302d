import DataLoader from "dataloader";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import { notSignedIn } from "../../platform/refusal.ts";
import type { Actor, Claimant } from "../../platform/route.ts";
import { verifyToken } from "./access-token.ts";

/** The one rule of which sign-ins stand: each `s`, with its account `p`. */
const STANDING = "sessions s join profiles p on p.id = s.profile_id and p.disabled_at is null";

/** For a statement that confirms a `Claimant` itself. `sessionId` is the SQL for its `unconfirmed_session_id`. */
export function isConfirmed(sessionId: string): string {
  return `(${sessionId} is null or (select true from ${STANDING} where s.id = ${sessionId}))`;
}

/**
 * Every request asks the database, so that a sign-out counts at once on every
 * process. Requests that arrive together share one query; nothing is cached.
 */
const actors = perPlatform(
  ({ pool }) =>
    new DataLoader<string, Actor | null>(
      async (sessionIds) => {
        const { rows } = await pool.query<Actor>({
          name: "actors",
          text: `select p.id, p.role, p.branch_id, s.id as session_id
                 from ${STANDING} where s.id = any($1::uuid[])`,
          values: [sessionIds],
        });
        const bySession = new Map(rows.map((actor) => [actor.session_id, actor]));
        return sessionIds.map((id) => bySession.get(id) ?? null);
      },
      { cache: false, batchScheduleFn: setImmediate },
    ),
);

export async function authenticate(platform: Platform, accessToken: string): Promise<Actor | null> {
  const token = await verifyToken(platform, accessToken);
  if (!token) return null;
  const actor = await actors(platform).load(token.sid);
  token.claimant = actor
    ? { id: actor.id, role: actor.role, unconfirmed_session_id: token.sid }
    : undefined;
  return actor;
}

export async function recall(
  platform: Platform,
  accessToken: string,
): Promise<Claimant | undefined> {
  return (await verifyToken(platform, accessToken))?.claimant;
}

/** For a one-trip route's rare answer that does not come from its own statement. */
export async function confirm(
  platform: Platform,
  { unconfirmed_session_id: id }: Claimant,
): Promise<void> {
  if (id && !(await actors(platform).load(id))) throw notSignedIn();
}
