import { pino } from "pino";
import type { Logger } from "pino";

export function openLog(level: string): Logger {
  return pino({ level });
}
