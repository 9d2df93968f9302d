import {
  AGENDA_GROUPS,
  agendaOf,
  byUrgency,
  earliestFirst,
} from "@overseas/domain/applications/urgency";
import type { GroupedStep } from "@overseas/domain/applications/urgency";
import type { listAgenda } from "@overseas/domain/caseload/endpoints";
import { isOnAgenda } from "@overseas/domain/caseload/filters";
import { stepPlaceSchema } from "@overseas/domain/caseload/pressing";
import type { ParsedRequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import { and, eq, inArray } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { statusEvents } from "../applications/tables.ts";
import { notices } from "../notices/tables.ts";
import { reachableBy } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { countChoices, tally } from "./count-choices.ts";
import { briefOf, loadSeasons } from "./load-seasons.ts";
import { sortedPage } from "./sorted-page.ts";
import { labelOf, withNameMarks } from "./student-names.ts";

type Agenda = ResponseOf<typeof listAgenda>;

const MOST_URGENT_FIRST = { place: stepPlaceSchema, compare: byUrgency, pageSize: 50 };
/** As many as a phone can hold reminders for. */
const COMING_DATES = 60;

function comingDates(items: readonly GroupedStep[], today: string): Agenda["dates"] {
  const coming = items.map(({ step }) => step).filter(({ due_on }) => due_on && due_on >= today);
  const distinct = new Map(
    coming.map(({ due_on, due_time }) => [`${due_on} ${due_time}`, { due_on, due_time }]),
  );
  return [...distinct.values()]
    .sort((a, b) => earliestFirst(a.due_on, b.due_on) || earliestFirst(a.due_time, b.due_time))
    .slice(0, COMING_DATES);
}

/** By application, when the first change was made that these students have yet to see. */
async function loadUnseenSince(db: Db, studentIds: string[]): Promise<Map<string, string>> {
  const isFirstUnseen = and(
    eq(statusEvents.application_id, notices.subject_id),
    eq(statusEvents.seq, notices.first_seq),
  );
  const rows = await db
    .select({ id: notices.subject_id, at: statusEvents.at })
    .from(notices)
    .innerJoin(statusEvents, isFirstUnseen)
    .where(and(inArray(notices.student_id, studentIds), eq(notices.reader, "student")));
  return new Map(rows.map(({ id, at }) => [id, at]));
}

export async function pageOfAgenda(
  platform: Platform,
  actor: Actor,
  { cursor, part, ...filter }: ParsedRequestOf<typeof listAgenda>["query"],
): Promise<Agenda> {
  const { db } = platform;
  const moment = currentMoment(platform);
  const { id, full_name, phone, email } = profiles;
  const [students, seasons] = await Promise.all([
    db.select({ id, full_name, phone, email }).from(profiles).where(reachableBy(actor.id)),
    loadSeasons(db, reachableBy(actor.id)),
  ]);
  const everything = withNameMarks(students).flatMap((student) =>
    agendaOf(seasons.get(student.id) ?? [], moment, actor.role).map((item) => ({
      ...item,
      student,
    })),
  );
  const matching = everything.filter((item) => isOnAgenda(item, filter));
  const wanted = matching.filter(
    ({ group }) => !part || (group === "later") === (part === "later"),
  );
  const { items, next } = sortedPage(wanted, MOST_URGENT_FIRST, cursor);

  const unseenSince = await loadUnseenSince(
    db,
    items.map(({ student }) => student.id),
  );
  const ofOwner = everything.filter((item) => isOnAgenda(item, { owner: filter.owner }));
  return {
    items: items.map(({ group, step, application, student }) => {
      const since = unseenSince.get(application.id);
      const unseen = since !== undefined && since <= step.since;
      return { group, step, application: briefOf(application), student: labelOf(student), unseen };
    }),
    next,
    counts: {
      by_group: tally(
        matching.map(({ group }) => group),
        AGENDA_GROUPS,
      ),
      ...countChoices(
        ofOwner.map(({ application }) => [application]),
        filter,
      ),
    },
    dates: comingDates(matching, moment.today),
  };
}
