import type { ApiClient } from "@overseas/client/api-client";
import { useAccount } from "./use-account";

export function useApi(): ApiClient {
  return useAccount().api;
}
