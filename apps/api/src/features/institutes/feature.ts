import { addInstitute, listInstitutes } from "@overseas/domain/institutes/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { findOrAddInstitute, searchInstitutes } from "./service.ts";

export const institutesFeature: Feature = {
  routes: [
    route(listInstitutes, ({ db }, { query }) => searchInstitutes(db, query)),
    route(addInstitute, ({ db }, { body }) => findOrAddInstitute(db, body)),
  ],
};
