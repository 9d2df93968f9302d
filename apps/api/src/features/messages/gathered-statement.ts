import type { Pool } from "../../platform/database.ts";
import { Gatherer } from "../../platform/gather.ts";
import { perPlatform } from "../../platform/per-platform.ts";
import type { Platform } from "../../platform/platform.ts";
import type { Claimant } from "../../platform/route.ts";
import { takeWriteTurn } from "../../platform/write-turns.ts";
import { isConfirmed } from "../sign-in/authenticate.ts";
import { reachableAs } from "./thread-sql.ts";

interface ThreadRequest {
  student_id: string;
  actor_id: string;
  unconfirmed_session_id: string | undefined;
}

/** Gives the request's row. Undefined if the statement made none, as it never does for one that is not allowed. */
type ThreadStatement<Fields, Row> = (
  platform: Platform,
  actor: Claimant,
  studentId: string,
  fields: Fields,
) => Promise<Row | undefined>;

/**
 * One statement for all the requests that arrive together, each on a different thread.
 * `write` gets a `from` clause of those that are allowed, as `asked` joined to the student's
 * row of `profiles`. Its statement must give each one's `asked.place` back.
 */
export function gatheredStatement<Fields extends object, Row extends object>(
  name: string,
  fieldTypes: Record<keyof Fields, string>,
  write: (allowed: string) => string,
): ThreadStatement<Fields, Row> {
  const columns = Object.entries<string>(fieldTypes).map((column) => column.join(" "));
  // The limit keeps the planner from walking every profile in search of those asked for.
  const text = write(`json_to_recordset($1::text::json) as asked(
      place int, student_id uuid, actor_id uuid, unconfirmed_session_id uuid, ${columns.join(", ")}
    )
    cross join lateral (
      select * from profiles
      where id = asked.student_id and ${reachableAs("asked.actor_id")}
        and ${isConfirmed("asked.unconfirmed_session_id")}
      limit 1
    ) profiles`);

  async function ask(query: Pool["query"], requests: ThreadRequest[]): Promise<Row[]> {
    const values = [JSON.stringify(requests.map((request, place) => ({ place, ...request })))];
    const { rows } = await query<Row & { place: number }>({ name, text, values });
    const placed: Row[] = [];
    for (const row of rows) placed[row.place] = row;
    return placed;
  }

  const gatherer = perPlatform(
    (platform) =>
      new Gatherer<ThreadRequest, Row | undefined>({
        keyOf: ({ student_id }) => student_id,
        together: (requests) => ask(platform.pool.queryWithoutWaiting, requests),
        async alone(request) {
          const patiently = (): Promise<Row[]> => ask(platform.pool.query, [request]);
          return (await takeWriteTurn(platform, request.actor_id, patiently))[0];
        },
      }),
  );
  return (platform, { id: actor_id, unconfirmed_session_id }, student_id, fields) =>
    gatherer(platform).run({ student_id, actor_id, unconfirmed_session_id, ...fields });
}
