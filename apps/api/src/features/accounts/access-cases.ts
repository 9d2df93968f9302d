import { getProfile, getSettings, updateProfile } from "@overseas/domain/accounts/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [getProfile, getSettings, updateProfile].map(
  (endpoint) => ({ endpoint, guards: "nothing" }),
);
