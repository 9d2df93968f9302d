import { listBranches } from "@overseas/domain/branches/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { branches } from "./tables.ts";

export const branchesFeature: Feature = {
  routes: [
    route(listBranches, async ({ db }) => ({
      items: await db.select().from(branches).orderBy(branches.name),
      next: null,
    })),
  ],
  watches: [{ topics: ["branches", "profile", "visits", "sessions", "batches"], rows: branches }],
};
