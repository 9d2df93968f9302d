import type { Application } from "@overseas/domain/applications/application";
import * as endpoints from "@overseas/domain/applications/endpoints";
import { standingMoves } from "@overseas/domain/applications/history";
import { isFinal, STATUSES } from "@overseas/domain/applications/status";
import type { Status } from "@overseas/domain/applications/status";
import { isUnfinished } from "@overseas/domain/applications/step";
import type { Step } from "@overseas/domain/applications/step";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { NEXT_YEAR } from "../../../testing/coming-intake.ts";
import type { Cast, Person } from "../../../testing/cast.ts";

export const COURSE = { course: "MSc Data Science", intake: `Sep ${NEXT_YEAR}` };

type Move = Partial<RequestOf<typeof endpoints.moveApplication>["body"]>;

/** A student, their counsellor, and an application that has been moved to `status`. */
export async function sampleCase(
  cast: Cast,
  status: Status = "draft",
  { offer, pair }: Pick<Move, "offer"> & { pair?: { student: Person; counsellor: Person } } = {},
) {
  const { student, counsellor } = pair ?? (await cast.pair());
  const choice = { ...COURSE, institute_id: (await cast.institute()).id };
  const params = { id: (await student.call(endpoints.startApplication, { body: choice })).id };
  const reload = () => student.call(endpoints.getApplication, { params });

  async function move(to_status: Status, rest: Move = {}): Promise<Application> {
    const body = { from_status: (await reload()).status, to_status, ...rest };
    return counsellor.call(endpoints.moveApplication, { params, body });
  }
  async function takeBack(reopen_ids?: string[]): Promise<Application> {
    const move_id = standingMoves((await reload()).events).at(-1)!.id;
    const body = { move_id, reason: "Wrong student", reopen_ids };
    return counsellor.call(endpoints.takeBackMove, { params, body });
  }
  async function addStep(
    fields: Partial<RequestOf<typeof endpoints.addStep>["body"]> = {},
  ): Promise<Step> {
    const body = { text: "Send the marksheet", owner: "student" as const, ...fields };
    return (await counsellor.call(endpoints.addStep, { params, body })).steps.at(-1)!;
  }

  const path = isFinal(status) ? [status] : STATUSES.slice(1, STATUSES.indexOf(status) + 1);
  for (const next of path) await move(next, next === "offer_received" ? { offer } : {});
  const application = await reload();
  return { student, counsellor, choice, application, params, reload, move, takeBack, addStep };
}

export function unfinished({ steps }: Application): Step[] {
  return steps.filter(isUnfinished);
}
