import { fakeSystem } from "./fake-system";
import { SETTINGS } from "./samples";

const MB = 1024 * 1024;

/** AsyncStorage with Android's limits: no read above 2 MB, and 6 MB in all. */
function androidStorage(values) {
  const size = (text = "") => Buffer.byteLength(text);
  return {
    getAllKeys: async () => [...values.keys()],
    async getItem(key) {
      if (size(values.get(key)) > 2 * MB) throw new Error("Row too big to fit into CursorWindow");
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      const others = [...values].reduce(
        (sum, [name, text]) => sum + (name === key ? 0 : size(text)),
        0,
      );
      if (others + size(value) > 6 * MB) throw new Error("database or disk is full");
      values.set(key, value);
    },
    removeItem: async (key) => void values.delete(key),
  };
}

export const reply = (status, body) => ({ status, data: JSON.stringify(body), headers: {} });
export const refusal = (status, code = "refused") =>
  reply(status, { error: { code, message: "Refused" } });

/**
 * A phone whose storage outlives `launch`, with a server that knows the sign-in routes.
 * Other routes are answered from `routes`, by path. Use it with fake timers.
 */
export function fakePhone() {
  const phone = {
    storage: new Map(),
    keychain: new Map(),
    isKeychainLocked: false,
    system: fakeSystem(),
    network: "up",
    routes: {},
    changes: { editions: { profile: "first" } },
    requests: [],
    sockets: [],
    launch,
    launchApp,
    wake,
  };
  const profiles = new Map();
  let isSuspended = false;
  const pairOf = (id) => ({
    access_token: id,
    refresh_token: `refresh ${id}`,
    profile: profiles.get(id),
  });

  async function adapter({ url, data, headers }) {
    if (isSuspended) await new Promise(() => {});
    if (phone.network === "down") throw new Error("Network Error");
    if (phone.network === "portal") return { status: 200, data: "<html>", headers: {} };
    const request = {
      url,
      body: JSON.parse(data ?? "{}"),
      token: headers.get("Authorization")?.slice(7),
    };
    phone.requests.push(request);
    const routes = {
      "/health": () => reply(200, {}),
      "/changes": () => reply(200, { student_ids: [request.token], ...phone.changes }),
      "/settings": () => reply(200, SETTINGS),
      "/profile": () => reply(200, profiles.get(request.token)),
      "/auth/refresh": () => reply(200, pairOf(request.body.refresh_token.slice(8))),
      "/auth/logout": () => reply(204),
      ...phone.routes,
    };
    return routes[url.split("?")[0]]?.(request) ?? refusal(503);
  }

  class FakeSocket {
    constructor() {
      phone.sockets.push(this);
    }
    send() {}
    close() {}
    say(event) {
      this.onmessage?.({ data: JSON.stringify(event) });
    }
  }

  /** Kills the app, if it is running, and gives the next one fresh modules. */
  function reset(appState) {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    isSuspended = false;
    jest.resetModules();
    globalThis.WebSocket = FakeSocket;
    phone.system.install(appState);
    jest.doMock("expo-router/entry", () => ({}));
    jest.doMock("expo-router", () => ({ router: { navigate: jest.fn() } }));
    jest.doMock("sonner-native", () => ({
      toast: Object.assign(jest.fn(), { dismiss: jest.fn() }),
    }));
    jest.doMock("@react-native-async-storage/async-storage", () => androidStorage(phone.storage));
    jest.doMock("expo-secure-store", () => ({
      async getItemAsync(key) {
        if (phone.isKeychainLocked) throw new Error("User interaction is not allowed.");
        return phone.keychain.get(key) ?? null;
      },
      setItemAsync: async (key, value) => void phone.keychain.set(key, value),
      deleteItemAsync: async (key) => void phone.keychain.delete(key),
    }));
    jest.doMock("@overseas/client/transport", () => {
      const real = jest.requireActual("@overseas/client/transport");
      class Transport extends real.Transport {
        constructor(options) {
          super({ ...options, adapter });
        }
      }
      return { ...real, Transport };
    });
  }

  /** Starts a session with these engines alone. */
  async function launch(engines = []) {
    reset("active");
    await require("../session").startSession(async () => engines);
    return controls();
  }

  /** Loads the bundle's real entry, and draws nothing. */
  async function launchApp(appState = "active") {
    reset(appState);
    require("../../launch");
    await jest.advanceTimersByTimeAsync(0);
    return controls();
  }

  /** The system starts the closed app for its background task. Resolves to the task's results. */
  async function wake() {
    reset("background");
    require("../../launch");
    const results = phone.system.runTasks().finally(() => {
      // Unless someone has opened it, the app is suspended, and work not awaited goes no further.
      isSuspended = require("react-native").AppState.currentState === "background";
    });
    await jest.advanceTimersByTimeAsync(2000);
    return Promise.race([results, Promise.resolve("unfinished")]);
  }

  function controls() {
    const session = require("../session");
    const { currentAccount, useSession } = require("../session-store");
    const { onlineManager, QueryObserver } = require("@tanstack/react-query");
    return {
      ...session,
      currentAccount,
      state: useSession.getState,
      isOnline: () => onlineManager.isOnline(),
      netInfo: require("@react-native-community/netinfo"),
      signInAs(profile) {
        profiles.set(profile.id, profile);
        return session.signIn(async () => pairOf(profile.id));
      },
      /** Puts a query on screen. */
      show(queryKey, path) {
        const { api, queryClient } = currentAccount();
        const queryFn = () => api.call({ method: "get", path, access: "signed_in" });
        const observer = new QueryObserver(queryClient, { queryKey, queryFn });
        return {
          leave: observer.subscribe(() => {}),
          result: () => observer.getCurrentResult(),
          refetch: observer.refetch,
        };
      },
    };
  }
  return phone;
}
