import type { Application } from "@overseas/domain/applications/application";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Db } from "../../platform/database.ts";
import { profiles } from "../profiles/tables.ts";
import { institutes } from "../institutes/tables.ts";
import { applications, statusEvents } from "./tables.ts";

const authors = alias(profiles, "authors");

/**
 * A student's applications, or one of them, with their timelines. It is a single
 * statement, so a status never disagrees with the events beside it.
 */
export async function loadApplications(
  db: Db,
  studentId: string,
  id?: string,
): Promise<Application[]> {
  const rows = await db
    .select({
      application: applications,
      institute: {
        id: institutes.id,
        name: institutes.name,
        destination: institutes.destination,
        city: institutes.city,
      },
      event: {
        ...getTableColumns(statusEvents),
        by_name: sql<string | null>`${authors.full_name}`,
      },
    })
    .from(applications)
    .innerJoin(institutes, eq(institutes.id, applications.institute_id))
    .innerJoin(statusEvents, eq(statusEvents.application_id, applications.id))
    .leftJoin(authors, eq(authors.id, statusEvents.by_id))
    .where(and(eq(applications.student_id, studentId), id ? eq(applications.id, id) : undefined))
    .orderBy(desc(applications.updated_at), applications.id, statusEvents.seq);

  const loaded = new Map<string, Application>();
  for (const { application, institute, event } of rows) {
    const known = loaded.get(application.id);
    if (known) known.events.push(event);
    else
      loaded.set(application.id, {
        ...application,
        student_id: studentId,
        institute,
        events: [event],
      });
  }
  return [...loaded.values()];
}
