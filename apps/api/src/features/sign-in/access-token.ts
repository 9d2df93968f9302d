import { errors, jwtVerify, SignJWT } from "jose";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Claimant } from "../../platform/route.ts";

interface VerifiedToken {
  sid: string;
  exp: number;
  /** Whose the sign-in was when the database last found it standing. */
  claimant?: Claimant;
}

const signingKey = perPlatform(({ config }) =>
  crypto.subtle.importKey(
    "raw",
    Buffer.from(config.TOKEN_SECRET),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  ),
);

const MOST_VERIFIED = 10_000;
/** Checking a signature is a fifth of a short request. Whether the sign-in still stands is asked every time. */
const verifiedTokens = perPlatform(() => new Map<string, VerifiedToken>());

export async function signAccessToken(platform: Platform, sessionId: string): Promise<string> {
  const now = Math.floor(platform.now().getTime() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: "HS256" })
    .setIssuedAt(now)
    .setExpirationTime(now + platform.config.ACCESS_TOKEN_SECONDS)
    .sign(await signingKey(platform));
}

/** Null if the token is not ours or has expired. */
export async function verifyToken(
  platform: Platform,
  token: string,
): Promise<VerifiedToken | null> {
  const verified = verifiedTokens(platform);
  const known = verified.get(token);
  if (known) return platform.now().getTime() < known.exp * 1000 ? known : null;
  try {
    const { payload } = await jwtVerify<VerifiedToken>(token, await signingKey(platform), {
      algorithms: ["HS256"],
      currentDate: platform.now(),
    });
    if (verified.size >= MOST_VERIFIED) verified.clear();
    verified.set(token, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** The sign-in that a good token names, whether or not it still stands. */
export async function sessionIdOf(platform: Platform, token: string): Promise<string | undefined> {
  return (await verifyToken(platform, token))?.sid;
}
