import { CanceledError } from "axios";
import { createApiClient } from "../api-client.ts";
import { TokenKeeper } from "../token-keeper.ts";
import { Transport } from "../transport.ts";

export const json = (status, body, headers = {}) => ({
  status,
  data: JSON.stringify(body),
  headers: { "content-type": "application/json", ...headers },
});
export const refusal = (status, code = "refused", headers = {}) =>
  json(status, { error: { code, message: `Refused: ${code}` } }, headers);
export const page = (status) => ({
  status,
  data: "<html>Log in to the campus Wi-Fi</html>",
  headers: { "content-type": "text/html" },
});
export const never = () => new Promise(() => {});

/** A signed-in client whose every request is answered by `answer`, or broken if that throws. */
export function fakeNetwork(answer, { accessToken = "access-0", store = {} } = {}) {
  const seen = { requests: [], contacts: [], refusals: 0, storedToken: "refresh-0" };
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      const request = { ...config, token: config.headers.get("Authorization")?.slice(7) };
      seen.requests.push(request);
      config.signal.addEventListener("abort", () => reject(new CanceledError()));
      Promise.resolve(request).then(answer).then(resolve, reject);
    });
  const transport = new Transport({
    serverUrl: "http://127.0.0.1:1/",
    adapter,
    onContact: (contact) => seen.contacts.push(contact),
  });
  const tokens = new TokenKeeper({
    transport,
    accessToken,
    store: {
      read: async () => ({ refresh_token: seen.storedToken }),
      write: async (token) => void (seen.storedToken = token),
      ...store,
    },
    onRefused: () => (seen.refusals += 1),
  });
  return { api: createApiClient(transport, tokens), transport, tokens, seen };
}
