import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { loadShortlist, runSearch, setSaved } from "./service.ts";

export const shortlistFeature: Feature = {
  routes: [
    route(searchShortlist, (platform, { actor, body }) => runSearch(platform, actor, body)),
    route(getShortlist, ({ db }, { actor }) => loadShortlist(db, actor.id)),
    route(saveShortlistItem, (platform, { actor, params, body }) =>
      setSaved(platform, actor, params.id, body.saved),
    ),
  ],
};
