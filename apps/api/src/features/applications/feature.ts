import * as endpoints from "@overseas/domain/applications/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { currentMoment } from "../../platform/moment.ts";
import { route } from "../../platform/route.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import { requireApplicant } from "./application-access.ts";
import { discardDraft, editDetails } from "./drafts.ts";
import { keepAnonymousHistory } from "./keep-anonymous-history.ts";
import { loadApplication, loadApplications } from "./load-applications.ts";
import { moveStatus, takeBack } from "./moves.ts";
import { correctTerms, setChoice } from "./offers.ts";
import { enterApplication, refile } from "./start-application.ts";
import { changeStep, createStep, markChased } from "./steps.ts";
import { applications } from "./tables.ts";
import { addNote, markSeen } from "./timeline.ts";

export const applicationsFeature: Feature = {
  routes: [
    route(endpoints.listApplications, async (platform, { actor, query }) => {
      const { db } = platform;
      const student = await requireStudent(db, actor, studentMeant(actor, query.student_id));
      return { items: await loadApplications(db, currentMoment(platform), student.id), next: null };
    }),
    route(endpoints.getApplication, async (platform, { actor, params }) => {
      const student = await requireApplicant(platform.db, actor, params.id);
      return loadApplication(platform.db, currentMoment(platform), student.id, params.id);
    }),
    route(endpoints.startApplication, (platform, { actor, body }) =>
      enterApplication(platform, actor, body),
    ),
    route(endpoints.refileApplication, (platform, { actor, params, body }) =>
      refile(platform, actor, params.id, body),
    ),
    route(endpoints.editApplication, (platform, { actor, params, body }) =>
      editDetails(platform, actor, params.id, body),
    ),
    route(endpoints.discardApplication, (platform, { actor, params }) =>
      discardDraft(platform, actor, params.id),
    ),
    route(endpoints.moveApplication, (platform, { actor, params, body }) =>
      moveStatus(platform, actor, params.id, body),
    ),
    route(endpoints.takeBackMove, (platform, { actor, params, body }) =>
      takeBack(platform, actor, params.id, body),
    ),
    route(endpoints.editOffer, (platform, { actor, params, body }) =>
      correctTerms(platform, actor, params.id, body),
    ),
    route(endpoints.chooseOffer, (platform, { actor, params, body }) =>
      setChoice(platform, actor, params.id, body.choice),
    ),
    route(endpoints.addStep, (platform, { actor, params, body }) =>
      createStep(platform, actor, params.id, body),
    ),
    route(endpoints.editStep, (platform, { actor, params, body }) =>
      changeStep(platform, actor, params.id, body),
    ),
    route(endpoints.chaseStep, (platform, { actor, params }) =>
      markChased(platform, actor, params.id),
    ),
    route(endpoints.addApplicationNote, (platform, { actor, params, body }) =>
      addNote(platform, actor, params.id, body),
    ),
    route(endpoints.markApplicationSeen, (platform, { actor, params, body }) =>
      markSeen(platform, actor, params.id, body.seq),
    ),
  ],
  // Saving a step or an offer writes its application's row too.
  watches: [{ topics: ["applications", "caseload"], rows: applications.student_id }],
  onPurge: keepAnonymousHistory,
};
