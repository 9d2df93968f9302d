import { t } from "@lingui/core/macro";
import type { Batch, BatchMode } from "@overseas/domain/batches/batch";
import { daysFromToday, formatWeekday } from "@/ui/format-date";

export function modeName(mode: BatchMode): string {
  return mode === "online" ? t`Online` : t`In person`;
}

/** "Starts Tue 12 Jan" */
export function batchStart({ start_date }: Batch, now: Date): string {
  const day = formatWeekday(start_date, now);
  return daysFromToday(start_date, now) < 0 ? t`Started ${day}` : t`Starts ${day}`;
}
