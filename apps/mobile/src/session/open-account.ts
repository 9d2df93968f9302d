import { createApiClient } from "@overseas/client/api-client";
import { LiveConnection } from "@overseas/client/live-connection";
import { reportFailure } from "@overseas/client/report-failure";
import { type SignInRefusal, TokenKeeper } from "@overseas/client/token-keeper";
import { getProfile } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import { focusManager, onlineManager, QueryObserver } from "@tanstack/react-query";
import { appWindow } from "../device/app-window";
import { backgroundChecks } from "../device/background-checks";
import { type Account, PROFILE_KEY } from "./account";
import type { AccountEngine } from "./account-engine";
import { cacheKey, profileKey, proofStoreOf, rememberProfile } from "./account-storage";
import { createQueryClient } from "./create-query-client";
import { keepCacheLive } from "./keep-cache-live";
import { transport } from "./server";
import { keepCacheStored } from "./stored-cache";

interface OpenAccountOptions {
  profile: Profile;
  accessToken?: string;
  engines: AccountEngine[];
  onProfile: (profile: Profile) => void;
  /** The server refused the sign-in, or another window signed it out. */
  onEnded: (refusal: SignInRefusal) => void;
}

export interface OpenAccount {
  account: Account;
  /** Stops everything at once. Replies still on their way reach nothing. */
  close: () => void;
}

/** An app that the system woke for a few seconds needs no socket until someone opens it. */
function keepConnected(live: LiveConnection): () => void {
  let hasStarted = !backgroundChecks.isHeadless();
  if (hasStarted) live.start();
  return focusManager.subscribe((isFocused) => {
    if (hasStarted) live.setForeground(isFocused);
    else if (isFocused) live.start();
    hasStarted ||= isFocused;
  });
}

/** Opens from what the device has stored, and waits for no request. */
export async function openAccount(options: OpenAccountOptions): Promise<OpenAccount> {
  const { accessToken, engines, onProfile, onEnded } = options;
  let { profile } = options;
  const { id } = profile;

  const tokens = new TokenKeeper({
    transport,
    store: proofStoreOf(id),
    accessToken,
    onRefused: onEnded,
  });
  const api = createApiClient(transport, tokens);
  const live = new LiveConnection({ transport, tokens });
  const queryClient = createQueryClient();
  const account: Account = { id, api, live, queryClient, profile: () => profile };
  const stopStoring = await keepCacheStored(queryClient, cacheKey(id));

  const profileQuery = new QueryObserver(queryClient, {
    queryKey: PROFILE_KEY,
    queryFn: ({ signal }) => api.call(getProfile, { signal }),
    initialData: profile,
  });

  const stops = [
    stopStoring,
    keepCacheLive(account),
    profileQuery.subscribe(({ data }) => {
      if (!data || data === profile) return;
      profile = data;
      onProfile(data);
      rememberProfile(data).catch(reportFailure);
    }),
    onlineManager.subscribe((isOnline) => isOnline && live.reconnect()),
    appWindow.onKeyRemoved(profileKey(id), () => onEnded("expired")),
    ...engines.map((engine) => engine.start(account)),
    keepConnected(live),
  ];

  return {
    account,
    close() {
      for (const stop of stops) stop();
      live.stop();
      tokens.close();
      queryClient.clear();
    },
  };
}
