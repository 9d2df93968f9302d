import { purgeAccountsJob } from "./features/accounts/purge-accounts.ts";
import { sweepExpiredJob } from "./features/accounts/sweep-expired.ts";
import { looseFileSweep } from "./platform/files/loose-files.ts";
import type { Job } from "./platform/jobs.ts";

export const jobs: Job[] = [purgeAccountsJob, sweepExpiredJob, looseFileSweep];
