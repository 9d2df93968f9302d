import type { changeEmail, updateProfile, verifyPhone } from "@overseas/domain/accounts/endpoints";
import { PROFILE_KEY } from "@/session/account";
import { useAccount } from "@/session/use-account";
import { useEndpointMutation } from "@/session/use-endpoint-mutation";

/** A write that answers with the new profile, which every screen then shows. */
export function useProfileMutation<
  Route extends typeof updateProfile | typeof verifyPhone | typeof changeEmail,
>(route: Route): ReturnType<typeof useEndpointMutation<Route>> {
  const { queryClient } = useAccount();
  return useEndpointMutation(route, {
    // Two quick changes reach the server in the order that they were made.
    scope: { id: "profile" },
    async onSuccess(profile) {
      // An older read that is still under way would put the old profile back.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
    },
  });
}
