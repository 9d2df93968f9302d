import { acknowledgeHandOver, getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import { aboutTheStudent } from "../../testing/access-case.ts";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  { endpoint: listStudents, guards: "nothing" },
  aboutTheStudent(getStudent),
  aboutTheStudent(acknowledgeHandOver),
];
