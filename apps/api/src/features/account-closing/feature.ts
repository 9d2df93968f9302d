import { deleteAccount, verifyPhone } from "@overseas/domain/accounts/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { fieldConflict } from "../../platform/refusal.ts";
import { route } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { announceProfile } from "../profiles/load-profile.ts";
import { provePhone } from "../sign-in/phone-sign-in.ts";
import { clearRefreshCookie } from "../sign-in/refresh-cookie.ts";
import { closeAccount } from "./close-account.ts";
import { freePhone } from "./free-credentials.ts";
import { purgeAccountsJob } from "./purge-accounts.ts";

const PHONE_TAKEN =
  "This number is the only way into another account. Add an e-mail to that account, or ask your branch";

/** Ends a student's account in each of `features`, and knows none of them by name. */
export function accountClosingFeature(features: readonly Feature[]): Feature {
  return {
    routes: [
      route(deleteAccount, async (platform, { actor, http }) => {
        await transact(platform, (tx) => closeAccount(platform, tx, features, actor.id));
        clearRefreshCookie(http, actor.id);
      }),
      // Served here because taking a number back closes the empty account that held it.
      route(verifyPhone, async (platform, { actor, body }) => {
        await provePhone(platform, actor, body, async (tx, holder) => {
          const freed = await freePhone(platform, tx, features, holder);
          if (freed === "refused") throw fieldConflict("phone_taken", "phone", PHONE_TAKEN);
        });
        return announceProfile(platform, actor.id);
      }),
    ],
    jobs: [purgeAccountsJob(features)],
  };
}
