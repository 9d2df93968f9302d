import type { Topic } from "@overseas/domain/contract/live-event";
import { eq, getTableName } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import { institutes } from "../institutes/tables.ts";
import { lastImports } from "./tables.ts";

/** The answers that show an institute. */
export const INSTITUTE_TOPICS: Topic[] = [
  "institutes",
  "shortlist",
  "applications",
  "caseload",
  "visits",
  "sessions",
];

export const importsFeature: Feature = {
  watches: [
    // Institutes are too many to watch, and only an import changes one.
    {
      topics: INSTITUTE_TOPICS,
      rows: lastImports,
      where: eq(lastImports.table_name, getTableName(institutes)),
    },
  ],
};
