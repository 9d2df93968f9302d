import { listBranches } from "@overseas/domain/branches/endpoints";
import { route } from "../../platform/route.ts";
import type { Route } from "../../platform/route.ts";
import { branches } from "./tables.ts";

export const branchRoutes: Route[] = [
  route(listBranches, async ({ db }) => ({
    items: await db.select().from(branches).orderBy(branches.name),
    next: null,
  })),
];
