import { byProgress } from "@overseas/domain/applications/leading-application";
import { agendaOf } from "@overseas/domain/applications/urgency";
import { byPressing } from "@overseas/domain/caseload/pressing";
import type { Wait } from "@overseas/domain/caseload/pressing";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import { and, count, eq, min, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { branches } from "../branches/tables.ts";
import { documents } from "../documents/tables.ts";
import { threads } from "../messages/tables.ts";
import { unansweredSince, unreadCount } from "../messages/thread-sql.ts";
import { privateNotes } from "../notes/tables.ts";
import { profiles } from "../profiles/tables.ts";
import { loadSeasons } from "./load-seasons.ts";
import type { TrackedApplication } from "./load-seasons.ts";
import { withNameMarks } from "./student-names.ts";

export interface TrackedStudent extends StudentSummary {
  applications: TrackedApplication[];
}

function waitFor(what: Wait["for"], since: string | null): Wait[] {
  return since ? [{ group: "waiting", for: what, since }] : [];
}

/**
 * The students whom `whose` picks from `profiles`, in three queries. The database gives
 * the facts and the domain's rules say what presses, so nothing stored can drift from them.
 */
export async function loadCaseload(
  platform: Platform,
  whose: SQL | undefined,
): Promise<TrackedStudent[]> {
  const { db } = platform;
  const pending = db
    .select({ count: count().as("count"), since: min(documents.uploaded_at).as("since") })
    .from(documents)
    .where(and(eq(documents.student_id, profiles.id), sql`${documents.status} = 'pending'`))
    .as("pending");
  const [students, seasons] = await Promise.all([
    db
      .select({
        id: profiles.id,
        role: profiles.role,
        full_name: profiles.full_name,
        phone: profiles.phone,
        email: profiles.email,
        branch_id: profiles.branch_id,
        branch_name: branches.name,
        counsellor_id: profiles.counsellor_id,
        created_at: profiles.created_at,
        private_notes: db.$count(privateNotes, eq(privateNotes.student_id, profiles.id)),
        pending_documents: pending.count,
        unread_messages: sql.raw(unreadCount("counsellor", "threads")).mapWith(Number),
        read_seq: sql<number>`coalesce(${threads.counsellor_read_seq}, 0)`,
        asked_at: sql.raw(unansweredSince("threads")).mapWith(profiles.created_at),
        uploaded_at: pending.since,
        handed_over_at: profiles.handed_over_at,
      })
      .from(profiles)
      .leftJoin(branches, eq(branches.id, profiles.branch_id))
      .leftJoin(threads, eq(threads.student_id, profiles.id))
      .crossJoinLateral(pending)
      .where(whose),
    loadSeasons(db, whose),
  ]);

  const moment = currentMoment(platform);
  return withNameMarks(students).map(({ asked_at, uploaded_at, handed_over_at, ...student }) => {
    const applications = (seasons.get(student.id) ?? []).sort(byProgress);
    const [pressing = null] = [
      ...agendaOf(applications, moment, "counsellor").map(({ group, step }) => ({ group, step })),
      ...waitFor("answer", asked_at),
      ...waitFor("review", uploaded_at),
      ...waitFor("hand_over", handed_over_at),
    ].sort(byPressing);
    return {
      ...student,
      awaiting_reply: asked_at !== null,
      handed_over: handed_over_at !== null,
      pressing,
      applications,
    };
  });
}
