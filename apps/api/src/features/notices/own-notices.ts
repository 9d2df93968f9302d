import type { List } from "@overseas/domain/contract/endpoint";
import { idField, instantField } from "@overseas/domain/contract/fields";
import { NOTICE_PAGE_SIZE } from "@overseas/domain/notices/endpoints";
import type { Notice } from "@overseas/domain/notices/notice";
import { and, desc, inArray, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import type { Db } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { reachableBy } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { settleNotices } from "./settle-notices.ts";
import { notices } from "./tables.ts";

type Reader = Pick<Actor, "id" | "role">;

const cursorKey = z.tuple([instantField.startsWith("2").endsWith("Z"), idField]);

function belongsTo({ id, role }: Reader): SQL {
  return sql`(${notices.reader} = ${role}
    and ${notices.student_id} in (select ${profiles.id} from ${profiles} where ${reachableBy(id)}))`;
}

export async function loadNotices(db: Db, reader: Reader, cursor?: string): Promise<List<Notice>> {
  const before = readCursor(cursor, cursorKey);
  const { id, kind, subject_id, student_id, at } = notices;
  const rows = await db
    .select({ id, kind, subject_id, student_id, at })
    .from(notices)
    .where(and(belongsTo(reader), before && sql`(${at}, ${id}) < (${before[0]}, ${before[1]})`))
    .orderBy(desc(at), desc(id))
    .limit(NOTICE_PAGE_SIZE + 1);
  return pageOf(rows, NOTICE_PAGE_SIZE, (row) => [row.at, row.id]);
}

/** An id that is settled already, or someone else's, is passed over. */
export function markSeen(platform: Platform, reader: Reader, ids: string[]): Promise<void> {
  return transact(platform, (tx) =>
    settleNotices(platform, tx, and(belongsTo(reader), inArray(notices.id, ids))),
  );
}
