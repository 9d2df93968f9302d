import {
  changeEmail,
  changePassword,
  deleteAccount,
  getProfile,
  getSettings,
  logIn,
  logInByPhone,
  logOut,
  refreshSignIn,
  requestPhoneCode,
  resetPassword,
  signUp,
  updateProfile,
  verifyPhone,
} from "@overseas/domain/accounts/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

/** Each of these is public or about the caller alone. */
export const accessCases: AccessCase[] = [
  changeEmail,
  changePassword,
  deleteAccount,
  getProfile,
  getSettings,
  logIn,
  logInByPhone,
  logOut,
  refreshSignIn,
  requestPhoneCode,
  resetPassword,
  signUp,
  updateProfile,
  verifyPhone,
].map((endpoint) => ({ endpoint, guards: "nothing" }));
