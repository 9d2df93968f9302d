import { STATUSES } from "@overseas/domain/applications/status";
import type { Status } from "@overseas/domain/applications/status";
import type { listStudents } from "@overseas/domain/caseload/endpoints";
import type { StudentSummary } from "@overseas/domain/caseload/student-summary";
import type { ParsedRequestOf, ResponseOf } from "@overseas/domain/contract/endpoint";
import { idField, optionalText } from "@overseas/domain/contract/fields";
import { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import { containing, onlyRow } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import type { Platform } from "../../platform/platform.ts";
import { unansweredSince, unreadCount } from "../messages/thread-sql.ts";

const PAGE_SIZE = 30;
const cursorKey = z.tuple([z.int32(), z.number(), optionalText(400), idField]);

type Dashboard = ResponseOf<typeof listStudents>;
type Filters = ParsedRequestOf<typeof listStudents>["query"] & { student_id?: string };
type RankedSummary = StudentSummary & { sort_key: z.infer<typeof cursorKey> };

/** A student's statuses travel as bits, which cost far less than an array for each student. */
function bitOf(status: Status): number {
  return 1 << STATUSES.indexOf(status);
}

/**
 * One statement for the page and the counts. Waiting is worked out from the rows
 * themselves each time, so it cannot drift; only the page's students are described in full.
 * Urgency is 0 for a step that is due, 1 for any other wait and 2 for none.
 */
const SUMMARIES = `
  with caseload as materialized (
    select p.id, coalesce(p.full_name, '') as name, a.statuses, w.since,
      case when a.is_due then 0 when w.since is not null then 1 else 2 end as urgency,
      coalesce(date_part('epoch', w.since), 0) as waited_from
    from profiles p
    left join threads t on t.student_id = p.id
    cross join lateral (
      select bit_or(case status ${STATUSES.map((status) => `when '${status}' then ${bitOf(status)}`).join(" ")} end) as statuses,
        min((next_step->>'due_on') collate "C") <= $2 as is_due,
        min((next_step->>'due_on') collate "C") as due_on,
        min(next_step->>'since') filter (where next_step->>'owner' = 'counsellor') as owed_since
      from applications where student_id = p.id
    ) a
    cross join lateral (
      select least(
        ${unansweredSince("t")}, p.handed_over_at, a.owed_since::timestamptz,
        case when a.is_due then a.due_on::timestamp at time zone $3 end,
        (select min(uploaded_at) from documents where student_id = p.id and status = 'pending')
      ) as since offset 0
    ) w
    where p.counsellor_id = $1 and p.disabled_at is null and ($4::uuid is null or p.id = $4)
  ),
  page as (
    select * from caseload c
    where ($5::int is null or c.statuses & $5 > 0)
      and (not $6 or c.since is not null)
      and ($7::int is null or (c.urgency, c.waited_from, c.name, c.id) > ($7, $8::float8, $9::text, $10::uuid))
      and ($11::text[] is null or c.id in (
        select p.id from profiles p
        where p.counsellor_id = $1 and (p.phone like $12 or concat_ws(' ', p.full_name, p.email, (
          select string_agg(i.name, ' ') from applications a join institutes i on i.id = a.institute_id
          where a.student_id = p.id
        )) ilike all($11))
      ))
    order by c.urgency, c.waited_from, c.name, c.id
    limit ${PAGE_SIZE + 1}
  )
  select
    (select count(*)::int from caseload) as "all",
    (select count(since)::int from caseload) as waiting,
    (select json_build_object(${STATUSES.map((status) => `'${status}', count(*) filter (where statuses & ${bitOf(status)} > 0)`).join(", ")})
      from caseload) as by_status,
    (select coalesce(json_agg(json_build_object(
      'sort_key', json_build_array(c.urgency, c.waited_from, c.name, c.id),
      'id', p.id, 'role', p.role, 'full_name', p.full_name, 'phone', p.phone, 'email', p.email,
      'branch_id', p.branch_id, 'counsellor_id', p.counsellor_id, 'created_at', p.created_at,
      'branch_name', (select name from branches where id = p.branch_id),
      'waiting_since', c.since,
      'handed_over', p.handed_over_at is not null,
      'awaiting_reply', ${unansweredSince("t")} is not null,
      'pending_documents', (select count(*) from documents where student_id = p.id and status = 'pending'),
      'unread_messages', ${unreadCount("counsellor", "t")},
      'applications', (
        select coalesce(json_agg(json_build_object(
          'id', a.id, 'status', a.status, 'course', a.course, 'next_step', a.next_step,
          'institute_name', (select name from institutes where id = a.institute_id)
        ) order by a.next_step is null, a.next_step->>'due_on', a.updated_at desc), '[]')
        from applications a where a.student_id = p.id
      )
    ) order by c.urgency, c.waited_from, c.name, c.id), '[]')
    from page c join profiles p on p.id = c.id left join threads t on t.student_id = p.id) as students`;

/** The digits of a phone number as typed, without the trunk zero; null if the search is not one. */
function phonePattern(search: string): string | null {
  const digits = search.replaceAll(/[\s()+.-]/g, "").replace(/^0+/, "");
  return /^\d{3,}$/.test(digits) ? containing(digits) : null;
}

function inUtc(instant: string): string {
  return new Date(instant).toISOString();
}

export async function summariseStudents(
  platform: Platform,
  counsellorId: string,
  { student_id, status, waiting, q, cursor }: Filters,
): Promise<Dashboard> {
  const { rows } = await platform.pool.query<{
    all: number;
    waiting: number;
    by_status: Record<Status, number>;
    students: RankedSummary[];
  }>({
    name: "student-summaries",
    text: SUMMARIES,
    values: [
      counsellorId,
      currentMoment(platform).today,
      platform.config.TIME_ZONE,
      student_id ?? null,
      status ? bitOf(status) : null,
      waiting !== undefined,
      ...(readCursor(cursor, cursorKey) ?? [null, null, null, null]),
      q ? q.split(/\s+/).map(containing) : null,
      q ? phonePattern(q) : null,
    ],
  });
  const { students, ...counts } = onlyRow(rows);
  const { items, next } = pageOf(students, PAGE_SIZE, ({ sort_key }) => sort_key);
  return {
    items: items.map(({ sort_key: _, created_at, waiting_since, ...student }) => ({
      ...student,
      created_at: inUtc(created_at),
      waiting_since: waiting_since && inUtc(waiting_since),
    })),
    next,
    counts,
  };
}
