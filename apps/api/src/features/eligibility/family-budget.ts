import type { TypedBudget } from "@overseas/domain/money/budget";
import { HOME_CURRENCY } from "@overseas/domain/money/rates";
import { eq } from "drizzle-orm";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { budgetWorth } from "../destinations/budget-worth.ts";
import { loadRates } from "../destinations/rates.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { familyBudgets } from "./tables.ts";

export async function findFamilyBudget(db: Db, studentId: string): Promise<number | null> {
  const [row] = await db
    .select()
    .from(familyBudgets)
    .where(eq(familyBudgets.student_id, studentId));
  return row?.rupees ?? null;
}

/** Remembers the budget in rupees. An empty one forgets it. */
export async function storeFamilyBudget(
  platform: Platform,
  actor: Actor,
  typed: TypedBudget,
): Promise<number | null> {
  const rupees =
    typed === "" ? null : budgetWorth(typed, HOME_CURRENCY, await loadRates(platform.db));
  const student_id = actor.id;
  await transact(platform, async (tx) => {
    const student = await requireStudent(tx, actor, student_id, { lock: true });
    await tx.delete(familyBudgets).where(eq(familyBudgets.student_id, student_id));
    if (rupees !== null) await tx.insert(familyBudgets).values({ student_id, rupees });
    tx.afterCommit(() =>
      platform.bus.publish(audienceOf(student), {
        type: "changed",
        topics: ["eligibility"],
        student_id,
      }),
    );
  });
  return rupees;
}
