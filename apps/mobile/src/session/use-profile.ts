import type { Profile } from "@overseas/domain/accounts/profile";
import { useSignedIn } from "./session-provider";

/** Always there, since it is stored with the sign-in, and kept current by live events. */
export function useProfile(): Profile {
  return useSignedIn().profile;
}
