import {
  changeEmail,
  changePassword,
  logIn,
  logInByPhone,
  logOut,
  refreshSignIn,
  requestPhoneCode,
  resetPassword,
  signUp,
} from "@overseas/domain/accounts/endpoints";
import type { SignIn } from "@overseas/domain/accounts/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { clientAddress } from "../../platform/client-address.ts";
import type { Platform } from "../../platform/platform.ts";
import { notSignedIn, Refusal } from "../../platform/refusal.ts";
import { route } from "../../platform/route.ts";
import type { Http } from "../../platform/route.ts";
import { sessionIdOf } from "./access-token.ts";
import { replaceEmail, replacePassword } from "./change-credentials.ts";
import { refuseIfDeleted } from "./deleted-account-tokens.ts";
import { resetPasswordByCode } from "./password-reset.ts";
import { logInWithPassword, signUpStudent } from "./password-sign-in.ts";
import { logInWithPhoneCode } from "./phone-sign-in.ts";
import { announceProfile, loadProfile } from "../profiles/load-profile.ts";
import { clearRefreshCookie, readRefreshCookie, writeRefreshCookie } from "./refresh-cookie.ts";
import { endSession, endSessionOfToken, rotateTokens } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";
import { sweepExpiredJob } from "./sweep-expired.ts";
import { sessions } from "./tables.ts";
import { textPhoneCode } from "./text-phone-code.ts";

async function answerSignIn(
  { db }: Platform,
  http: Http,
  { profile_id, access_token, refresh_token }: Tokens,
  asCookie = false,
): Promise<SignIn> {
  const profile = await loadProfile(db, profile_id);
  if (!asCookie) return { access_token, refresh_token, profile };
  writeRefreshCookie(http, profile_id, refresh_token);
  return { access_token, profile };
}

function presentedToken(
  http: Http,
  { refresh_token, account_id }: { refresh_token?: string; account_id?: string },
): string | undefined {
  return refresh_token || (account_id && readRefreshCookie(http, account_id));
}

async function endBearerSession(platform: Platform, http: Http): Promise<void> {
  const accessToken = http.req.header("Authorization")?.split(" ")[1];
  const sessionId = accessToken && (await sessionIdOf(platform, accessToken));
  if (sessionId) await endSession(platform, sessionId);
}

export const signInFeature: Feature = {
  routes: [
    route(signUp, async (platform, { body, http }) => {
      const address = clientAddress(http.env.incoming, platform.config);
      const tokens = await signUpStudent(platform, { ...body, address });
      return answerSignIn(platform, http, tokens, body.refresh_cookie);
    }),
    route(logIn, async (platform, { body, http }) => {
      const address = clientAddress(http.env.incoming, platform.config);
      const tokens = await logInWithPassword(platform, { ...body, address });
      return answerSignIn(platform, http, tokens, body.refresh_cookie);
    }),
    route(requestPhoneCode, async (platform, { body, http }) => {
      const address = clientAddress(http.env.incoming, platform.config);
      return { phone: await textPhoneCode(platform, body.phone, address) };
    }),
    route(logInByPhone, async (platform, { body, http }) =>
      answerSignIn(platform, http, await logInWithPhoneCode(platform, body), body.refresh_cookie),
    ),
    route(resetPassword, async (platform, { body, http }) => {
      const address = clientAddress(http.env.incoming, platform.config);
      const tokens = await resetPasswordByCode(platform, { ...body, address });
      return answerSignIn(platform, http, tokens, body.refresh_cookie);
    }),
    route(refreshSignIn, async (platform, { body, http }) => {
      const token = presentedToken(http, body);
      if (!token) throw notSignedIn();
      try {
        const tokens = await rotateTokens(platform, token);
        return await answerSignIn(platform, http, tokens, !body.refresh_token);
      } catch (error) {
        // Asked last, since the deletion may commit at any moment of the refresh.
        if (error instanceof Refusal) await refuseIfDeleted(platform, token);
        throw error;
      }
    }),
    route(logOut, async (platform, { body, http }) => {
      const token = presentedToken(http, body);
      if (token) await endSessionOfToken(platform, token);
      else await endBearerSession(platform, http);
      if (body.account_id) clearRefreshCookie(http, body.account_id);
    }),
    route(changeEmail, async (platform, { actor, body }) => {
      await replaceEmail(platform, actor, body);
      return announceProfile(platform, actor.id);
    }),
    route(changePassword, (platform, { actor, body }) => replacePassword(platform, actor, body)),
  ],
  jobs: [sweepExpiredJob],
  incidentalTables: [sessions],
};
