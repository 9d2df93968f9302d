import { getChanges } from "@overseas/domain/changes/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { editionsReader } from "./editions.ts";

/** Answers "has anything changed?" from what each of `features` watches. */
export function changesFeature(features: readonly Feature[]): Feature {
  const watches = features.flatMap((feature) => feature.watches ?? []);
  const readers = {
    student: editionsReader("student", watches),
    counsellor: editionsReader("counsellor", watches),
  };
  return {
    routes: [
      route(getChanges, async (platform, { actor, query }) => {
        const { editions, student_ids } = await readers[actor.role](platform, actor.id);
        return { editions, student_ids: editions.roster === query.roster ? null : student_ids };
      }),
    ],
  };
}
