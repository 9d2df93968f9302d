import type { AccountEngine } from "@/session/account-engine";
import { ENGINES } from "./engines";

/** Resolves once all that an open account needs is in memory. A phone's bundle is whole already. */
export async function loadSignedInCode(): Promise<AccountEngine[]> {
  return ENGINES;
}
