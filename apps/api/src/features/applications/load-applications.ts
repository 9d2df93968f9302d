import type { Application, StatusEvent } from "@overseas/domain/applications/application";
import { latestSeq } from "@overseas/domain/applications/history";
import { LISTED_EVENTS, LISTED_FINISHED_STEPS } from "@overseas/domain/applications/limits";
import type { Moment } from "@overseas/domain/applications/moment";
import type { Offer } from "@overseas/domain/applications/offer";
import type { Step } from "@overseas/domain/applications/step";
import { nextStepOf } from "@overseas/domain/applications/urgency";
import { and, desc, eq, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { notFound } from "../../platform/refusal.ts";
import { institutes } from "../institutes/tables.ts";
import { firstUnseenLine } from "../notices/settle-notices.ts";
import { profiles } from "../profiles/tables.ts";
import { applications, offers, statusEvents, steps } from "./tables.ts";

/** Conditions on the applications, and on each one's events (`e`) and steps (`s`). */
interface Selection {
  application?: SQL;
  event: SQL;
  step: SQL;
}

/** The latest move between each two statuses, and its undoing, are all that `standingMoves` needs. */
const LISTED: Selection = {
  event: sql`
    e.seq > (select max(seq) from ${statusEvents} where application_id = ${applications.id}) - ${LISTED_EVENTS}
    or e.seq = any(array(
      select max(seq) from ${statusEvents}
      where application_id = ${applications.id} and kind in ('created', 'moved', 'taken_back')
      group by kind, from_status, to_status))`,
  step: sql`
    s.state in ('open', 'claimed')
    or (s.state = 'done' and s.kind <> 'task')
    or s.seq = any(array(
      select seq from ${steps}
      where application_id = ${applications.id} and state in ('done', 'dropped')
      order by since desc, seq desc limit ${LISTED_FINISHED_STEPS}))`,
};

/** JSON from the database spells an instant in the connection's own time zone. */
function inUtc(instant: string): string {
  return new Date(instant).toISOString();
}

/** A single statement, so that a status never disagrees with the steps and events beside it. */
async function load(
  db: Db,
  moment: Moment,
  studentId: string,
  selection: Selection,
): Promise<Application[]> {
  const rows = await db
    .select({
      columns: applications,
      institute: {
        id: institutes.id,
        name: institutes.name,
        destination: institutes.destination,
        city: institutes.city,
      },
      offer: sql<Offer | null>`(
        select to_jsonb(o) - 'application_id' from ${offers} o
        where o.application_id = ${applications.id})`,
      steps: sql<Step[]>`(
        select coalesce(json_agg(s order by s.seq), '[]') from ${steps} s
        where s.application_id = ${applications.id} and (${selection.step}))`,
      events: sql<StatusEvent[]>`(
        select coalesce(json_agg(line order by line.seq), '[]') from (
          select e.*, (select full_name from ${profiles} where id = e.by_id) as by_name
          from ${statusEvents} e
          where e.application_id = ${applications.id} and (${selection.event})) line)`,
      firstUnseen: firstUnseenLine({
        kind: "application",
        id: applications.id,
        student_id: applications.student_id,
      }),
    })
    .from(applications)
    .innerJoin(institutes, eq(institutes.id, applications.institute_id))
    .where(and(eq(applications.student_id, studentId), selection.application))
    .orderBy(desc(applications.updated_at), applications.id);

  return rows.map(({ columns, firstUnseen, ...parts }) => {
    const application = {
      ...columns,
      ...parts,
      student_id: studentId,
      events: parts.events.map((event) => ({ ...event, at: inUtc(event.at) })),
      steps: parts.steps.map((step) => ({
        ...step,
        since: inUtc(step.since),
        chased_at: step.chased_at && inUtc(step.chased_at),
      })),
    };
    return {
      ...application,
      next_step: nextStepOf(application, moment),
      seen_seq: firstUnseen === null ? latestSeq(application) : firstUnseen - 1,
    };
  });
}

/** All of a student's applications, each with a bounded part of its past. */
export function loadApplications(
  db: Db,
  moment: Moment,
  studentId: string,
): Promise<Application[]> {
  return load(db, moment, studentId, LISTED);
}

/** One of a student's applications, whole, or a 404. */
export async function loadApplication(
  db: Db,
  moment: Moment,
  studentId: string,
  id: string,
): Promise<Application> {
  const whole = { application: eq(applications.id, id), event: sql`true`, step: sql`true` };
  const [application] = await load(db, moment, studentId, whole);
  if (!application) throw notFound("application");
  return application;
}
