import type { Marks, Receipts } from "@overseas/domain/messages/receipts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor } from "../../platform/route.ts";
import { audienceOf } from "../profiles/student-access.ts";
import { FROM_OTHER_SIDE, REACHABLE, receiptsOf } from "./thread-sql.ts";

interface ThreadReceipts {
  student_id: string;
  receipts: Receipts;
}

/**
 * Marks are capped at the last message that this statement can see, so each message
 * that they pass gets its time. Threads are locked in one order, so two devices cannot deadlock.
 */
function raising(side: Actor["role"]): string {
  return `
    with wanted as materialized (
      select profiles.id as student_id, profiles.counsellor_id,
        least(greatest(asked.delivered, asked.read), t.last_seq) as delivered,
        least(asked.read, t.last_seq) as read
      from (
        select id, max(delivered) as delivered, max(read) as read
        from unnest($2::uuid[], $3::int[], $4::int[]) as given(id, delivered, read) group by id
      ) asked
      join profiles on profiles.id = asked.id and ${REACHABLE}
      left join threads t on t.student_id = asked.id
    ),
    old as materialized (
      select * from threads where student_id = any(array(select student_id from wanted))
      order by student_id for no key update
    ),
    rising as materialized (
      select w.student_id, w.delivered, w.read,
        case when w.read > o.${side}_read_seq then o.${side}_read_seq else o.${side}_delivered_seq end as bottom,
        case when w.delivered > o.${side}_delivered_seq then w.delivered else w.read end as top
      from wanted w join old o using (student_id)
      where w.delivered > o.${side}_delivered_seq or w.read > o.${side}_read_seq
    ),
    raised as (
      update threads t set
        ${side}_delivered_seq = greatest(t.${side}_delivered_seq, r.delivered),
        ${side}_read_seq = greatest(t.${side}_read_seq, r.read)
      from rising r where t.student_id = r.student_id
      returning t.student_id, ${receiptsOf("t")} as receipts
    ),
    stamped as (
      update messages m set
        delivered_at = coalesce(m.delivered_at, $5),
        read_at = coalesce(m.read_at, case when m.seq <= r.read then $5::timestamptz end)
      from rising r
      where m.student_id = r.student_id and m.seq > r.bottom and m.seq <= r.top and ${FROM_OTHER_SIDE}
    )
    select w.student_id, w.counsellor_id, r.student_id is not null as has_moved,
      coalesce(r.receipts, ${receiptsOf("o")}) as receipts
    from wanted w left join old o using (student_id) left join raised r using (student_id)`;
}

const RAISE = { student: raising("student"), counsellor: raising("counsellor") };

/** Raises the actor's side's marks, and returns the receipts of each thread that they may reach. */
export async function raiseMarksIn(
  { pool, bus, now }: Platform,
  actor: Actor,
  asked: readonly (Partial<Marks> & { student_id: string })[],
): Promise<ThreadReceipts[]> {
  const { rows } = await pool.query<
    ThreadReceipts & { counsellor_id: string | null; has_moved: boolean }
  >({
    name: `raise-${actor.role}-marks`,
    text: RAISE[actor.role],
    values: [
      actor.id,
      asked.map(({ student_id }) => student_id),
      asked.map(({ delivered_seq = 0 }) => delivered_seq),
      asked.map(({ read_seq = 0 }) => read_seq),
      now().toISOString(),
    ],
  });
  for (const { student_id, counsellor_id, receipts, has_moved } of rows) {
    const audience = audienceOf({ id: student_id, counsellor_id });
    if (has_moved) bus.publish(audience, { type: "receipts", student_id, receipts });
  }
  return rows.map(({ student_id, receipts }) => ({ student_id, receipts }));
}
