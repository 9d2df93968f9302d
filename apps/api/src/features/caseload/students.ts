import { STATUSES } from "@overseas/domain/applications/status";
import type { getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import { isListed, matchingApplications } from "@overseas/domain/caseload/filters";
import type { StudentFilter } from "@overseas/domain/caseload/filters";
import {
  byPressing,
  isForToday,
  stepPlaceSchema,
  waitSchema,
} from "@overseas/domain/caseload/pressing";
import { studentLabelSchema } from "@overseas/domain/caseload/student-label";
import type { StudentLabel } from "@overseas/domain/caseload/student-label";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import type { List, ParsedRequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { Platform } from "../../platform/platform.ts";
import { notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { reachableBy } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { choicesThatList, countChoices, tally } from "./count-choices.ts";
import { loadCaseload } from "./load-caseload.ts";
import type { TrackedStudent } from "./load-caseload.ts";
import { briefOf } from "./load-seasons.ts";
import { byName, labelOf } from "./student-names.ts";
import { sortedPage } from "./sorted-page.ts";
import type { Order } from "./sorted-page.ts";

const placeSchema = studentLabelSchema
  .pick({ id: true, full_name: true })
  .extend({ pressing: z.union([stepPlaceSchema, waitSchema]).nullable() });

const MOST_PRESSING_FIRST: Order<z.infer<typeof placeSchema>> = {
  place: placeSchema,
  compare: (a, b) => byPressing(a.pressing, b.pressing) || byName(a, b),
  pageSize: 30,
};

function summaryOf(student: TrackedStudent): StudentSummary {
  return { ...student, applications: student.applications.map(briefOf) };
}

export async function pageOfStudents(
  platform: Platform,
  actor: Actor,
  { cursor, ...filter }: ParsedRequestOf<typeof listStudents>["query"],
): Promise<ResponseOf<typeof listStudents>> {
  const caseload = await loadCaseload(platform, reachableBy(actor.id));
  const listed = caseload.filter((student) => isListed(student, filter));
  const { items, next } = sortedPage(listed, MOST_PRESSING_FIRST, cursor);

  const found = caseload.map((student) => matchingApplications(student, { q: filter.q }));
  const statuses = choicesThatList(found, filter, "status", ({ status }) => status);
  return {
    items: items.map(summaryOf),
    next,
    counts: {
      all: caseload.length,
      for_today: caseload.filter(({ pressing }) => isForToday(pressing)).length,
      matching: listed.length,
      by_status: tally(statuses, STATUSES),
      ...countChoices(found, filter),
    },
  };
}

export async function rosterOf(
  platform: Platform,
  actor: Actor,
  filter: StudentFilter,
): Promise<List<StudentLabel>> {
  const caseload = await loadCaseload(platform, reachableBy(actor.id));
  const listed = caseload.filter((student) => isListed(student, filter));
  return { items: listed.sort(byName).map(labelOf), next: null };
}

export async function describeStudent(
  platform: Platform,
  actor: Actor,
  id: string,
): Promise<ResponseOf<typeof getStudent>> {
  const [student] = await loadCaseload(platform, and(eq(profiles.id, id), reachableBy(actor.id)));
  if (!student) throw notFound("student");
  const { name_mark, ...summary } = summaryOf(student);
  return summary;
}
