import {
  getProfile,
  getSettings,
  logIn,
  logOut,
  refreshSignIn,
  signUp,
  updateProfile,
} from "@overseas/domain/accounts/endpoints";
import type { SignIn } from "@overseas/domain/accounts/endpoints";
import { clientAddress } from "../../platform/client-address.ts";
import type { Platform } from "../../platform/platform.ts";
import { notSignedIn } from "../../platform/refusal.ts";
import { route } from "../../platform/route.ts";
import type { Http, Route } from "../../platform/route.ts";
import { logInWithPassword, signUpStudent } from "./password-sign-in.ts";
import { changeProfile, loadProfile } from "./profile.ts";
import { clearRefreshCookie, readRefreshCookie, writeRefreshCookie } from "./refresh-cookie.ts";
import { endSessionOfToken, rotateTokens } from "./sessions.ts";
import type { Tokens } from "./sessions.ts";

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

export const accountRoutes: Route[] = [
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
  route(refreshSignIn, async (platform, { body, http }) => {
    const token = presentedToken(http, body);
    if (!token) throw notSignedIn();
    return answerSignIn(platform, http, await rotateTokens(platform, token), !body.refresh_token);
  }),
  route(logOut, async (platform, { body, http }) => {
    const token = presentedToken(http, body);
    if (token) await endSessionOfToken(platform, token);
    if (body.account_id) clearRefreshCookie(http, body.account_id);
  }),
  route(getProfile, ({ db }, { actor }) => loadProfile(db, actor.id)),
  route(updateProfile, (platform, { actor, body }) => changeProfile(platform, actor, body)),
  route(getSettings, ({ config }) => ({
    toll_free_number: config.TOLL_FREE_NUMBER,
    phone_region: config.PHONE_REGION,
    time_zone: config.TIME_ZONE,
    demo: config.demo,
  })),
];
