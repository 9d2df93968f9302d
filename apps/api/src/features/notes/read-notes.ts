import type { List } from "@overseas/domain/contract/endpoint";
import { idField, instantField } from "@overseas/domain/contract/fields";
import type { PrivateNote } from "@overseas/domain/notes/private-note";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import type { Db } from "../../platform/database.ts";
import type { Actor } from "../../platform/route.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";
import { privateNotes } from "./tables.ts";

const PAGE_SIZE = 30;
/** Only instants as we write them, since PostgreSQL refuses the year 0 and the widest offsets. */
const cursorKey = z.tuple([instantField.startsWith("2").endsWith("Z"), idField]);

export function selectNotes(db: Db, which: SQL | undefined): Promise<PrivateNote[]> {
  return db
    .select({ ...getTableColumns(privateNotes), by_name: profiles.full_name })
    .from(privateNotes)
    .innerJoin(profiles, eq(profiles.id, privateNotes.by_id))
    .where(which)
    .orderBy(desc(privateNotes.at), desc(privateNotes.id))
    .limit(PAGE_SIZE + 1);
}

export async function listNotes(
  db: Db,
  actor: Actor,
  studentId: string,
  cursor: string | undefined,
): Promise<List<PrivateNote>> {
  await requireStudent(db, actor, studentId);
  const last = readCursor(cursor, cursorKey);
  const isOlder = last && sql`(${privateNotes.at}, ${privateNotes.id}) < (${last[0]}, ${last[1]})`;
  const notes = await selectNotes(db, and(eq(privateNotes.student_id, studentId), isOlder));
  return pageOf(notes, PAGE_SIZE, ({ at, id }) => [at, id]);
}
