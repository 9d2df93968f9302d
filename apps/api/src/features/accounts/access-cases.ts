import {
  getProfile,
  getSettings,
  logIn,
  logOut,
  refreshSignIn,
  signUp,
  updateProfile,
} from "@overseas/domain/accounts/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  { endpoint: getProfile, guards: "nothing" },
  { endpoint: getSettings, guards: "nothing" },
  { endpoint: logIn, guards: "nothing" },
  { endpoint: logOut, guards: "nothing" },
  { endpoint: refreshSignIn, guards: "nothing" },
  { endpoint: signUp, guards: "nothing" },
  { endpoint: updateProfile, guards: "nothing" },
];
