import { deleteAccount, verifyPhone } from "@overseas/domain/accounts/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [deleteAccount, verifyPhone].map((endpoint) => ({
  endpoint,
  guards: "nothing",
}));
