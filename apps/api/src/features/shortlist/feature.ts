import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { studentMeant } from "../profiles/student-access.ts";
import { readShortlist, runSearch, setSaved } from "./service.ts";

export const shortlistFeature: Feature = {
  routes: [
    route(searchShortlist, (platform, { actor, body: { student_id, ...search } }) =>
      runSearch(platform, actor, studentMeant(actor, student_id), search),
    ),
    route(getShortlist, ({ db }, { actor, query }) =>
      readShortlist(db, actor, studentMeant(actor, query.student_id)),
    ),
    route(saveShortlistItem, (platform, { actor, params, body }) =>
      setSaved(platform, actor, params.id, body.saved),
    ),
  ],
};
