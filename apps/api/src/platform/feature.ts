import type { PgTable } from "drizzle-orm/pg-core";
import type { FileColumn } from "./files/loose-files.ts";
import type { Job } from "./jobs.ts";
import type { Platform } from "./platform.ts";
import type { Route } from "./route.ts";
import type { Transaction } from "./transaction.ts";
import type { Watch } from "./watch.ts";

/** One feature's share of ending a student's account. All the shares commit together. */
export type AccountHook = (platform: Platform, tx: Transaction, studentId: string) => Promise<void>;

/** What a feature brings to the server. `features.ts` holds the only list of them. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  watches?: Watch[];
  /** The columns that name its stored files, which the sweep must spare. */
  fileColumns?: FileColumn[];
  /** Tables whose rows nobody would miss. A row in any other means that its student's account is not empty. */
  incidentalTables?: PgTable[];
  /** Gives up at once what the student held, such as a seat. The student's row is locked. */
  onClose?: AccountHook;
  /**
   * Saves what outlives the student. Their profile is deleted next, and every
   * row that refers to it follows, so a feature that keeps nothing needs none.
   */
  onPurge?: AccountHook;
}
