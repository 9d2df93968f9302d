import { accountClosingFeature } from "./features/account-closing/feature.ts";
import { accountsFeature } from "./features/accounts/feature.ts";
import { applicationsFeature } from "./features/applications/feature.ts";
import { batchesFeature } from "./features/batches/feature.ts";
import { branchesFeature } from "./features/branches/feature.ts";
import { caseloadFeature } from "./features/caseload/feature.ts";
import { changesFeature } from "./features/changes/feature.ts";
import { destinationsFeature } from "./features/destinations/feature.ts";
import { documentsFeature } from "./features/documents/feature.ts";
import { eligibilityFeature } from "./features/eligibility/feature.ts";
import { importsFeature } from "./features/imports/feature.ts";
import { institutesFeature } from "./features/institutes/feature.ts";
import { messagesFeature } from "./features/messages/feature.ts";
import { noticesFeature } from "./features/notices/feature.ts";
import { notesFeature } from "./features/notes/feature.ts";
import { shortlistFeature } from "./features/shortlist/feature.ts";
import { signInFeature } from "./features/sign-in/feature.ts";
import { visitsFeature } from "./features/visits/feature.ts";
import type { Feature } from "./platform/feature.ts";
import { looseFileSweep } from "./platform/files/loose-files.ts";
import { healthRoute } from "./platform/health-route.ts";
import type { Job } from "./platform/jobs.ts";
import type { Route } from "./platform/route.ts";

export const FEATURES: Feature[] = [
  branchesFeature,
  destinationsFeature,
  institutesFeature,
  noticesFeature,
  signInFeature,
  accountsFeature,
  eligibilityFeature,
  applicationsFeature,
  messagesFeature,
  documentsFeature,
  shortlistFeature,
  visitsFeature,
  batchesFeature,
  notesFeature,
  caseloadFeature,
  importsFeature,
];

const assembled = [...FEATURES, changesFeature(FEATURES), accountClosingFeature(FEATURES)];

export const fileSweep: Job = looseFileSweep(assembled.flatMap((each) => each.fileColumns ?? []));
export const jobs: Job[] = [fileSweep, ...assembled.flatMap((each) => each.jobs ?? [])];
export const routes: Route[] = [healthRoute, ...assembled.flatMap((each) => each.routes ?? [])];
