import type { Marks, Receipts } from "@overseas/domain/messages/receipts";
import type { Platform } from "../../platform/platform.ts";
import type { Actor, Claimant } from "../../platform/route.ts";
import { audienceOf } from "../profiles/student-access.ts";
import { gatheredStatement } from "./gathered-statement.ts";
import { fromOtherSide, ownMark, receiptsOf } from "./thread-sql.ts";

interface ThreadReceipts {
  student_id: string;
  receipts: Receipts;
}

interface Raised {
  counsellor_id: string | null;
  has_moved: boolean;
  receipts: Receipts;
}

/**
 * Marks are capped at the last message that this statement can see, so each message
 * that they pass gets its time. They are then compared with the locked row, which may be newer.
 */
const raise = gatheredStatement<Marks & { at: string }, Raised>(
  "raise-marks",
  { delivered_seq: "int", read_seq: "int", at: "timestamptz" },
  (allowed) => `
    with wanted as materialized (
      select place, student_id, actor_id, at, profiles.counsellor_id,
        least(greatest(delivered_seq, read_seq), last_seq) as delivered,
        least(read_seq, last_seq) as read
      from ${allowed} left join threads using (student_id)
      order by student_id
    ),
    locked as materialized (
      select place, actor_id, at, delivered, read, t.*, actor_id = t.student_id as is_students,
        ${ownMark("delivered_seq", "actor_id")} as was_delivered,
        ${ownMark("read_seq", "actor_id")} as was_read
      from wanted w, lateral (select * from threads where student_id = w.student_id for no key update) t
    ),
    rising as not materialized (
      select * from locked where delivered > was_delivered or read > was_read
    ),
    raised as (
      update threads t set
        student_delivered_seq = greatest(t.student_delivered_seq, case when is_students then delivered end),
        student_read_seq = greatest(t.student_read_seq, case when is_students then read end),
        counsellor_delivered_seq = greatest(t.counsellor_delivered_seq, case when not is_students then delivered end),
        counsellor_read_seq = greatest(t.counsellor_read_seq, case when not is_students then read end)
      from rising r where t.student_id = r.student_id
      returning place, ${receiptsOf("t")} as receipts
    ),
    stamped as (
      update messages m set
        delivered_at = coalesce(m.delivered_at, at),
        read_at = coalesce(m.read_at, case when m.seq <= read then at end)
      from rising r
      where m.student_id = r.student_id and ${fromOtherSide("actor_id")}
        and m.seq > case when read > was_read then was_read else was_delivered end
        and m.seq <= case when delivered > was_delivered then delivered else read end
    )
    select place, counsellor_id, raised.place is not null as has_moved,
      coalesce(raised.receipts, ${receiptsOf("locked")}) as receipts
    from wanted left join locked using (place) left join raised using (place)`,
);

/** Raises the actor's side's marks. Undefined if they may not reach the thread. */
export async function raiseMarks(
  platform: Platform,
  actor: Claimant,
  student_id: string,
  marks: Marks,
): Promise<Receipts | undefined> {
  const at = platform.now().toISOString();
  const raised = await raise(platform, actor, student_id, { at, ...marks });
  if (!raised) return undefined;
  const { counsellor_id, has_moved, receipts } = raised;
  const audience = audienceOf({ id: student_id, counsellor_id });
  if (has_moved) platform.bus.publish(audience, { type: "receipts", student_id, receipts });
  return receipts;
}

/** The same for many threads, leaving out those that the actor may not reach. */
export async function raiseMarksIn(
  platform: Platform,
  actor: Actor,
  asked: readonly (Partial<Marks> & { student_id: string })[],
): Promise<ThreadReceipts[]> {
  const byThread = Map.groupBy(asked, ({ student_id }) => student_id);
  const raising = [...byThread].map(async ([student_id, repeats]) => {
    const highest = (mark: keyof Marks): number =>
      Math.max(...repeats.map((each) => each[mark] ?? 0));
    const marks = { delivered_seq: highest("delivered_seq"), read_seq: highest("read_seq") };
    const receipts = await raiseMarks(platform, actor, student_id, marks);
    return receipts ? [{ student_id, receipts }] : [];
  });
  return (await Promise.all(raising)).flat();
}
