import { addInstitute, listInstitutes } from "@overseas/domain/institutes/endpoints";
import { route } from "../../platform/route.ts";
import type { Route } from "../../platform/route.ts";
import { findOrAddInstitute, searchInstitutes } from "./service.ts";

export const instituteRoutes: Route[] = [
  route(listInstitutes, ({ db }, { query }) => searchInstitutes(db, query)),
  route(addInstitute, ({ db }, { body }) => findOrAddInstitute(db, body)),
];
