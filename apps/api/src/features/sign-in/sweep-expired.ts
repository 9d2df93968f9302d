import { eq, lt, notExists } from "drizzle-orm";
import type { Job } from "../../platform/jobs.ts";
import { deletedAccountTokens, oneTimeCodes, refreshTokens, sessions } from "./tables.ts";

export const sweepExpiredJob: Job = {
  name: "sweep-expired-sign-ins",
  cron: "40 * * * *",
  async run({ db, now }) {
    for (const table of [oneTimeCodes, refreshTokens, deletedAccountTokens]) {
      await db.delete(table).where(lt(table.expires_at, now().toISOString()));
    }
    const ownTokens = db
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.session_id, sessions.id));
    await db.delete(sessions).where(notExists(ownTokens));
  },
};
