import { t } from "@lingui/core/macro";
import { useProfile } from "@/session/use-profile";
import { firstName } from "@/ui/first-name";

/** What the student calls their counsellor, fit to begin a sentence. */
export function useCounsellorName(): string {
  const name = useProfile().counsellor?.full_name;
  return name ? firstName(name) : t`Your counsellor`;
}
