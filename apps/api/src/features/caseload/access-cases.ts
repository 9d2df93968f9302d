import * as endpoints from "@overseas/domain/caseload/endpoints";
import { aboutTheStudent } from "../../testing/access-case.ts";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  aboutTheStudent(endpoints.getStudent),
  aboutTheStudent(endpoints.acknowledgeHandOver),
  // These span the caller's own caseload; students.test.ts shows that they reach no other.
  { endpoint: endpoints.listStudents, guards: "nothing" },
  { endpoint: endpoints.listRoster, guards: "nothing" },
  { endpoint: endpoints.listAgenda, guards: "nothing" },
  { endpoint: endpoints.exportCaseload, guards: "nothing" },
];
