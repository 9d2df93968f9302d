import { type Moment, momentAt } from "@overseas/domain/applications/moment";
import { useMemo } from "react";
import { useSettings } from "@/session/use-settings";
import { useNow } from "@/ui/use-now";

/** Now, on the consultancy's clock. The device's own stands in until the settings have loaded once. */
export function useMoment(): Moment {
  const now = useNow();
  const zone = useSettings()?.time_zone;
  return useMemo(
    () => momentAt(now, zone ?? Intl.DateTimeFormat().resolvedOptions().timeZone),
    [now, zone],
  );
}
