import type { ProofStore, RefreshProof } from "@overseas/client/token-keeper";
import type { Profile } from "@overseas/domain/accounts/profile";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { secureStore } from "../device/secure-store";

const PROFILE_PREFIX = "profile.";
const proofKey = (id: string): string => `proof.${id}`;
export const profileKey = (id: string): string => PROFILE_PREFIX + id;
export const cacheKey = (id: string): string => `cache.${id}`;

interface StoredProfile {
  profile: Profile;
  savedAt: number;
}

/** The profile is stored apart from the cache, since the app cannot open without it. */
export function rememberProfile(profile: Profile): Promise<void> {
  const stored: StoredProfile = { profile, savedAt: Date.now() };
  return AsyncStorage.setItem(profileKey(profile.id), JSON.stringify(stored));
}

/** The accounts signed in on this device, latest first. A browser may hold several. */
export async function rememberedProfiles(): Promise<Profile[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PROFILE_PREFIX));
  const values = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return values
    .flatMap((json) => (json ? [JSON.parse(json) as StoredProfile] : []))
    .sort((a, b) => b.savedAt - a.savedAt)
    .map(({ profile }) => profile);
}

export function storeProof(id: string, proof: RefreshProof): Promise<void> {
  return secureStore.write(proofKey(id), JSON.stringify(proof));
}

export function proofStoreOf(id: string): ProofStore {
  return {
    read: async () =>
      JSON.parse((await secureStore.read(proofKey(id))) ?? "null") as RefreshProof | null,
    write: (refresh_token) => storeProof(id, { refresh_token }),
  };
}

export async function forgetAccount(id: string): Promise<void> {
  await Promise.all([
    AsyncStorage.removeItem(profileKey(id)),
    AsyncStorage.removeItem(cacheKey(id)),
    secureStore.erase(proofKey(id)),
  ]);
}
