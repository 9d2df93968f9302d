import { readdirSync } from "node:fs";
import { join } from "node:path";
import { logIn } from "@overseas/domain/accounts/endpoints";
import { listApplications } from "@overseas/domain/applications/endpoints";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { publicApi } from "./session/server";
import { currentAccount } from "./session/session-store";
import { fakeSystem } from "./session/testing/fake-system";
import { startDemoServer } from "./testing/demo-server";

let mockServer;
const mockMisfits = [];

jest.mock("@overseas/client/transport", () => {
  const real = jest.requireActual("@overseas/client/transport");
  class Transport extends real.Transport {
    constructor(options) {
      super({ ...options, adapter: (request) => mockServer.adapter(request) });
    }
    async send(endpoint, ...rest) {
      const answer = await super.send(endpoint, ...rest);
      const issues = endpoint.response?.safeParse(answer).error?.issues;
      if (issues) mockMisfits.push([endpoint.path, issues[0]]);
      return answer;
    }
  }
  return { ...real, Transport };
});
jest.mock("expo-router/entry", () => ({}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const APP = join(__dirname, "app");
const PATIENT = { timeout: 30_000 };

/** The address of every screen in a role's folder of routes. */
function screensOf(folder) {
  const paths = readdirSync(join(APP, folder), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file}`.replaceAll(/\/\(.*?\)|(\/index)?\.tsx$/g, ""));
  return [...new Set(paths)];
}

const logInAs = (name) =>
  publicApi.call(logIn, { body: { email: `${name}@example.com`, password: "demo-password" } });

beforeAll(async () => {
  mockServer = await startDemoServer();
  // The app works where sockets are blocked.
  globalThis.WebSocket = class {
    close() {}
  };
  // The app's modules are loaded only once the system that they call is there.
  fakeSystem().install();
  require("./launch");
}, 120_000);
afterAll(() => mockServer.stop());

test.each([
  ["student", "(student)", "/home"],
  ["counsellor", "(staff)", "/staff/students"],
])(
  "a %s lands, and opens every screen on the demo's real answers",
  async (role, folder, landing) => {
    const { signIn, signOut } = require("./session/session");
    const app = await renderRouter(APP);
    // Real answers arrive in their own time.
    jest.useRealTimers();
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    await act(() => signIn(() => logInAs(role)));
    await waitFor(() => expect(app.getPathname()).toBe(landing), PATIENT);

    const { api, queryClient } = currentAccount();
    const student_id = (await logInAs("student")).profile.id;
    const [application] = (await api.call(listApplications, { query: { student_id } })).items;
    const ids = { applications: application.id, destinations: "uk" };

    for (const pattern of screensOf(folder)) {
      const path = pattern.replace(
        /(\w+)\/\[id\]/,
        (_, kind) => `${kind}/${ids[kind] ?? student_id}`,
      );
      await act(() => router.navigate(path));
      await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENT);
      expect(app.getPathname()).toBe(path);
      expect(screen.getAllByRole("heading")).not.toEqual([]);
      expect({ path, alerts: screen.queryAllByRole("alert").length }).toEqual({ path, alerts: 0 });
    }
    await act(signOut);
    expect(mockMisfits).toEqual([]);
  },
  300_000,
);
