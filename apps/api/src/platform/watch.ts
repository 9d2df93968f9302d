import type { Role } from "@overseas/domain/accounts/profile";
import type { Topic } from "@overseas/domain/contract/live-event";
import type { SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

/** Rows that the answers under `topics` are made from. An app that missed an event finds out by these. */
export interface Watch {
  topics: Topic[];
  /** A column of profile ids, for the rows of the caller, their counsellor or their students. Or a table that all share. */
  rows: PgColumn | PgTable;
  /** In place of those people, a query of ids for the caller's branch. */
  among?: (branchId: SQL) => SQL;
  where?: SQL;
  /** Only this role learns that the rows changed. */
  role?: Role;
  /** What the release itself adds to those answers. */
  builtIn?: unknown;
}
