import type { ApiClient } from "@overseas/client/api-client";
import type { LiveConnection } from "@overseas/client/live-connection";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { QueryClient } from "@tanstack/react-query";

export const PROFILE_KEY = ["profile"] as const;

/** Everything that belongs to one sign-in. Nothing in it is shared with the next. */
export interface Account {
  id: string;
  api: ApiClient;
  live: LiveConnection;
  queryClient: QueryClient;
  /** The latest known profile. */
  profile: () => Profile;
}
