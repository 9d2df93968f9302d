import { isDeepStrictEqual } from "node:util";
import { assess } from "@overseas/domain/eligibility/assess";
import type { Assessment, EligibilityResult } from "@overseas/domain/eligibility/assessment";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import type { Qualification, QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { parseISO } from "date-fns/parseISO";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { loadGuides } from "../destinations/service.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { findFamilyBudget } from "./family-budget.ts";
import { eligibilityResults, qualifications } from "./tables.ts";

type StoredResult = typeof eligibilityResults.$inferSelect;

export async function findQualification(
  db: Db,
  studentId: string,
): Promise<Qualification | undefined> {
  const [row] = await db
    .select()
    .from(qualifications)
    .where(eq(qualifications.student_id, studentId));
  return row;
}

/** The assessment for each destination, by the guides in force and today's date. */
export async function assessEverywhere(
  platform: Platform,
  facts: QualificationFacts,
  db: Db = platform.db,
): Promise<Assessment[]> {
  const today = parseISO(currentMoment(platform).today);
  return (await loadGuides(db)).map((guide) => assess(facts, guide, today));
}

/** Each assessment with the stored row that still says the same. One that has none is left out. */
function recorded(assessments: Assessment[], rows: StoredResult[]): EligibilityResult[] {
  return assessments.flatMap((assessment) => {
    const { destination, outcome, reasons } = assessment;
    const row = rows.find((each) =>
      isDeepStrictEqual(each, { ...each, destination, outcome, reasons }),
    );
    return row ? { ...row, ...assessment } : [];
  });
}

async function resultsIfCurrent(
  db: Db,
  studentId: string,
  assessments: Assessment[],
): Promise<EligibilityResult[] | undefined> {
  const stored = await db
    .select()
    .from(eligibilityResults)
    .where(eq(eligibilityResults.student_id, studentId));
  const current = recorded(assessments, stored);
  return current.length === assessments.length ? current : undefined;
}

/** The caller holds the student's lock. */
async function renewResults(
  tx: Db,
  stamp: Pick<StoredResult, "student_id" | "computed_at">,
  assessments: Assessment[],
): Promise<EligibilityResult[]> {
  await tx.delete(eligibilityResults).where(eq(eligibilityResults.student_id, stamp.student_id));
  const rows = await tx
    .insert(eligibilityResults)
    .values(
      assessments.map(({ destination, outcome, reasons }) => ({
        ...stamp,
        destination,
        outcome,
        reasons,
      })),
    )
    .returning();
  return recorded(assessments, rows);
}

/**
 * A student's qualifications, budget and results. Working the results out is cheaper than reading
 * them, so every read does both and compares. That catches an edited threshold and a new
 * release alike, in any process, with nothing to invalidate.
 */
export async function currentEligibility(
  platform: Platform,
  actor: Actor,
  studentId: string,
): Promise<Eligibility> {
  const { db, now } = platform;
  await requireStudent(db, actor, studentId);
  const [qualification, budget] = await Promise.all([
    findQualification(db, studentId),
    findFamilyBudget(db, studentId),
  ]);
  if (!qualification) return { qualification: null, budget, items: [], next: null };
  const items = await resultsIfCurrent(
    db,
    studentId,
    await assessEverywhere(platform, qualification),
  );
  if (items) return { qualification, budget, items, next: null };

  return transact(platform, async (tx) => {
    await requireStudent(tx, actor, studentId, { lock: true });
    // A save, or another reader, may have got the lock first.
    const latest = (await findQualification(tx, studentId)) ?? qualification;
    const assessments = await assessEverywhere(platform, latest, tx);
    const stamp = { student_id: studentId, computed_at: now().toISOString() };
    const renewed =
      (await resultsIfCurrent(tx, studentId, assessments)) ??
      (await renewResults(tx, stamp, assessments));
    return { qualification: latest, budget, items: renewed, next: null };
  });
}

export function storeQualification(
  platform: Platform,
  actor: Actor,
  facts: QualificationFacts,
): Promise<Qualification> {
  const student_id = actor.id;
  return transact(platform, async (tx) => {
    const student = await requireStudent(tx, actor, student_id, { lock: true });
    const stored = await findQualification(tx, student_id);
    // A newer `updated_at` would tell the student that their shortlist is out of date.
    if (stored && isDeepStrictEqual(stored, { ...stored, ...facts })) return stored;
    const values = { ...facts, updated_at: platform.now().toISOString() };
    const saved = onlyRow(
      await tx
        .insert(qualifications)
        .values({ ...values, student_id })
        .onConflictDoUpdate({ target: qualifications.student_id, set: values })
        .returning(),
    );
    const assessments = await assessEverywhere(platform, saved, tx);
    await renewResults(tx, { student_id, computed_at: saved.updated_at }, assessments);
    tx.afterCommit(() =>
      platform.bus.publish(audienceOf(student), {
        type: "changed",
        topics: ["eligibility", "shortlist"],
        student_id,
      }),
    );
    return saved;
  });
}
