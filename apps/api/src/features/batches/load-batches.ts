import type { Batch } from "@overseas/domain/batches/batch";
import type { listBatches } from "@overseas/domain/batches/endpoints";
import type { List, ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import { and, eq, getTableColumns, gte, isNotNull, not, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { EVENT_PAGE_SIZE, eventCursorKey } from "../branch-events/branch-events.ts";
import { branches } from "../branches/tables.ts";
import { batches, enrolments } from "./tables.ts";

const registered = isNotNull(enrolments.id);

function selectBatches(db: Db, actor: Actor, where: SQL | undefined): Promise<Batch[]> {
  return db
    .select({
      ...getTableColumns(batches),
      branch_name: branches.name,
      registered: sql<boolean>`${registered}`,
    })
    .from(batches)
    .innerJoin(branches, eq(branches.id, batches.branch_id))
    .leftJoin(
      enrolments,
      and(
        eq(enrolments.batch_id, batches.id),
        eq(enrolments.student_id, actor.id),
        not(enrolments.dismissed),
      ),
    )
    .where(where)
    .orderBy(batches.start_date, batches.id)
    .limit(EVENT_PAGE_SIZE + 1);
}

export async function loadBatch(db: Db, actor: Actor, id: string): Promise<Batch> {
  return onlyRow(await selectBatches(db, actor, eq(batches.id, id)));
}

export async function loadBatches(
  platform: Platform,
  actor: Actor,
  { branch_id, exam, mode, from, mine, cursor }: ParsedRequestOf<typeof listBatches>["query"],
): Promise<List<Batch>> {
  const after = readCursor(cursor, eventCursorKey);
  const earliest = mine === "true" ? from : (from ?? currentMoment(platform).today);
  const where = and(
    earliest ? gte(batches.start_date, earliest) : undefined,
    branch_id ? eq(batches.branch_id, branch_id) : undefined,
    exam && eq(batches.exam, exam),
    mode && eq(batches.mode, mode),
    mine === "true" ? registered : undefined,
    after && sql`(${batches.start_date}, ${batches.id}) > (${after[0]}, ${after[1]})`,
  );
  const rows = await selectBatches(platform.db, actor, where);
  return pageOf(rows, EVENT_PAGE_SIZE, ({ start_date, id }) => [start_date, id]);
}
