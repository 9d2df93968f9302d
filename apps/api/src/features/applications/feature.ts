import {
  addApplicationNote,
  discardApplication,
  editApplication,
  finishNextStep,
  getApplication,
  listApplications,
  markApplicationSeen,
  moveApplication,
  setNextStep,
  startApplication,
  takeBackMove,
} from "@overseas/domain/applications/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { requireStudent, studentMeant } from "../profiles/student-access.ts";
import { requireApplication } from "./application-access.ts";
import { discardDraft, editDetails, startDraft } from "./drafts.ts";
import { loadApplications } from "./load-applications.ts";
import { addNote, finishStep, markSeen, moveStatus, setStep, takeBack } from "./progress.ts";
import { keepAnonymousHistory } from "./keep-anonymous-history.ts";
import { applications } from "./tables.ts";

export const applicationsFeature: Feature = {
  routes: [
    route(listApplications, async ({ db }, { actor, query }) => {
      const student = await requireStudent(db, actor, studentMeant(actor, query.student_id));
      return { items: await loadApplications(db, student.id), next: null };
    }),
    route(getApplication, async ({ db }, { actor, params }) => {
      const { application } = await requireApplication(db, actor, params.id);
      return application;
    }),
    route(startApplication, (platform, { actor, body }) => startDraft(platform, actor, body)),
    route(editApplication, (platform, { actor, params, body }) =>
      editDetails(platform, actor, params.id, body),
    ),
    route(discardApplication, (platform, { actor, params }) =>
      discardDraft(platform, actor, params.id),
    ),
    route(moveApplication, (platform, { actor, params, body }) =>
      moveStatus(platform, actor, params.id, body),
    ),
    route(takeBackMove, (platform, { actor, params, body }) =>
      takeBack(platform, actor, params.id, body),
    ),
    route(addApplicationNote, (platform, { actor, params, body }) =>
      addNote(platform, actor, params.id, body),
    ),
    route(setNextStep, (platform, { actor, params, body }) =>
      setStep(platform, actor, params.id, body),
    ),
    route(finishNextStep, (platform, { actor, params, body }) =>
      finishStep(platform, actor, params.id, body),
    ),
    route(markApplicationSeen, (platform, { actor, params, body }) =>
      markSeen(platform, actor, params.id, body.seq),
    ),
  ],
  onPurge: keepAnonymousHistory,
  watches: [{ topics: ["applications", "caseload"], rows: applications.student_id }],
};
