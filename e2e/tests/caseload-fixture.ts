import { addStep, startApplication } from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import type { Locator, Page } from "@playwright/test";
import type { People, Person } from "../harness/people.ts";
import { test as base } from "../harness/test.ts";
import { inDays, INTAKE } from "./season-steps.ts";

export const BIG_DESK = { viewport: { width: 1440, height: 900 } };

const GIVEN = "Aarav Bela Chirag Diya Eshan Farah Gaurav Hina Ishaan Jaya".split(" ");
const FAMILY = "Anand Bose Chawla Desai Gill Iyer Joshi Khan Menon Nair".split(" ");

export interface Applicant {
  student: Person;
  name: string;
  applicationIds: string[];
}

interface Caseload {
  counsellor: Person;
  /** In the order in which they joined, which is also that of their names. */
  applicants: Applicant[];
}

/** 100 students with four submitted applications each, and every tenth with six, and a step for later. */
async function fillCaseload(people: People): Promise<Caseload> {
  const counsellor = await people.counsellor();
  const institutes = (await counsellor.call(listInstitutes)).items;
  const applicants: Applicant[] = [];
  for (const name of GIVEN.flatMap((given) => FAMILY.map((family) => `${given} ${family}`))) {
    const student = await people.student(counsellor, name);
    const index = applicants.length;
    const applicationIds = [];
    for (let count = 0; count < (index % 10 === 0 ? 6 : 4); count += 1) {
      const { id } = await counsellor.call(startApplication, {
        body: {
          student_id: student.id,
          institute_id: institutes[(index + count) % institutes.length]!.id,
          course: "MSc Data Science",
          intake: INTAKE,
          status: "submitted",
        },
      });
      applicationIds.push(id);
    }
    await counsellor.call(addStep, {
      params: { id: applicationIds[0]! },
      body: { text: "Send the final marksheet", owner: "student", due_on: inDays(30 + index) },
    });
    applicants.push({ student, name, applicationIds });
  }
  return { counsellor, applicants };
}

/** A fixture of the worker, so these tests get a server that no others share. */
export const test = base.extend<object, { caseload: Caseload }>({
  caseload: [
    async ({ people }, use) => use(await fillCaseload(people)),
    { scope: "worker", timeout: 300_000 },
  ],
});

export function rowsOf(page: Page, list: "students" | "agenda", text?: string): Locator {
  return page.getByTestId(list).locator("[data-row]").filter({ hasText: text, visible: true });
}
