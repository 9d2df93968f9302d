import { getChanges } from "@overseas/domain/changes/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [{ endpoint: getChanges, guards: "nothing" }];
