import type { Endpoint } from "@overseas/domain/contract/endpoint";
import type { LooseRequest } from "./caller.ts";
import type { Cast, Person } from "./cast.ts";

/** Fresh for each case: the student whose rows are at stake, and their counsellor. */
export interface Owners {
  cast: Cast;
  student: Person;
  counsellor: Person;
}

/** Teaches the access test one route. Each feature lists its own in `access-cases.ts`. */
export type AccessCase = { endpoint: Endpoint } & (
  | {
      /** The request names nobody's rows: it is public, shared by all, or about the caller alone. */
      guards: "nothing";
    }
  | {
      /** `student`: only they and their counsellor. `branch`: only staff of the counsellor's branch. */
      guards: "student" | "branch";
      /** A request that succeeds for the rightful caller. Every outsider tries it first. */
      arrange: (owners: Owners) => LooseRequest | Promise<LooseRequest>;
    }
);

/** The case of a route whose `:id` is the student. */
export function aboutTheStudent(endpoint: Endpoint, request: LooseRequest = {}): AccessCase {
  return {
    endpoint,
    guards: "student",
    arrange: ({ student }) => ({ params: { id: student.id }, ...request }),
  };
}
