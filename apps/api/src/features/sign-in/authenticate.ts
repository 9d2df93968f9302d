import DataLoader from "dataloader";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { sessionIdOf } from "./access-token.ts";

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
                 from sessions s join profiles p on p.id = s.profile_id
                 where s.id = any($1::uuid[]) and p.disabled_at is null`,
          values: [sessionIds],
        });
        const bySession = new Map(rows.map((actor) => [actor.session_id, actor]));
        return sessionIds.map((id) => bySession.get(id) ?? null);
      },
      { cache: false, batchScheduleFn: setImmediate },
    ),
);

export async function authenticate(platform: Platform, accessToken: string): Promise<Actor | null> {
  const sessionId = await sessionIdOf(platform, accessToken);
  return sessionId ? actors(platform).load(sessionId) : null;
}
