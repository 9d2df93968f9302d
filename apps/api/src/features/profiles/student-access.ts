import { and, eq, sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { badFields, notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { profiles } from "./tables.ts";

export interface StudentLink {
  id: string;
  counsellor_id: string | null;
}

/**
 * The one access rule, as a condition on `profiles`: a student is reached by
 * themselves and by their assigned counsellor. Hot paths fold it into their own statement.
 */
export function reachableBy(actorId: string | SQLWrapper): SQL {
  return sql`(${profiles.role} = 'student' and ${profiles.disabled_at} is null
    and (${profiles.id} = ${actorId} or ${profiles.counsellor_id} = ${actorId}))`;
}

interface AccessOptions {
  /** Holds the student's row until the transaction ends, which orders writes and reassignment. */
  lock?: boolean;
  /** What the 404 says is missing. */
  subject?: string;
}

/** The student, or a 404 if the actor may not reach them. The id may be a subquery that finds a row's owner. */
export async function requireStudent(
  db: Db,
  actor: Pick<Actor, "id">,
  studentId: string | SQLWrapper,
  { lock = false, subject = "student" }: AccessOptions = {},
): Promise<StudentLink> {
  const query = db
    .select({ id: profiles.id, counsellor_id: profiles.counsellor_id })
    .from(profiles)
    .where(and(eq(profiles.id, studentId), reachableBy(actor.id)));
  const [student] = await (lock ? query.for("no key update") : query);
  if (!student) throw notFound(subject);
  return student;
}

/** For routes where students mean themselves and staff must name someone. */
export function studentMeant(actor: Pick<Actor, "id" | "role">, named: string | undefined): string {
  if (named) return named;
  if (actor.role === "student") return actor.id;
  throw badFields({ student_id: "Say which student" });
}

/** Those who hear of a change to this student's rows. */
export function audienceOf(student: StudentLink): (string | null)[] {
  return [student.id, student.counsellor_id];
}
