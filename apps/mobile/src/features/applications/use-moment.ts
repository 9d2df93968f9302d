import { type Moment, momentAt } from "@overseas/domain/applications/moment";
import { useMemo } from "react";
import { useServerNow } from "@/session/server-clock";
import { useSettings } from "@/session/use-settings";

/** Now, on the consultancy's clock. The device's zone stands in until the settings have loaded once. */
export function useMoment(): Moment {
  const now = useServerNow().getTime();
  const zone = useSettings()?.time_zone;
  return useMemo(
    () => momentAt(new Date(now), zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone),
    [now, zone],
  );
}
