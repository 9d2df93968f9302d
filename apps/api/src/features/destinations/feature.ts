import { listDestinations } from "@overseas/domain/destinations/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { loadRates } from "./rates.ts";
import { loadGuides } from "./service.ts";

export const destinationsFeature: Feature = {
  routes: [
    route(listDestinations, async ({ db }) => {
      const [items, rates] = await Promise.all([loadGuides(db), loadRates(db)]);
      return { items, next: null, rates };
    }),
  ],
};
