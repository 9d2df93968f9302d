import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import { eq } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { studentMeant } from "../profiles/student-access.ts";
import { readShortlist, runSearch, setSaved } from "./service.ts";
import { shortlistItems, shortlistSearches } from "./tables.ts";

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
  watches: [
    { topics: ["shortlist"], rows: shortlistSearches.student_id },
    // The others change only with their search.
    {
      topics: ["shortlist"],
      rows: shortlistItems.student_id,
      where: eq(shortlistItems.saved, true),
    },
  ],
};
