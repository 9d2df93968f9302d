import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { clearRefreshCookie } from "../sign-in/refresh-cookie.ts";
import { closeAccount } from "./close-account.ts";
import { purgeAccountsJob } from "./purge-accounts.ts";

/** Ends a student's account in each of `features`, and knows none of them by name. */
export function accountClosingFeature(features: readonly Feature[]): Feature {
  return {
    routes: [
      route(deleteAccount, async (platform, { actor, http }) => {
        await transact(platform, (tx) => closeAccount(platform, tx, features, actor.id));
        clearRefreshCookie(http, actor.id);
      }),
    ],
    jobs: [purgeAccountsJob(features)],
  };
}
