import { listDestinations } from "@overseas/domain/destinations/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";
import { BUILT_IN_QUOTES, loadRates } from "./rates.ts";
import { loadGuides } from "./service.ts";
import { editedGuides, exchangeRates } from "./tables.ts";

export const destinationsFeature: Feature = {
  routes: [
    route(listDestinations, async ({ db }) => {
      const [items, rates] = await Promise.all([loadGuides(db), loadRates(db)]);
      return { items, next: null, rates };
    }),
  ],
  watches: [
    { topics: ["destinations", "eligibility"], rows: editedGuides, builtIn: BUILT_IN_GUIDES },
    { topics: ["destinations"], rows: exchangeRates, builtIn: BUILT_IN_QUOTES },
  ],
};
