import { NEXT_YEAR } from "@overseas/api/testing/coming-intake";
import type { Application } from "@overseas/domain/applications/application";
import {
  getApplication,
  moveApplication,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import { momentAt } from "@overseas/domain/applications/moment";
import type { Status } from "@overseas/domain/applications/status";
import type { BodyOf } from "@overseas/domain/contract/endpoint";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import type { Locator, Page } from "@playwright/test";
import { PHONE } from "../harness/browser-options.ts";
import type { Person } from "../harness/people.ts";

const DAY_MS = 86_400_000;

/** Always still to come, as a newly typed intake must be. */
export const INTAKE = `Sep ${NEXT_YEAR}`;

/** On the consultancy's calendar. */
export function inDays(days: number): string {
  return momentAt(new Date(Date.now() + days * DAY_MS), PHONE.timezoneId).today;
}

interface Pair {
  student: Person;
  counsellor: Person;
}

interface Applied extends Pair {
  params: { id: string };
  /** Where the student and the counsellor each see it. */
  path: string;
  deskPath: string;
  stored: () => Promise<Application>;
  move: (to: Status) => Promise<Application>;
}

/** Enters an application for the pair's student, at the institute that `q` finds. */
export async function apply(
  { student, counsellor }: Pair,
  { q = "Northfield", ...fields }: Partial<BodyOf<typeof startApplication>> & { q?: string } = {},
): Promise<Applied> {
  const { items } = await student.call(listInstitutes, { query: { q } });
  const student_id = student.profile.id;
  const choice = { institute_id: items[0]!.id, course: "MSc Data Science", intake: INTAKE };
  const { id } = await (fields.status ? counsellor : student).call(startApplication, {
    body: { student_id, ...choice, ...fields },
  });
  const params = { id };
  const stored = (): Promise<Application> => student.call(getApplication, { params });
  return {
    student,
    counsellor,
    params,
    path: `/applications/${id}`,
    deskPath: `/staff/students/${student_id}?application_id=${id}`,
    stored,
    move: async (to_status) =>
      counsellor.call(moveApplication, {
        params,
        body: { from_status: (await stored()).status, to_status },
      }),
  };
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole("button", { name, exact: true });
}

export function input(page: Page, label: string): Locator {
  return page.getByRole("dialog").getByLabel(label, { exact: true });
}

/** Screens lower in a stack stay in the page, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export function entry(page: Page, text: string): Locator {
  return page
    .getByRole("list", { name: "Timeline" })
    .getByRole("listitem")
    .filter({ hasText: text });
}

/** The next such request reaches the server, but its answer does not come back. */
export async function loseNextReply(page: Page, url: string): Promise<void> {
  await page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 502, body: "Bad gateway" });
    },
    { times: 1 },
  );
}
