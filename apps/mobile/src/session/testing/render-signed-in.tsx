import type { ApiClient } from "@overseas/client/api-client";
import type { HttpRequest } from "@overseas/client/http-request";
import type { LiveConnection } from "@overseas/client/live-connection";
import { getSettings } from "@overseas/domain/accounts/endpoints";
import type { Profile } from "@overseas/domain/accounts/profile";
import type { Endpoint } from "@overseas/domain/contract/endpoint";
import type { LiveEvent } from "@overseas/domain/contract/live-event";
import type { ReactElement } from "react";
import { z } from "zod";
import { renderScreen } from "@/testing/render-screen";
import type { Account } from "../account";
import { createQueryClient } from "../create-query-client";
import { publicQueries } from "../public-queries";
import { SessionProvider } from "../session-provider";
import { useSession } from "../session-store";
import { SETTINGS, STUDENT } from "./samples";

interface Options {
  profile?: Partial<Profile>;
  /**
   * Answers each of the account's calls, in the shape that its endpoint declares. Throw an `ApiError`
   * to refuse one. Given no answer, a list is empty and anything else stays loading.
   */
  answer?: (endpoint: Endpoint, request: HttpRequest) => unknown;
}

const EMPTY_LIST = { items: [], next: null };

// A screen would only show such an answer as a failed load, which the test might not notice.
const misfits: string[] = [];
afterEach(() => expect(misfits.splice(0)).toEqual([]));

/** Draws an element for a signed-in account that has no server. `emit` plays a live event. */
export async function renderSignedIn(
  element: ReactElement,
  { profile: changes, answer = () => undefined }: Options = {},
): Promise<{ account: Account; emit: (event: LiveEvent) => void }> {
  const profile = { ...STUDENT, ...changes };
  const listeners = new Set<(event: LiveEvent) => void>();
  async function call(endpoint: Endpoint, request: HttpRequest = {}) {
    const given = await answer(endpoint, request);
    if (!endpoint.response) return given;
    const parsed = endpoint.response.safeParse(given ?? EMPTY_LIST);
    if (parsed.success) return parsed.data;
    if (given === undefined) return new Promise(() => {});
    misfits.push(`${endpoint.method} ${endpoint.path}\n${z.prettifyError(parsed.error)}`);
    throw parsed.error;
  }
  const account: Account = {
    id: profile.id,
    api: { call, download: call } as ApiClient,
    live: {
      isReady: true,
      onEvent(listener) {
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
      onCatchUp: (_listener) => () => {},
      holdStudents: (_held) => () => {},
      recheck: (_topics) => {},
    } as LiveConnection,
    queryClient: createQueryClient(),
    profile: () => profile,
  };
  publicQueries.setQueryData(["settings"], getSettings.response.parse(SETTINGS));
  useSession.setState({ status: "signed_in", account, profile }, true);
  await renderScreen(<SessionProvider>{element}</SessionProvider>);
  return { account, emit: (event) => listeners.forEach((listener) => listener(event)) };
}
