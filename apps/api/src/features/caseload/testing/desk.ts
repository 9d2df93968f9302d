import { addStep, startApplication } from "@overseas/domain/applications/endpoints";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import type { Cast, Person } from "../../../testing/cast.ts";

/** Noon on Thursday 7 January 2027, in India. */
export const NOON = "2027-01-07T06:30:00Z";

/** A counsellor, with short ways to fill their caseload through the real routes. */
export async function deskAt(cast: Cast) {
  const counsellor = await cast.counsellor();
  const northfield = await cast.institute();
  const lakeshore = await cast.institute({ name: "Université Lakeshore", destination: "canada" });
  let courses = 0;

  const enrol = (full_name: string, values = {}) =>
    cast.student(counsellor, { full_name, ...values });
  const apply = (student: Person, values: Partial<BodyOf<typeof startApplication>> = {}) =>
    counsellor.call(startApplication, {
      body: {
        student_id: student.id,
        institute_id: northfield.id,
        course: `Course ${++courses}`,
        intake: "Sep 2027",
        status: "submitted",
        ...values,
      },
    });
  async function ask({ id }: { id: string }, values: Partial<BodyOf<typeof addStep>>) {
    const body = { text: "Send the marksheet", owner: "student", ...values } as const;
    return (await counsellor.call(addStep, { params: { id }, body })).steps.at(-1);
  }
  return { counsellor, inCanada: { institute_id: lakeshore.id }, enrol, apply, ask };
}
