import { deleteAccount } from "@overseas/domain/accounts/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [{ endpoint: deleteAccount, guards: "nothing" }];
