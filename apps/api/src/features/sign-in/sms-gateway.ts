import type { Config } from "../../platform/config.ts";

/** The seam where texts leave. `send` rejects unless the text was accepted. */
export interface SmsGateway {
  send: (to: string, text: string) => Promise<void>;
}

/** Inside the app's own 15 s, so that the person hears why no text came. */
const TIMEOUT_MS = 10_000;

function postingGateway(url: string, token: string | undefined): SmsGateway {
  return {
    async send(to, text) {
      const response = await fetch(url, {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, text }),
        redirect: "error",
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}

/** Null when the operator has set none. The demo's code is fixed, so it texts nobody. */
export function smsGatewayOf(config: Config): SmsGateway | null {
  if (config.demo) return { send: async () => {} };
  return config.SMS_GATEWAY_URL
    ? postingGateway(config.SMS_GATEWAY_URL, config.SMS_GATEWAY_TOKEN)
    : null;
}
