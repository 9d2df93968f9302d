import { Platform } from "react-native";
import { expo } from "../../../app.json";

const IS_IOS = Platform.OS === "ios";

/**
 * The parts of a phone that outlive the app: notifications, alarms and background tasks.
 * Each behaves as the native source of its Expo module does, on the preset's platform.
 */
export function fakeSystem() {
  const system = {
    /** "unasked", "granted" or "denied". */
    permission: "granted",
    prompts: 0,
    /** By identifier. */
    pending: new Map(),
    tray: new Map(),
    /** Every notification that has sounded, in order. */
    raised: [],
    registeredTasks: new Map(),
    install,
    runTasks,
    setAppState,
    tap,
    restart() {
      // Android drops its alarms, and the module restores them only if it hears of the boot.
      const isDeaf = expo.android.blockedPermissions.some((name) =>
        name.endsWith("BOOT_COMPLETED"),
      );
      if (!IS_IOS && isDeaf) system.pending.clear();
    },
  };
  let app;
  let lastResponse = null;

  function permissions() {
    const granted = system.permission === "granted";
    // Android 13 and later say "denied" before anyone has been asked.
    const isUndetermined = IS_IOS && system.permission === "unasked";
    const status = granted ? "granted" : isUndetermined ? "undetermined" : "denied";
    return { granted, status, canAskAgain: system.permission !== "denied" };
  }

  async function scheduleNotificationAsync(request) {
    const { identifier, trigger } = request;
    if (trigger === null) {
      if (system.permission !== "granted") return;
      system.tray.set(identifier, request);
      system.raised.push(request.content);
    } else if (trigger.date <= Date.now()) {
      if (IS_IOS) throw new Error("time interval must be greater than 0");
    } else if (system.pending.size < (IS_IOS ? 64 : 500)) {
      system.pending.set(identifier, request);
    } else if (!IS_IOS) throw new Error("Maximum limit of concurrent alarms 500 reached");
  }

  function listen(listeners, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  /** Gives a newly started app its native modules. */
  function install(appState) {
    app = { tasks: new Map(), onResponse: new Set(), onState: new Set() };
    const { AppState, Linking } = require("react-native");
    AppState.currentState = appState;
    AppState.addEventListener = (_event, listener) => listen(app.onState, listener);
    // Android answers only once there is an activity.
    Linking.getInitialURL = () =>
      new Promise((resolve) =>
        IS_IOS || appState === "active" ? resolve(null) : listen(app.onState, () => resolve(null)),
      );

    jest.doMock("expo-notifications", () => ({
      PermissionStatus: { GRANTED: "granted" },
      SchedulableTriggerInputTypes: { DATE: "date" },
      getPermissionsAsync: async () => permissions(),
      async requestPermissionsAsync() {
        system.prompts += 1;
        if (system.permission === "unasked") system.permission = "granted";
        return permissions();
      },
      setNotificationHandler() {},
      scheduleNotificationAsync,
      getAllScheduledNotificationsAsync: async () =>
        [...system.pending.values()].map(({ trigger, ...request }) => ({
          ...request,
          trigger: IS_IOS ? { type: "timeInterval" } : { type: "date", value: trigger.date },
        })),
      cancelScheduledNotificationAsync: async (id) => void system.pending.delete(id),
      dismissNotificationAsync: async (id) => void system.tray.delete(id),
      dismissAllNotificationsAsync: async () => system.tray.clear(),
      getLastNotificationResponse: () => lastResponse,
      clearLastNotificationResponse: () => void (lastResponse = null),
      addNotificationResponseReceivedListener: (listener) => listen(app.onResponse, listener),
    }));
    jest.doMock("expo-task-manager", () => ({
      defineTask: (name, task) => app.tasks.set(name, task),
    }));
    jest.doMock("expo-background-task", () => ({
      BackgroundTaskResult: { Success: "success", Failed: "failed" },
      BackgroundTaskStatus: { Available: 2 },
      getStatusAsync: async () => 2,
      registerTaskAsync: async (name, options) => void system.registeredTasks.set(name, options),
      unregisterTaskAsync: async (name) => void system.registeredTasks.delete(name),
    }));
  }

  /** A task that the app has not defined by now is unregistered. */
  function runTasks() {
    for (const name of system.registeredTasks.keys()) {
      if (!app.tasks.has(name)) system.registeredTasks.delete(name);
    }
    return Promise.all([...system.registeredTasks.keys()].map((name) => app.tasks.get(name)()));
  }

  function setAppState(state) {
    require("react-native").AppState.currentState = state;
    for (const listener of app.onState) listener(state);
  }

  function tap(content) {
    lastResponse = { notification: { request: { content } } };
    for (const listener of app.onResponse) listener(lastResponse);
  }

  return system;
}
