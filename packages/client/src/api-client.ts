import { getProfile } from "@overseas/domain/accounts/endpoints";
import type { Endpoint, ResponseOf } from "@overseas/domain/contract/endpoint";
import { hasStatus, localFailure } from "./api-error.ts";
import { type CallArguments, type HttpRequest, pathOf } from "./http-request.ts";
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
  /** An address and headers, just proven good, for native code that does its own fetching. */
  locate: <E extends Endpoint>(
    endpoint: E,
    ...request: CallArguments<E>
  ) => Promise<{ uri: string; headers: Record<string, string> }>;
}

/** Without `tokens` the client can call public routes only. */
export function createApiClient(transport: Transport, tokens?: TokenKeeper): ApiClient {
  function requireTokens(): TokenKeeper {
    if (!tokens) throw localFailure("signed_out");
    return tokens;
  }

  async function send(endpoint: Endpoint, request: HttpRequest, asFile = false): Promise<unknown> {
    const options = { asFile, lifetime: tokens?.lifetime };
    if (endpoint.access === "public") return transport.send(endpoint, request, options);

    const keeper = requireTokens();
    const accessToken = await keeper.current();
    try {
      return await transport.send(endpoint, request, { ...options, accessToken });
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      keeper.discard(accessToken);
      return transport.send(endpoint, request, { ...options, accessToken: await keeper.current() });
    }
  }

  /**
   * A 401 that comes in mid-upload reaches a phone as a broken connection, so a
   * small call finds out first whether the token needs renewing.
   */
  async function proveToken({ signal }: HttpRequest): Promise<void> {
    await send(getProfile, { signal });
  }

  return {
    async call<E extends Endpoint>(endpoint: E, ...[checked]: CallArguments<E>) {
      const request = (checked ?? {}) as HttpRequest;
      if (request.file) await proveToken(request);
      return (await send(endpoint, request)) as ResponseOf<E>;
    },
    async download(endpoint, ...[checked]) {
      return (await send(endpoint, (checked ?? {}) as HttpRequest, true)) as DownloadedFile;
    },
    async locate(endpoint, ...[checked]) {
      const request = (checked ?? {}) as HttpRequest;
      await proveToken(request);
      return {
        uri: transport.apiUrl + pathOf(endpoint, request),
        headers: { Authorization: `Bearer ${await requireTokens().current()}` },
      };
    },
  };
}
