import * as endpoints from "@overseas/domain/visits/endpoints";
import type { Visit } from "@overseas/domain/visits/visit";
import type { AccessCase, Owners } from "../../testing/access-case.ts";
import { sampleVisit } from "../../testing/sample-events.ts";

async function visit({ cast, counsellor }: Owners): Promise<Visit> {
  await cast.institute();
  return sampleVisit(counsellor);
}

export const accessCases: AccessCase[] = [
  { endpoint: endpoints.listVisits, guards: "nothing" },
  { endpoint: endpoints.createVisit, guards: "nothing" },
  { endpoint: endpoints.bookSlot, guards: "nothing" },
  ...[endpoints.editVisit, endpoints.cancelVisit].map((endpoint): AccessCase => ({
    endpoint,
    guards: "branch",
    arrange: async (owners) => ({ params: { id: (await visit(owners)).id }, body: {} }),
  })),
  {
    endpoint: endpoints.cancelBooking,
    guards: "student",
    async arrange(owners) {
      const params = { id: (await visit(owners)).slots[0]?.id ?? "" };
      await owners.student.call(endpoints.bookSlot, { params });
      return { params };
    },
  },
];
