import { ACCOUNT_DELETED } from "@overseas/domain/accounts/credentials";
import { refreshSignIn, type SignIn } from "@overseas/domain/accounts/endpoints";
import type { RequestOf } from "@overseas/domain/contract/endpoint";
import { hasStatus, localFailure } from "./api-error.ts";
import { reportFailure } from "./report-failure.ts";
import type { Transport } from "./transport.ts";

/** The refresh token, or in a browser the account whose cookie holds it. */
export type RefreshProof = RequestOf<typeof refreshSignIn>["body"];

export interface ProofStore {
  /** Null when there is none. Throws while the store is locked. */
  read: () => Promise<RefreshProof | null>;
  write: (refreshToken: string) => Promise<void>;
}

/** Only the server's own word counts as `deleted`, since it costs the device its outbox. */
export type SignInRefusal = "expired" | "deleted";

export interface TokenKeeperOptions {
  transport: Transport;
  store: ProofStore;
  /** From a sign-in just made. Without one, the first call refreshes. */
  accessToken?: string;
  /** The server has ended this sign-in. Nothing else counts: no outage signs anyone out. */
  onRefused?: (refusal: SignInRefusal) => void;
}

/** Holds one sign-in's access token, in memory only, and renews it once however many ask. */
export class TokenKeeper {
  private readonly options: TokenKeeperOptions;
  private readonly closer = new AbortController();
  private accessToken: string | undefined;
  private renewal: Promise<string> | undefined;
  private isRefused = false;

  constructor(options: TokenKeeperOptions) {
    this.options = options;
    this.accessToken = options.accessToken;
  }

  /** Aborted by `close`. */
  get lifetime(): AbortSignal {
    return this.closer.signal;
  }

  async current(): Promise<string> {
    if (this.isRefused) throw localFailure("signed_out");
    if (this.accessToken) return this.accessToken;
    this.renewal ??= this.renew().finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  /** The server refused `token`. Has no effect if it was replaced in the meantime. */
  discard(token: string): void {
    if (this.accessToken === token) this.accessToken = undefined;
  }

  /** Cancels every call in flight and every later one, so that no reply outlives its account. */
  close(): void {
    this.closer.abort();
  }

  private async renew(): Promise<string> {
    const { transport, store } = this.options;
    const body = await store.read().catch(() => {
      throw localFailure("storage_locked");
    });
    if (!body) return this.refuse("expired");

    const pair = (await transport
      .send(refreshSignIn, { body }, { lifetime: this.lifetime })
      .catch((error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
        this.refuse(error.code === ACCOUNT_DELETED ? "deleted" : "expired");
      })) as SignIn;
    // A failed write loses nothing: the stored token works until its successor is used.
    if (pair.refresh_token) await store.write(pair.refresh_token).catch(reportFailure);
    this.accessToken = pair.access_token;
    return pair.access_token;
  }

  private refuse(refusal: SignInRefusal): never {
    this.isRefused = true;
    if (!this.lifetime.aborted) this.options.onRefused?.(refusal);
    throw localFailure("signed_out");
  }
}
