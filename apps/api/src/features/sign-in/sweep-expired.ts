import { eq, lt, notExists } from "drizzle-orm";
import type { Job } from "../../platform/jobs.ts";
import { oneTimeCodes, refreshTokens, sessions } from "./tables.ts";

export const sweepExpiredJob: Job = {
  name: "sweep-expired-sign-ins",
  cron: "40 * * * *",
  async run({ db, now }) {
    const instant = now().toISOString();
    await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expires_at, instant));
    await db.delete(refreshTokens).where(lt(refreshTokens.expires_at, instant));
    const ownTokens = db
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.session_id, sessions.id));
    await db.delete(sessions).where(notExists(ownTokens));
  },
};
