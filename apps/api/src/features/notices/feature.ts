import { listNotices, markNoticesSeen } from "@overseas/domain/notices/endpoints";
import type { Feature } from "../../platform/feature.ts";
import { route } from "../../platform/route.ts";
import { expireNoticesJob } from "./expire-notices.ts";
import { loadNotices, markSeen } from "./own-notices.ts";
import { notices } from "./tables.ts";

export const noticesFeature: Feature = {
  routes: [
    route(listNotices, ({ db }, { actor, query }) => loadNotices(db, actor, query.cursor)),
    route(markNoticesSeen, async (platform, { actor, body }) => {
      await markSeen(platform, actor, body.ids);
      return loadNotices(platform.db, actor);
    }),
  ],
  jobs: [expireNoticesJob],
  incidentalTables: [notices],
  watches: [{ topics: ["notices", "applications"], rows: notices.student_id }],
};
