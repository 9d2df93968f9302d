import { eq } from "drizzle-orm";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { profiles } from "../profiles/tables.ts";
import { requireStudent } from "../profiles/student-access.ts";

export async function clearHandOver(
  { db, bus }: Platform,
  actor: Actor,
  studentId: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await requireStudent(tx, actor, studentId, { lock: true });
    await tx.update(profiles).set({ handed_over_at: null }).where(eq(profiles.id, studentId));
  });
  bus.publish([actor.id], { type: "changed", topics: ["caseload"] });
}
