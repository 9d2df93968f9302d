import { getProfile } from "@overseas/domain/accounts/endpoints";
import type { Endpoint, ResponseOf } from "@overseas/domain/contract/endpoint";
import { hasStatus, localFailure } from "./api-error.ts";
import type { CallArguments, HttpRequest } from "./http-request.ts";
import type { TokenKeeper } from "./token-keeper.ts";
import type { DownloadedFile, Transport } from "./transport.ts";

/** Calls routes by their declarations. Every failure is an `ApiError`. */
export interface ApiClient {
  call: <E extends Endpoint>(endpoint: E, ...request: CallArguments<E>) => Promise<ResponseOf<E>>;
  /** Reads a route that answers with a file into memory. */
  download: <E extends Endpoint>(
    endpoint: E,
    ...request: CallArguments<E>
  ) => Promise<DownloadedFile>;
}

/** Without `tokens` the client can call public routes only. */
export function createApiClient(transport: Transport, tokens?: TokenKeeper): ApiClient {
  async function send(endpoint: Endpoint, request: HttpRequest, asFile = false): Promise<unknown> {
    const options = { asFile, lifetime: tokens?.lifetime };
    if (endpoint.access === "public") return transport.send(endpoint, request, options);

    if (!tokens) throw localFailure("signed_out");
    const accessToken = await tokens.current();
    try {
      return await transport.send(endpoint, request, { ...options, accessToken });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      tokens.discard(accessToken);
      return transport.send(endpoint, request, { ...options, accessToken: await tokens.current() });
    }
  }

  return {
    async call<E extends Endpoint>(endpoint: E, ...[checked]: CallArguments<E>) {
      const request = (checked ?? {}) as HttpRequest;
      // A 401 that comes in mid-upload reaches a phone as a broken connection, so a
      // small call finds out first whether the token needs renewing.
      if (request.file) await send(getProfile, { signal: request.signal });
      return (await send(endpoint, request)) as ResponseOf<E>;
    },
    async download(endpoint, ...[checked]) {
      return (await send(endpoint, (checked ?? {}) as HttpRequest, true)) as DownloadedFile;
    },
  };
}
