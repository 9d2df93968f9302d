import { momentAt } from "@overseas/domain/applications/moment";
import type { Moment } from "@overseas/domain/applications/moment";
import type { Platform } from "./platform.ts";

/** Now, with today's date in the consultancy's time zone. */
export function currentMoment({ now, config }: Pick<Platform, "now" | "config">): Moment {
  return momentAt(now(), config.TIME_ZONE);
}
