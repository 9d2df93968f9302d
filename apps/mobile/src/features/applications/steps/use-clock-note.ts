import { t } from "@lingui/core/macro";
import { addMinutes } from "date-fns/addMinutes";
import { useSettings } from "@/session/use-settings";
import { formatWeekday } from "@/ui/format-date";
import { useMoment } from "../use-moment";

/** Says whose clock due dates go by. Undefined on a device that keeps the same time. */
export function useClockNote(): string | undefined {
  const { at, today, offsetMinutes } = useMoment();
  const zone = useSettings()?.time_zone;
  if (!zone || offsetMinutes === -new Date(at).getTimezoneOffset()) return undefined;
  const place = zone.replace(/^.*\//, "").replaceAll("_", " ");
  const day = formatWeekday(today);
  const time = addMinutes(at, offsetMinutes).toISOString().slice(11, 16);
  return t`Due dates go by the consultancy's clock (${place}), where it is now ${day}, ${time}.`;
}
