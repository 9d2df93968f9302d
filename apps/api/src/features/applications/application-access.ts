import type { Application } from "@overseas/domain/applications/application";
import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import { notFound } from "../../platform/refusal.ts";
import type { Actor } from "../../platform/route.ts";
import { requireStudent } from "../profiles/student-access.ts";
import type { StudentLink } from "../profiles/student-access.ts";
import { loadApplications } from "./load-applications.ts";
import { applications } from "./tables.ts";

/** An application and its student, or a 404. With `lock`, nobody else can change it until the transaction ends. */
export async function requireApplication(
  db: Db,
  actor: Pick<Actor, "id">,
  id: string,
  { lock = false }: { lock?: boolean } = {},
): Promise<{ application: Application; student: StudentLink }> {
  const owner = db
    .select({ id: applications.student_id })
    .from(applications)
    .where(eq(applications.id, id));
  const student = await requireStudent(db, actor, owner, { lock, subject: "application" });
  const [application] = await loadApplications(db, student.id, id);
  if (!application) throw notFound("application");
  return { application, student };
}
