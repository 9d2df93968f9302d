import type { Application } from "./application.ts";
import { intakeLabel } from "./intake.ts";
import { isFinal } from "./status.ts";

type CourseChoice = Pick<Application, "institute_id" | "course" | "intake">;

/** "M.Sc. Data Science" is "msc data science", but "C++" is not "C#". */
function identity({ institute_id, course, intake }: CourseChoice): string {
  return [institute_id, course, intakeLabel(intake)]
    .join("|")
    .normalize("NFKC")
    .toLowerCase()
    .replaceAll(/[\s\p{Cf}.,'’()-]/gu, "");
}

/** The open application, if any, for the same institute, course and intake, however they were spelt. */
export function findTwin<A extends CourseChoice & Pick<Application, "status">>(
  applications: readonly A[],
  choice: CourseChoice,
): A | undefined {
  const wanted = identity(choice);
  return applications.find((other) => !isFinal(other.status) && identity(other) === wanted);
}
