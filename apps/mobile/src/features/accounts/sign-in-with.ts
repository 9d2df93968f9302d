import type { CallArguments } from "@overseas/client/http-request";
import type {
  logIn,
  logInByPhone,
  resetPassword,
  signUp,
} from "@overseas/domain/accounts/endpoints";
import type { z } from "zod";
import { publicApi } from "@/session/server";
import { signIn } from "@/session/session";

type SignInRoute = typeof logIn | typeof signUp | typeof logInByPhone | typeof resetPassword;

/** On success the route guards take the person onward, so there is nothing to do after it. */
export function signInWith<Route extends SignInRoute>(
  route: Route,
  body: z.input<Route["body"]>,
): Promise<void> {
  return signIn((fields) =>
    publicApi.call<SignInRoute>(
      route,
      ...([{ body: { ...(body as object), ...fields } }] as CallArguments<SignInRoute>),
    ),
  );
}
