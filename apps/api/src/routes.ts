import { accountRoutes } from "./features/accounts/routes.ts";
import { applicationRoutes } from "./features/applications/routes.ts";
import { batchRoutes } from "./features/batches/routes.ts";
import { branchRoutes } from "./features/branches/routes.ts";
import { caseloadRoutes } from "./features/caseload/routes.ts";
import { destinationRoutes } from "./features/destinations/routes.ts";
import { documentRoutes } from "./features/documents/routes.ts";
import { eligibilityRoutes } from "./features/eligibility/routes.ts";
import { instituteRoutes } from "./features/institutes/routes.ts";
import { messageRoutes } from "./features/messages/routes.ts";
import { shortlistRoutes } from "./features/shortlist/routes.ts";
import { visitRoutes } from "./features/visits/routes.ts";
import { healthRoute } from "./platform/health-route.ts";
import type { Route } from "./platform/route.ts";

export const routes: Route[] = [
  healthRoute,
  ...accountRoutes,
  ...applicationRoutes,
  ...caseloadRoutes,
  ...instituteRoutes,
  ...messageRoutes,
  ...destinationRoutes,
  ...eligibilityRoutes,
  ...shortlistRoutes,
  ...documentRoutes,
  ...visitRoutes,
  ...batchRoutes,
  ...branchRoutes,
];
