import { listBranches } from "@overseas/domain/branches/endpoints";
import type { Topic } from "@overseas/domain/contract/live-event";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { branches } from "./tables.ts";

/** The answers that show a branch. */
export const BRANCH_TOPICS: Topic[] = [
  "branches",
  "profile",
  "caseload",
  "visits",
  "sessions",
  "batches",
];

export const branchesFeature: Feature = {
  routes: [
    route(listBranches, async ({ db }) => ({
      items: await db.select().from(branches).orderBy(branches.name),
      next: null,
    })),
  ],
  watches: [{ topics: BRANCH_TOPICS, rows: branches }],
};
