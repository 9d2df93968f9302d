import { listBranches } from "@overseas/domain/branches/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [{ endpoint: listBranches, guards: "nothing" }];
