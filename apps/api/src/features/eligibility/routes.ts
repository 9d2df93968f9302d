import type { Route } from "../../platform/route.ts";

export const eligibilityRoutes: Route[] = [];
