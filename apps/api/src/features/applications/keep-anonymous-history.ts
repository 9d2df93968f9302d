import { eq } from "drizzle-orm";
import type { AccountHook } from "../../platform/feature.ts";
import { applications, statusEvents } from "./tables.ts";

/**
 * Replaces a deleted student's applications with copies of the columns named here:
 * the institute, the statuses and their times. Anything typed may name the person,
 * so any other column, and any row that hangs on an application, goes with the original.
 */
export const keepAnonymousHistory: AccountHook = async (_platform, tx, studentId) => {
  const kept = await tx
    .select({
      id: applications.id,
      institute_id: applications.institute_id,
      status: applications.status,
      created_at: applications.created_at,
      updated_at: applications.updated_at,
    })
    .from(applications)
    .where(eq(applications.student_id, studentId));

  for (const application of kept) {
    const history = await tx
      .select({
        id: statusEvents.id,
        application_id: statusEvents.application_id,
        seq: statusEvents.seq,
        kind: statusEvents.kind,
        from_status: statusEvents.from_status,
        to_status: statusEvents.to_status,
        at: statusEvents.at,
      })
      .from(statusEvents)
      .where(eq(statusEvents.application_id, application.id));
    await tx.delete(applications).where(eq(applications.id, application.id));
    await tx.insert(applications).values({ ...application, course: "", intake: "" });
    await tx.insert(statusEvents).values(history);
  }
};
