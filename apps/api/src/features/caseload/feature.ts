import * as endpoints from "@overseas/domain/caseload/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { notices } from "../notices/tables.ts";
import { pageOfAgenda } from "./agenda.ts";
import { caseloadAsCsv } from "./export-caseload.ts";
import { clearHandOver } from "./hand-over.ts";
import { describeStudent, pageOfStudents, rosterOf } from "./students.ts";

export const caseloadFeature: Feature = {
  routes: [
    route(endpoints.listStudents, (platform, { actor, query }) =>
      pageOfStudents(platform, actor, query),
    ),
    route(endpoints.listRoster, (platform, { actor, query }) => rosterOf(platform, actor, query)),
    route(endpoints.listAgenda, (platform, { actor, query }) =>
      pageOfAgenda(platform, actor, query),
    ),
    route(endpoints.exportCaseload, (platform, { actor, query }) =>
      caseloadAsCsv(platform, actor, query),
    ),
    route(endpoints.getStudent, (platform, { actor, params }) =>
      describeStudent(platform, actor, params.id),
    ),
    route(endpoints.acknowledgeHandOver, (platform, { actor, params }) =>
      clearHandOver(platform, actor, params.id),
    ),
  ],
  // The agenda says what a student has not seen.
  watches: [{ topics: ["caseload"], rows: notices.student_id, role: "counsellor" }],
};
