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
import type { AccessCase } from "../../testing/access-case.ts";

/** Each of these is public or about the caller alone. */
export const accessCases: AccessCase[] = [
  changeEmail,
  changePassword,
  logIn,
  logInByPhone,
  logOut,
  refreshSignIn,
  requestPhoneCode,
  resetPassword,
  signUp,
].map((endpoint) => ({ endpoint, guards: "nothing" }));
