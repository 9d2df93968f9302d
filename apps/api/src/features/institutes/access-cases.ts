import { addInstitute, listInstitutes } from "@overseas/domain/institutes/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  { endpoint: addInstitute, guards: "nothing" },
  { endpoint: listInstitutes, guards: "nothing" },
];
