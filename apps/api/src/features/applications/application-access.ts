import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Actor } from "../../platform/route.ts";
import { requireStudent } from "../profiles/student-access.ts";
import type { StudentLink } from "../profiles/student-access.ts";
import { applications } from "./tables.ts";

/** An application's student, or a 404. With `lock`, nobody else can change it until the transaction ends. */
export function requireApplicant(
  db: Db,
  actor: Pick<Actor, "id">,
  id: string,
  { lock = false }: { lock?: boolean } = {},
): Promise<StudentLink> {
  const owner = db
    .select({ id: applications.student_id })
    .from(applications)
    .where(eq(applications.id, id));
  return requireStudent(db, actor, owner, { lock, subject: "application" });
}
