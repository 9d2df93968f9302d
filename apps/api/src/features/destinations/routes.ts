import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { route } from "../../platform/route.ts";
import type { Route } from "../../platform/route.ts";
import { loadGuides } from "./service.ts";

export const destinationRoutes: Route[] = [
  route(listDestinations, async ({ db }) => ({ items: await loadGuides(db), next: null })),
];
