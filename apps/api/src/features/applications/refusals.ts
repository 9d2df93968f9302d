import { intakeProblem } from "@overseas/domain/applications/intake";
import type { Moment } from "@overseas/domain/applications/moment";
import { isFinal } from "@overseas/domain/applications/status";
import { findTwin } from "@overseas/domain/applications/twins";
import { and, eq, ne, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { badFields, conflict } from "../../platform/refusal.ts";
import type { Refusal } from "../../platform/refusal.ts";
import type { StoredApplication } from "./revision.ts";
import { applications, statusEvents } from "./tables.ts";

export function stale(): Refusal {
  return conflict("stale", "This has just changed. Check it and try again");
}

/** Names the open application, so that the app can go to it. */
function duplicateOf({ id }: { id: string }): Refusal {
  const message = "There is already an open application for this course and intake";
  return Object.assign(conflict("duplicate", message), { detail: { application_id: id } });
}

export function refuseIfClosed({ status }: StoredApplication): void {
  if (isFinal(status)) throw conflict("final", "This application is closed");
}

export function refuseWithoutOffer({ offer }: StoredApplication): void {
  if (!offer) throw conflict("no_offer", "This application has no offer yet");
}

export function refuseBadIntake(typed: string, { today }: Moment): void {
  const intake = intakeProblem(typed, today);
  if (intake) throw badFields({ intake });
}

function tookShapeSince(instant: string): SQL {
  return sql`exists (select from ${statusEvents} e
    where e.application_id = ${applications}.id and e.at >= ${instant}
      and e.kind in ('created', 'details_changed', 'taken_back'))`;
}

/**
 * Call it under the student's lock. No unique index can do this, since twins stored earlier stay.
 * So one that is reopened minds only those started, edited or reopened since `closedAt`.
 */
export async function refuseTwin(
  tx: Db,
  application: StoredApplication,
  closedAt?: string,
): Promise<void> {
  const others = await tx
    .select()
    .from(applications)
    .where(
      and(
        eq(applications.student_id, application.student_id),
        eq(applications.institute_id, application.institute_id),
        ne(applications.id, application.id),
        closedAt ? tookShapeSince(closedAt) : undefined,
      ),
    )
    .orderBy(applications.created_at);
  const twin = findTwin(others, application);
  if (twin) throw duplicateOf(twin);
}
