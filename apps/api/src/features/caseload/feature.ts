import { acknowledgeHandOver, getStudent, listStudents } from "@overseas/domain/caseload/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { notFound } from "../../platform/refusal.ts";
import { route } from "../../platform/route.ts";
import { clearHandOver } from "./hand-over.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { summariseStudents } from "./student-summaries.ts";

export const caseloadFeature: Feature = {
  routes: [
    route(listStudents, (platform, { actor, query }) =>
      summariseStudents(platform, actor.id, query),
    ),
    route(getStudent, async (platform, { actor, params }) => {
      const { id } = await requireStudent(platform.db, actor, params.id);
      const [student] = (await summariseStudents(platform, actor.id, { student_id: id })).items;
      if (!student) throw notFound("student");
      return student;
    }),
    route(acknowledgeHandOver, (platform, { actor, params }) =>
      clearHandOver(platform, actor, params.id),
    ),
  ],
};
