import {
  bookSlot,
  cancelBooking,
  cancelVisit,
  createVisit,
  editVisit,
  listVisits,
} from "@overseas/domain/visits/endpoints";
import { sql } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { profiles } from "../profiles/tables.ts";
import { freeSlots, leaveSlot, takeSlot } from "./bookings.ts";
import { attendeeId, loadVisits } from "./load-visits.ts";
import { callOffVisit, changeVisit, publishVisit } from "./publishing.ts";
import { visits, visitSlots } from "./tables.ts";

const isRecent = sql`${visits.date} >= current_date - 2`;

export const visitsFeature: Feature = {
  routes: [
    route(listVisits, (platform, { actor, query }) => loadVisits(platform, actor, query)),
    route(createVisit, (platform, { actor, body }) => publishVisit(platform, actor, body)),
    route(editVisit, (platform, { actor, params, body }) =>
      changeVisit(platform, actor, params.id, body),
    ),
    route(cancelVisit, (platform, { actor, params }) => callOffVisit(platform, actor, params.id)),
    route(bookSlot, (platform, { actor, params }) => takeSlot(platform, actor, params.id)),
    route(cancelBooking, (platform, { actor, params }) => leaveSlot(platform, actor, params.id)),
  ],
  onClose: freeSlots,
  watches: [
    { topics: ["sessions"], rows: visitSlots.student_id, role: "student" },
    { topics: ["sessions"], rows: visitSlots.cancelled_for, role: "student" },
    // Whatever changes a slot also writes its visit.
    { topics: ["visits"], rows: visits, where: isRecent },
    {
      topics: ["visits"],
      rows: profiles.id,
      among: (branchId) => sql`
        select ${attendeeId} from ${visits} join ${visitSlots} on ${visitSlots.visit_id} = ${visits.id}
        where ${visits.branch_id} = ${branchId} and ${isRecent} and ${attendeeId} is not null`,
      role: "counsellor",
    },
  ],
};
