import type { Account } from "./account";
import { useSignedIn } from "./session-provider";

export function useAccount(): Account {
  return useSignedIn().account;
}
