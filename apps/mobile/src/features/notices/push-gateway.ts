import { updateProfile } from "@overseas/domain/accounts/endpoints";
import type { PushGateway } from "@overseas/domain/contract/push-payload";
import type { Account } from "@/session/account";

/** The app's half of `PushGateway`. With no vendor, pushes come over the socket, so only to a running app. */
export function localPushGateway({ api, live }: Account): Omit<PushGateway, "send"> {
  return {
    async register(token) {
      await api.call(updateProfile, { body: { push_token: token } });
    },
    onReceive: (handler) =>
      live.onEvent((event) => {
        if (event.type === "push") handler(event.payload);
      }),
  };
}
