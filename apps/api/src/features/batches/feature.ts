import {
  cancelBatch,
  createBatch,
  editBatch,
  enrol,
  listAttendees,
  listBatches,
  withdraw,
} from "@overseas/domain/batches/endpoints";
import { sql } from "drizzle-orm";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { loadBatches } from "./load-batches.ts";
import { callOffBatch, changeBatch, loadAttendees, publishBatch } from "./publishing.ts";
import { freeSeats, leaveSeat, takeSeat } from "./seats.ts";
import { batches, enrolments } from "./tables.ts";

export const batchesFeature: Feature = {
  routes: [
    route(listBatches, (platform, { actor, query }) => loadBatches(platform, actor, query)),
    route(createBatch, (platform, { actor, body }) => publishBatch(platform, actor, body)),
    route(editBatch, (platform, { actor, params, body }) =>
      changeBatch(platform, actor, params.id, body),
    ),
    route(cancelBatch, (platform, { actor, params }) => callOffBatch(platform, actor, params.id)),
    route(listAttendees, async ({ db }, { actor, params }) => ({
      items: await loadAttendees(db, actor, params.id),
      next: null,
    })),
    route(enrol, (platform, { actor, params }) => takeSeat(platform, actor, params.id)),
    route(withdraw, (platform, { actor, params }) => leaveSeat(platform, actor, params.id)),
  ],
  onClose: freeSeats,
  watches: [
    { topics: ["batches"], rows: batches, where: sql`${batches.start_date} >= current_date - 100` },
    { topics: ["batches"], rows: enrolments.student_id, role: "student" },
  ],
};
