import type { List, ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import { idField } from "@overseas/domain/contract/fields";
import { LARGEST_PAGE } from "@overseas/domain/messages/endpoints";
import type { listMessages, searchMessages } from "@overseas/domain/messages/endpoints";
import type { Message } from "@overseas/domain/messages/message";
import { and, eq, lt, sql } from "drizzle-orm";
import { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import type { Platform } from "../../platform/platform.ts";
import { notFound } from "../../platform/refusal.ts";
import type { Actor, Claimant } from "../../platform/route.ts";
import { textMatches } from "../../platform/search.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { gatheredStatement } from "./gathered-statement.ts";
import { messages } from "./tables.ts";
import {
  fromOtherSide,
  MESSAGE,
  ownMark,
  REACHABLE,
  receiptsOf,
  unreadCount,
} from "./thread-sql.ts";

const SEARCH_PAGE_SIZE = 30;
/** A cursor carries its direction, since a caller may pass it without the `after` that began the walk. */
const FORWARD = "after-";

interface Bounds {
  before?: number;
  after?: number;
}

/** Since seq has no gaps, a page is a range worked out from the counter, and needs no sort. */
const selectPage = gatheredStatement<Bounds & { size: number }, { json: string }>(
  "message-pages",
  { before: "int", after: "int", size: "int" },
  (allowed) => `
    select place, concat(
      '{"items":', array_to_json(array(
        select m from (
          select ${MESSAGE} from messages
          where student_id = asked.student_id and seq > run.top - size and seq <= run.top order by seq
        ) m
      )),
      ',"next":', case
        when after is null and run.top > size then concat('"', run.top - size + 1, '"')
        when after is not null and run.top < t.last_seq then concat('"${FORWARD}', run.top, '"')
        else 'null' end,
      ',"last_seq":', coalesce(t.last_seq, 0), ',"receipts":', ${receiptsOf("t")}, '}'
    ) as json
    from ${allowed}
    left join threads t on t.student_id = asked.student_id
    cross join lateral (
      select coalesce(after + size, least(before - 1, coalesce(t.last_seq, 0))) as top
    ) run`,
);

function boundOf(cursor: string): Bounds {
  return cursor.startsWith(FORWARD)
    ? { after: Number(cursor.slice(FORWARD.length)) }
    : { before: Number(cursor) };
}

/** The answer as JSON text. The database writes it, which spares the one Node thread fifty rows' parsing. */
export async function readPage(
  platform: Platform,
  actor: Claimant,
  { params, query }: Pick<ParsedRequestOf<typeof listMessages>, "params" | "query">,
): Promise<string> {
  const { before, after } = query.cursor ? boundOf(query.cursor) : query;
  const page = await selectPage(platform, actor, params.id, { before, after, size: query.limit });
  if (!page) throw notFound("student");
  return page.json;
}

export async function findMessages(
  { db }: Platform,
  actor: Actor,
  { params, query }: ParsedRequestOf<typeof searchMessages>,
): Promise<List<Message>> {
  await requireStudent(db, actor, params.id);
  const before = readCursor(query.cursor, z.int32());
  const isFound = and(
    eq(messages.student_id, params.id),
    before === undefined ? undefined : lt(messages.seq, before),
    textMatches([messages.body, sql`${messages.attachment}->>'name'`], query.q),
  );
  const { rows } = await db.execute<Message>(sql`
    select ${sql.raw(MESSAGE)} from messages where ${isFound}
    order by seq desc limit ${SEARCH_PAGE_SIZE + 1}`);
  return pageOf(rows, SEARCH_PAGE_SIZE, ({ seq }) => seq);
}

export async function unreadIn(
  { pool }: Platform,
  actor: Actor,
  studentId: string,
): Promise<{ unread: number }> {
  const { rows } = await pool.query<{ unread: number }>({
    name: `unread-by-${actor.role}`,
    text: `select ${unreadCount(actor.role, "t")} as unread
           from profiles left join threads t on t.student_id = profiles.id
           where profiles.id = $2 and ${REACHABLE}`,
    values: [actor.id, studentId],
  });
  if (!rows[0]) throw notFound("student");
  return rows[0];
}

/** The caller's own messages come too, so that what a device holds of a thread has no holes. */
const UNDELIVERED = `
  with waiting as materialized (
    select t.student_id,
      greatest(${ownMark("delivered_seq")}, case when t.student_id = $2 then $3::int end) as mark
    from profiles join threads t on t.student_id = profiles.id
    where ${REACHABLE} and ($2::uuid is null or t.student_id >= $2) and (
      select true from messages m
      where m.student_id = t.student_id and m.seq > ${ownMark("delivered_seq")} and ${fromOtherSide()}
      limit 1
    )
  )
  select m.* from waiting w cross join lateral (
    select ${MESSAGE} from messages
    where student_id = w.student_id and seq > w.mark and seq <= w.mark + ${LARGEST_PAGE + 1}
  ) m
  order by m.student_id, m.seq limit ${LARGEST_PAGE + 1}`;

export async function undeliveredTo(
  { pool }: Platform,
  actor: Actor,
  cursor: string | undefined,
): Promise<List<Message>> {
  const from = readCursor(cursor, z.tuple([idField, z.int().min(0).max(2e9)])) ?? [null, null];
  const { rows } = await pool.query<Message>({
    name: "undelivered-messages",
    text: UNDELIVERED,
    values: [actor.id, ...from],
  });
  return pageOf(rows, LARGEST_PAGE, ({ student_id, seq }) => [student_id, seq]);
}

/** For events that reach this process as ids. It checks no access: their audience came with them. */
export async function loadMessages(
  { pool }: Pick<Platform, "pool">,
  ids: readonly string[],
): Promise<Message[]> {
  const { rows } = await pool.query<Message>({
    name: "messages-by-id",
    text: `select ${MESSAGE} from messages where id = any($1::uuid[])`,
    values: [ids],
  });
  return rows;
}
