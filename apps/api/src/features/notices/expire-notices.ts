import { NOTICE_LIFE_DAYS } from "@overseas/domain/notices/notice";
import { lt } from "drizzle-orm";
import type { Job } from "../../platform/jobs.ts";
import { transact } from "../../platform/transaction.ts";
import { settleNotices } from "./settle-notices.ts";
import { notices } from "./tables.ts";

const LIFE_MS = NOTICE_LIFE_DAYS * 24 * 60 * 60_000;

export const expireNoticesJob: Job = {
  name: "expire-notices",
  cron: "20 * * * *",
  run(platform) {
    const oldest = new Date(platform.now().getTime() - LIFE_MS).toISOString();
    return transact(platform, (tx) => settleNotices(platform, tx, lt(notices.at, oldest)));
  },
};
