import { t } from "@lingui/core/macro";

/** Greets by the first word that is more than an initial, as in "K. S. Lakshmi". */
export function greeting(fullName: string | null, now: Date): string {
  const words = fullName?.split(/\s+/) ?? [];
  const name = words.find((word) => word.length > 1 && !word.endsWith(".")) ?? fullName ?? "";
  const hour = now.getHours();
  if (hour >= 17 || hour < 4) return t`Good evening, ${name}`;
  return hour >= 12 ? t`Good afternoon, ${name}` : t`Good morning, ${name}`;
}
