import { tz } from "@date-fns/tz";
import type { Moment } from "@overseas/domain/applications/next-step";
import { formatISO } from "date-fns/formatISO";
import type { Platform } from "./platform.ts";

/** Now, with today's date in the consultancy's time zone. */
export function currentMoment({ now, config }: Pick<Platform, "now" | "config">): Moment {
  const at = now();
  return {
    at: at.toISOString(),
    today: formatISO(at, { representation: "date", in: tz(config.TIME_ZONE) }),
  };
}
