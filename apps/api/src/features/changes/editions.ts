import { hash } from "node:crypto";
import type { Role } from "@overseas/domain/accounts/profile";
import type { Editions } from "@overseas/domain/changes/endpoints";
import type { Topic } from "@overseas/domain/contract/live-event";
import DataLoader from "dataloader";
import { and, is, sql } from "drizzle-orm";
import type { SQL } from "drizzle-orm";
import { PgColumn, PgDialect } from "drizzle-orm/pg-core";
import { onlyRow } from "../../platform/database.ts";
import { currentMoment } from "../../platform/moment.ts";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Watch } from "../../platform/watch.ts";
import { reachableBy } from "../profiles/student-access.ts";
import { profiles } from "../profiles/tables.ts";

/** What is due, upcoming or quiet goes by the date, so every other topic has a new edition each day. */
const TIMELESS: Topic[] = ["destinations", "branches"];
const CALLER = sql.raw("$1::uuid");

interface Reading {
  editions: Editions;
  student_ids: string[];
}

/**
 * A row's `xmin` is the transaction that last wrote it, so their sum changes in the very commit
 * that changes the rows. No writer has to record anything, and none can die before it does.
 */
function writesTo({ rows, among, where }: Watch): SQL {
  const isOwned = is(rows, PgColumn);
  const ids = among ? sql`array(${among(sql`own_branch_id`)})` : sql`people`;
  const condition = and(isOwned ? sql`${rows} = any(${ids})` : sql`true`, where);
  return sql`(select sum(xmin::text::bigint)::text from ${isOwned ? rows.table : rows} where ${condition})`;
}

function textOf(statement: SQL): string {
  return new PgDialect().sqlToQuery(statement.inlineParams()).sql;
}

function sumsOf(watches: Watch[]): SQL {
  return sql`array[${sql.join(watches.map(writesTo), sql`, `)}]::text[] as sums`;
}

function shortHash(parts: unknown): string {
  return hash("sha1", JSON.stringify(parts ?? null), "base64url").slice(0, 6);
}

/** Makes the function that reads the editions of one role's topics, in two statements. */
export function editionsReader(
  role: Role,
  all: readonly Watch[],
): (platform: Platform, callerId: string) => Promise<Reading> {
  const watches = all.filter((watch) => (watch.role ?? role) === role);
  const { owned = [], shared = [] } = Object.groupBy(watches, ({ rows }) =>
    is(rows, PgColumn) ? "owned" : "shared",
  );
  const sources = Map.groupBy(
    [...owned, ...shared].flatMap(({ topics, builtIn }, index) =>
      topics.map((topic) => ({ topic, index, builtIn: shortHash(builtIn) })),
    ),
    ({ topic }) => topic,
  );
  const ownedText = textOf(sql`
    with roster as materialized (
      select array(select id from ${profiles} where ${reachableBy(CALLER)} order by id) as student_ids
    ), caller as materialized (
      select student_ids, student_ids || array[id, counsellor_id] as people, branch_id as own_branch_id
      from roster, ${profiles} where id = ${CALLER}
    )
    select student_ids, ${sumsOf(owned)} from caller`);
  const sharedText = textOf(sql`select ${sumsOf(shared)}`);

  // Everyone who asks while the shared rows are being read shares the next reading.
  const sharedSums = perPlatform(({ pool }) => {
    let reading: Promise<unknown> = Promise.resolve();
    return new DataLoader<string, (string | null)[]>(
      async (callers) => {
        const answer = pool.query<{ sums: (string | null)[] }>({
          name: `shared-editions-${role}`,
          text: sharedText,
        });
        reading = answer;
        const { sums } = onlyRow((await answer).rows);
        return callers.map(() => sums);
      },
      { cache: false, batchScheduleFn: (read) => void reading.then(read, read) },
    );
  });

  return async (platform, callerId) => {
    const [{ rows }, common] = await Promise.all([
      platform.pool.query<{ student_ids: string[]; sums: (string | null)[] }>({
        name: `own-editions-${role}`,
        text: ownedText,
        values: [callerId],
      }),
      sharedSums(platform).load(callerId),
    ]);
    const own = onlyRow(rows);
    const sums = [...own.sums, ...common];
    const { today } = currentMoment(platform);
    const editions: Editions = { roster: shortHash(own.student_ids) };
    for (const [topic, parts] of sources) {
      const day = TIMELESS.includes(topic) ? null : today;
      editions[topic] = shortHash([day, parts.map(({ index, builtIn }) => [sums[index], builtIn])]);
    }
    return { editions, student_ids: own.student_ids };
  };
}
