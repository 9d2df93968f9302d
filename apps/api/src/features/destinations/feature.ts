import { listDestinations } from "@overseas/domain/destinations/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { loadGuides } from "./service.ts";

export const destinationsFeature: Feature = {
  routes: [
    route(listDestinations, async ({ db }) => ({ items: await loadGuides(db), next: null })),
  ],
};
