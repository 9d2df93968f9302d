import { listDestinations } from "@overseas/domain/destinations/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [{ endpoint: listDestinations, guards: "nothing" }];
