import { isDeepStrictEqual } from "node:util";
import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { assess } from "@overseas/domain/eligibility/assess";
import type { Assessment, EligibilityResult } from "@overseas/domain/eligibility/assessment";
import type { Eligibility } from "@overseas/domain/eligibility/endpoints";
import type { Qualification, QualificationFacts } from "@overseas/domain/eligibility/qualification";
import { eq } from "drizzle-orm";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { audienceOf, requireStudent } from "../profiles/student-access.ts";
import { loadThresholds } from "../destinations/service.ts";
import { eligibilityResults, qualifications } from "./tables.ts";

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

/** The assessment for each destination, against the thresholds in force. */
export async function assessEverywhere(db: Db, facts: QualificationFacts): Promise<Assessment[]> {
  const thresholds = await loadThresholds(db);
  return DESTINATIONS.map((destination) => assess(facts, destination, thresholds[destination]));
}

/** The stored results, if each still says what the rule says now. */
async function resultsIfCurrent(
  db: Db,
  qualification: Qualification,
): Promise<EligibilityResult[] | undefined> {
  const stored = await db
    .select()
    .from(eligibilityResults)
    .where(eq(eligibilityResults.student_id, qualification.student_id));
  const assessments = await assessEverywhere(db, qualification);
  const current = assessments.flatMap((assessment) =>
    stored.filter(
      (row) =>
        row.destination === assessment.destination &&
        isDeepStrictEqual(row, { ...row, ...assessment }),
    ),
  );
  return current.length === assessments.length ? current : undefined;
}

/** The caller holds the student's lock. */
async function renewResults(
  tx: Db,
  qualification: Qualification,
  computed_at: string,
): Promise<EligibilityResult[]> {
  const { student_id } = qualification;
  const assessments = await assessEverywhere(tx, qualification);
  await tx.delete(eligibilityResults).where(eq(eligibilityResults.student_id, student_id));
  return tx
    .insert(eligibilityResults)
    .values(assessments.map((assessment) => ({ ...assessment, student_id, computed_at })))
    .returning();
}

/**
 * A student's qualifications and results. Working the results out is cheaper than reading
 * them, so every read does both and compares. That catches an edited threshold and a new
 * release alike, in any process, with nothing to invalidate.
 */
export async function currentEligibility(
  { db, now }: Platform,
  actor: Actor,
  studentId: string,
): Promise<Eligibility> {
  await requireStudent(db, actor, studentId);
  const qualification = await findQualification(db, studentId);
  if (!qualification) return { qualification: null, items: [], next: null };
  const items = await resultsIfCurrent(db, qualification);
  if (items) return { qualification, items, next: null };

  return db.transaction(async (tx) => {
    await requireStudent(tx, actor, studentId, { lock: true });
    // A save, or another reader, may have got the lock first.
    const latest = (await findQualification(tx, studentId)) ?? qualification;
    const renewed =
      (await resultsIfCurrent(tx, latest)) ?? (await renewResults(tx, latest, now().toISOString()));
    return { qualification: latest, items: renewed, next: null };
  });
}

export async function storeQualification(
  { db, bus, now }: Platform,
  actor: Actor,
  facts: QualificationFacts,
): Promise<Qualification> {
  const { student, saved } = await db.transaction(async (tx) => {
    const locked = await requireStudent(tx, actor, actor.id, { lock: true });
    const values = { ...facts, updated_at: now().toISOString() };
    const row = onlyRow(
      await tx
        .insert(qualifications)
        .values({ ...values, student_id: actor.id })
        .onConflictDoUpdate({ target: qualifications.student_id, set: values })
        .returning(),
    );
    await renewResults(tx, row, row.updated_at);
    return { student: locked, saved: row };
  });
  bus.publish(audienceOf(student), {
    type: "changed",
    topics: ["eligibility", "shortlist"],
    student_id: student.id,
  });
  return saved;
}
