import { reportFailure } from "@overseas/client/report-failure";
import type { SignInRefusal } from "@overseas/client/token-keeper";
import type { SignIn } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { appWindow } from "../device/app-window";
import { backgroundChecks } from "../device/background-checks";
import { usesRefreshCookie } from "../device/secure-store";
import type { AccountEngine } from "./account-engine";
import {
  forgetAccount,
  proofStoreOf,
  rememberedProfiles,
  rememberProfile,
  storeProof,
} from "./account-storage";
import { type OpenAccount, openAccount } from "./open-account";
import { cancelSignOut, finishSignOuts, queueSignOut } from "./pending-sign-outs";
import { publicQueries } from "./public-queries";
import { useSession } from "./session-store";
import { keepCacheStored } from "./stored-cache";
import { watchLinks } from "./wanted-link";
import { watchDevice } from "./watch-device";

type Ending = SignInRefusal | "signed_out";

let loadEngines: () => Promise<AccountEngine[]>;
let engines: AccountEngine[] = [];
let open: OpenAccount | undefined;
/** The last account's erasure, which the next sign-in must not overtake. */
let erasing: Promise<unknown> = Promise.resolve();
let pendingDeletion: Promise<unknown> = Promise.resolve();
let leaving: Promise<void> = Promise.resolve();

/** Runs once, at launch, and opens the remembered account if there is one. */
export async function startSession(load: typeof loadEngines): Promise<void> {
  loadEngines = load;
  if (backgroundChecks.isHeadless()) focusManager.setFocused(false);
  watchDevice();
  onlineManager.subscribe((isOnline) => isOnline && void finishSignOuts());
  void finishSignOuts();

  const links = watchLinks().catch(reportFailure);
  const [profiles] = await Promise.all([
    rememberedProfiles().catch(() => []),
    keepCacheStored(publicQueries, "public-cache"),
    // Android does not say which link opened the app until it has a screen.
    backgroundChecks.isHeadless() || links,
  ]);
  const id = await appWindow.chooseAccount(profiles.map((profile) => profile.id));
  const profile = profiles.find((remembered) => remembered.id === id);
  if (profile) await enter(profile);
  else useSession.setState({ status: "signed_out", hasExpired: false }, true);
}

/**
 * Brings the open account up to date, once and with no socket. It goes through the account's own
 * client, so there is never a second keeper to race the first for the refresh token.
 */
export async function syncAccount(): Promise<void> {
  const account = open?.account;
  if (!account) return;
  try {
    // No network, a locked secure store or an ended sign-in shows here, and ends the run.
    await account.live.catchUpOnce();
    await Promise.all(engines.map(async (engine) => engine.sync?.(account).catch(reportFailure)));
  } finally {
    // The system may end the app as soon as this returns.
    await leaving;
  }
}

/** The accounts that this browser's other tabs are signed in to. */
export async function otherAccounts(): Promise<Profile[]> {
  await erasing;
  return rememberedProfiles();
}

/** Opens an account whose sign-in is already stored on this device. */
export async function enter(profile: Profile, accessToken?: string): Promise<void> {
  engines = await loadEngines();
  const opened = await openAccount({
    profile,
    accessToken,
    engines,
    onProfile: (latest) => useSession.setState({ profile: latest }),
    onEnded(refusal) {
      leaving = leaveRefused(refusal);
    },
  });
  open?.close();
  open = opened;
  appWindow.setAccount(profile.id);
  useSession.setState({ status: "signed_in", account: opened.account, profile }, true);
}

/** Signs in by any route that answers as login does. `request` adds the given fields to its body. */
export async function signIn(
  request: (fields: { refresh_cookie: boolean }) => Promise<SignIn>,
): Promise<void> {
  // In a browser, a late sign-out would end the new sign-in, since both go by one cookie.
  await erasing;
  if (usesRefreshCookie) await finishSignOuts();
  const { access_token, refresh_token, profile } = await request({
    refresh_cookie: usesRefreshCookie,
  });
  const proof = refresh_token ? { refresh_token } : { account_id: profile.id };
  await cancelSignOut(proof);
  await storeProof(profile.id, proof);
  await rememberProfile(profile);
  await enter(profile, access_token);
}

/** Empties the cache of all that no screen shows, unless it could not be loaded again. */
export function dropCachedData(): void {
  if (onlineManager.isOnline()) open?.account.queryClient.removeQueries({ type: "inactive" });
}

/** How many queued items signing out would discard. */
export function countUnsent(): number {
  const account = open?.account;
  return account
    ? engines.reduce((sum, engine) => sum + (engine.countUnsent?.(account) ?? 0), 0)
    : 0;
}

/** Takes effect on the device at once, and on the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
  await leave("signed_out");
  void finishSignOuts();
}

/** For deleting the account: the server may close the socket before it answers, which is no expiry. */
export async function signOutAfter(deletion: Promise<unknown>): Promise<void> {
  pendingDeletion = deletion.then(signOut);
  await pendingDeletion;
}

async function leaveRefused(refusal: SignInRefusal): Promise<void> {
  await Promise.allSettled([pendingDeletion]);
  await leave(refusal);
}

async function leave(ending: Ending): Promise<void> {
  if (!open) return;
  const { account, close } = open;
  open = undefined;
  close();
  appWindow.setAccount(null);
  erasing = erase(account.id, ending).catch(reportFailure);
  useSession.setState({ status: "signed_out", hasExpired: ending !== "signed_out" }, true);
  await erasing;
}

async function erase(id: string, ending: Ending): Promise<void> {
  try {
    const proof = ending === "signed_out" && (await proofStoreOf(id).read());
    if (proof) await queueSignOut(proof);
  } finally {
    // An expired sign-in keeps its queue, which is sent when the same person returns.
    const erased = ending === "expired" ? [] : engines;
    await Promise.all([forgetAccount(id), ...erased.map(async (engine) => engine.erase?.(id))]);
  }
}
