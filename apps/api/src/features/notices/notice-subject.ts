import type { NoticeKind } from "@overseas/domain/notices/notice";
import { sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";
import { notices } from "./tables.ts";

export interface Subject<Id = string> {
  kind: NoticeKind;
  id: Id;
  student_id: Id;
}

export function isAbout({ kind, id, student_id }: Subject<string | SQLWrapper>): SQL {
  return sql`(${notices.student_id} = ${student_id} and ${notices.kind} = ${kind}
    and ${notices.subject_id} = ${id})`;
}

/** Whose notice it is at present. Null while the student waits for a counsellor. */
export const readerId = sql<string | null>`case notices.reader
  when 'student' then notices.student_id
  else (select counsellor_id from profiles where profiles.id = notices.student_id) end`;
