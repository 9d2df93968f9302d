import { intakeLabel } from "@overseas/domain/applications/intake";
import { UNFINISHED_STATES } from "@overseas/domain/applications/step";
import type { Step } from "@overseas/domain/applications/step";
import type { ApplicationBrief } from "@overseas/domain/caseload/application-brief";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { isOneOf } from "../../platform/columns.ts";
import type { Db } from "../../platform/database.ts";
import { applications, offers, steps } from "../applications/tables.ts";
import { institutes } from "../institutes/tables.ts";
import { profiles } from "../profiles/tables.ts";

/** An application with what the rules of urgency and progress need. Its steps are the unfinished ones. */
export interface TrackedApplication extends ApplicationBrief {
  student_id: string | null;
  updated_at: string;
  steps: Step[];
}

export function briefOf(application: TrackedApplication): ApplicationBrief {
  const { id, status, course, intake, intake_label, institute, offer } = application;
  return { id, status, course, intake, intake_label, institute, offer };
}

/** The applications of the students whom `whose` picks from `profiles`, by student, in two queries. */
export async function loadSeasons(
  db: Db,
  whose: SQL | undefined,
): Promise<Map<string | null, TrackedApplication[]>> {
  const [rows, unfinished] = await Promise.all([
    db
      .select({
        id: applications.id,
        student_id: applications.student_id,
        status: applications.status,
        course: applications.course,
        intake: applications.intake,
        updated_at: applications.updated_at,
        name: institutes.name,
        destination: institutes.destination,
        offered: offers.application_id,
        reference: offers.reference,
        choice: offers.choice,
      })
      .from(profiles)
      .innerJoin(applications, eq(applications.student_id, profiles.id))
      .innerJoin(institutes, eq(institutes.id, applications.institute_id))
      .leftJoin(offers, eq(offers.application_id, applications.id))
      .where(whose),
    db
      .select(getTableColumns(steps))
      .from(profiles)
      .innerJoin(applications, eq(applications.student_id, profiles.id))
      .innerJoin(steps, eq(steps.application_id, applications.id))
      .where(and(whose, isOneOf(steps.state, UNFINISHED_STATES))),
  ]);

  const stepsOf = Map.groupBy(unfinished, (step) => step.application_id);
  const intakes = new Set(rows.map(({ intake }) => intake));
  const labels = new Map([...intakes].map((intake) => [intake, intakeLabel(intake)]));
  const tracked = rows.map(({ name, destination, offered, reference, choice, ...application }) => ({
    ...application,
    intake_label: labels.get(application.intake) ?? application.intake,
    institute: { name, destination },
    offer: offered ? { reference, choice } : null,
    steps: stepsOf.get(application.id) ?? [],
  }));
  return Map.groupBy(tracked, ({ student_id }) => student_id);
}
