import * as endpoints from "@overseas/domain/batches/endpoints";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import type { AccessCase } from "../../testing/access-case.ts";
import { sampleBatch } from "../../testing/sample-events.ts";

function onEnrolledBatch(
  endpoint: Endpoint,
  guards: "branch" | "student",
  body?: object,
): AccessCase {
  return {
    endpoint,
    guards,
    async arrange({ student, counsellor }) {
      const params = { id: (await sampleBatch(counsellor)).id };
      await student.call(endpoints.enrol, { params });
      return { params, body };
    },
  };
}

export const accessCases: AccessCase[] = [
  { endpoint: endpoints.listBatches, guards: "nothing" },
  { endpoint: endpoints.createBatch, guards: "nothing" },
  { endpoint: endpoints.enrol, guards: "nothing" },
  onEnrolledBatch(endpoints.editBatch, "branch", { capacity: 12 }),
  onEnrolledBatch(endpoints.cancelBatch, "branch"),
  onEnrolledBatch(endpoints.listAttendees, "branch"),
  onEnrolledBatch(endpoints.withdraw, "student"),
];
