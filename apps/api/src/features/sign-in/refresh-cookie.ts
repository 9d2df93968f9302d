import { secondsInDay } from "date-fns/constants";
import { deleteCookie, getCookie, setCookie } from "hono/cookie";
import type { Http } from "../../platform/route.ts";
import { REFRESH_TOKEN_DAYS } from "./sessions.ts";

const path = "/api/auth";

/** One cookie for each account, so that two accounts can be open in one browser. */
function cookieName(accountId: string): string {
  return `refresh_${accountId}`;
}

export function readRefreshCookie(http: Http, accountId: string): string | undefined {
  return getCookie(http, cookieName(accountId));
}

export function writeRefreshCookie(http: Http, accountId: string, token: string): void {
  setCookie(http, cookieName(accountId), token, {
    path,
    httpOnly: true,
    sameSite: "Strict",
    // The page's own scheme, which holds behind a TLS proxy too.
    secure: http.req.header("Origin")?.startsWith("https:"),
    maxAge: REFRESH_TOKEN_DAYS * secondsInDay,
  });
}

export function clearRefreshCookie(http: Http, accountId: string): void {
  deleteCookie(http, cookieName(accountId), { path });
}
