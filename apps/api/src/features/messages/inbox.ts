import type { ParsedRequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import { idField } from "@overseas/domain/contract/fields";
import type { listThreads, markAnswered } from "@overseas/domain/messages/endpoints";
import type {
  ThreadCounts,
  ThreadFilter,
  ThreadSummary,
} from "@overseas/domain/messages/thread-summary";
import { and, eq, gt, gte } from "drizzle-orm";
import { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import { onlyRow } from "../../platform/database.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { transact } from "../../platform/transaction.ts";
import { requireStudent } from "../profiles/student-access.ts";
import { messages, threads } from "./tables.ts";
import {
  inUtc,
  MESSAGE,
  REACHABLE,
  receiptsOf,
  unansweredSince,
  unreadCount,
} from "./thread-sql.ts";

const PAGE_SIZE = 30;
const cursorKey = z.tuple([z.number(), idField]);

const LATEST_FIRST = `-(
  select date_part('epoch', sent_at) from messages where student_id = c.student_id and seq = c.last_seq
)`;
const LISTS: Record<ThreadFilter, { holds: string; rank: string }> = {
  all: { holds: "true", rank: LATEST_FIRST },
  unread: { holds: "unread > 0", rank: LATEST_FIRST },
  unanswered: {
    holds: "unanswered_since is not null",
    rank: "date_part('epoch', unanswered_since)",
  },
};

const COUNTS = Object.entries(LISTS)
  .map(([filter, { holds }]) => `'${filter}', count(*) filter (where ${holds})`)
  .join(", ");

/** One statement for a page and the counts. It reads at most three messages of a thread, each by its seq. */
function inboxStatement(filter: ThreadFilter): string {
  const { holds, rank } = LISTS[filter];
  return `
    with caseload as materialized (
      select t.*, profiles.full_name,
        ${unreadCount("counsellor", "t")} as unread, ${unansweredSince("t")} as unanswered_since
      from profiles join threads t on t.student_id = profiles.id
      where ${REACHABLE} and ($2::uuid is null or profiles.id = $2)
    ),
    ranked as materialized (select c.*, ${rank} as rank from caseload c where ${holds}),
    page as (
      select * from ranked where $3::float8 is null or (rank, student_id) > ($3, $4::uuid)
      order by rank, student_id limit ${PAGE_SIZE + 1}
    )
    select (select json_build_object(${COUNTS}) from caseload) as counts, array_to_json(array(
      select summary from (
        select rank, student_id, full_name, unread, ${inUtc("unanswered_since")},
          ${receiptsOf("page")} as receipts,
          (select to_json(m) from (
            select ${MESSAGE} from messages where student_id = page.student_id and seq = page.last_seq
          ) m) as last_message
        from page order by rank, student_id
      ) summary
    )) as threads`;
}

export async function readInbox(
  { pool, db }: Platform,
  actor: Actor,
  { filter, student_id, cursor }: ParsedRequestOf<typeof listThreads>["query"],
): Promise<ResponseOf<typeof listThreads>> {
  if (student_id) await requireStudent(db, actor, student_id);
  const { rows } = await pool.query<{
    counts: ThreadCounts;
    threads: (ThreadSummary & { rank: number })[];
  }>({
    name: `inbox-${filter}`,
    text: inboxStatement(filter),
    values: [actor.id, student_id ?? null, ...(readCursor(cursor, cursorKey) ?? [null, null])],
  });
  const { counts, threads } = onlyRow(rows);
  const { items, next } = pageOf(threads, PAGE_SIZE, (thread) => [thread.rank, thread.student_id]);
  return { items: items.map(({ rank: _, ...summary }) => summary), next, counts };
}

/** Whatever the student wrote after `seq` goes on waiting. */
export function answerUpTo(
  platform: Platform,
  actor: Actor,
  studentId: string,
  seq: number,
): Promise<ResponseOf<typeof markAnswered>> {
  return transact(platform, async (tx) => {
    // A send holds the student's row too, so no message can arrive between the two statements.
    await requireStudent(tx, actor, studentId, { lock: true });
    const [question] = await tx
      .select({ seq: messages.seq, sent_at: messages.sent_at })
      .from(messages)
      .innerJoin(threads, eq(threads.student_id, messages.student_id))
      .where(
        and(
          eq(messages.student_id, studentId),
          eq(messages.sender_id, studentId),
          gte(messages.seq, threads.unanswered_seq),
          gt(messages.seq, seq),
        ),
      )
      .orderBy(messages.seq)
      .limit(1);
    await tx
      .update(threads)
      .set({ unanswered_seq: question?.seq ?? null })
      .where(eq(threads.student_id, studentId));
    tx.afterCommit(() =>
      platform.bus.publish([actor.id], {
        type: "changed",
        topics: ["threads"],
        student_id: studentId,
      }),
    );
    return { unanswered_since: question?.sent_at ?? null };
  });
}
