import type { Statement } from "../../../platform/database.ts";

interface LongThreads {
  studentIds: string[];
  counsellorId: string;
  length: number;
  /** The student writes every nth message, or with 0 none. */
  studentEvery: number;
  /** A `#` stands for the seq. */
  body?: string;
  isRead?: boolean;
}

/** The statement that writes long histories straight into the tables, a message a minute until now. */
export function longThreads(threads: LongThreads): Statement {
  const { studentIds, counsellorId, length, studentEvery, body = "Hello", isRead } = threads;
  return {
    text: `
      with made as (
        insert into threads (student_id, last_seq, student_tally, unanswered_seq, student_delivered_seq,
          student_read_seq, counsellor_delivered_seq, counsellor_read_seq)
        select id, $3, $3::int / $4::int, case when $3 % $4 = 0 then $3 end, $6::int, $6, $6, $6
        from unnest($1::uuid[]) id
      )
      insert into messages (id, student_id, seq, student_tally, sender_id, body, sent_at)
      select gen_random_uuid(), id, seq, seq / $4, case when seq % $4 = 0 then id else $2::uuid end,
        replace($5, '#', seq::text), now() - ($3 - seq) * interval '1 minute'
      from generate_series(1, $3) seq, unnest($1::uuid[]) id`,
    values: [
      studentIds,
      counsellorId,
      length,
      studentEvery || length + 1,
      body,
      isRead ? length : 0,
    ],
  };
}
