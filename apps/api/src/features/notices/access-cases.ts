import { listNotices, markNoticesSeen } from "@overseas/domain/notices/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  { endpoint: listNotices, guards: "nothing" },
  // Someone else's id is passed over like a settled one, which notices.test.ts shows.
  { endpoint: markNoticesSeen, guards: "nothing" },
];
