import { t } from "@lingui/core/macro";
import { firstName } from "@/ui/first-name";

export function greeting(fullName: string | null, now: Date): string {
  const name = firstName(fullName ?? "");
  const hour = now.getHours();
  if (hour >= 17 || hour < 4) return t`Good evening, ${name}`;
  return hour >= 12 ? t`Good afternoon, ${name}` : t`Good morning, ${name}`;
}
