import { renderHook } from "@testing-library/react-native";
import { router } from "expo-router";
import { toast } from "sonner-native";
import { useOpenThread } from "@/session/open-subject";
import { useSession } from "@/session/session-store";
import { STUDENT } from "@/session/testing/samples";
import { pushEngine } from "./push-engine";

let mockNotifications;
// Each use goes to the test's own module, and throws as Expo Go's import does if it has none.
jest.mock(
  "expo-notifications",
  () => new Proxy({}, { get: (_target, name) => mockNotifications[name] }),
);
jest.mock("sonner-native", () => ({ toast: Object.assign(jest.fn(), { dismiss: jest.fn() }) }));
jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));

function systemNotifications(granted) {
  return {
    getPermissionsAsync: async () => ({ granted, status: granted ? "granted" : "denied" }),
    setNotificationHandler: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    dismissAllNotificationsAsync: jest.fn(),
    getExpoPushTokenAsync: jest.fn(),
  };
}

function start(changes = {}) {
  const profile = { ...STUDENT, ...changes };
  const listeners = new Set();
  const live = {
    onEvent: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
  };
  const account = {
    id: profile.id,
    profile: () => profile,
    live,
    api: { call: jest.fn(async () => {}) },
  };
  useSession.setState({ status: "signed_in", account, profile });
  const stop = pushEngine.start(account);
  async function emit(event) {
    for (const listener of listeners) listener(event);
    await new Promise(setImmediate);
  }
  return {
    account,
    stop,
    emit,
    push: (kind) => emit({ type: "push", payload: { kind, id: "7", student_id: "asha" } }),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNotifications = systemNotifications(true);
});

test.each([
  ["student", "application", "/applications/7"],
  ["student", "message", "/messages"],
  ["student", "document", "/documents"],
  ["student", "visit", "/visits"],
  ["student", "batch", "/test-prep"],
  ["counsellor", "application", "/staff/students/asha?section=applications&application_id=7"],
  ["counsellor", "message", "/staff/students/asha?section=messages"],
  ["counsellor", "document", "/staff/students/asha?section=documents"],
])("a %s's %s push is a notification that opens %s", async (role, kind, href) => {
  await start({ role }).push(kind);
  const [[request]] = mockNotifications.scheduleNotificationAsync.mock.calls;
  const [[open]] = mockNotifications.addNotificationResponseReceivedListener.mock.calls;
  open({
    notification: {
      request: { content: { data: { ...request.content.data, account_id: "another" } } },
    },
  });
  open({ notification: { request } });
  expect(router.navigate.mock.calls).toEqual([[href]]);
  expect(toast).not.toHaveBeenCalled();
});

test.each([
  ["are refused", () => systemNotifications(false)],
  ["throw, as in Expo Go", () => undefined],
])("where notifications %s, the account starts and a push is a toast", async (_name, module) => {
  mockNotifications = module();
  const { emit, push, stop } = start();
  await emit({ type: "ready" });
  await push("application");
  const [[title, { action, id }]] = toast.mock.calls;
  expect(title).toBe("Your application has an update");
  action.onClick();
  expect(router.navigate).toHaveBeenCalledWith("/applications/7");
  toast.dismiss.mockClear();
  stop();
  expect(toast.dismiss).toHaveBeenCalledWith(id);
});

test("a message raises nothing while its thread is on screen", async () => {
  const { push } = start();
  const thread = await renderHook(() => useOpenThread("asha", true));
  await push("message");
  expect(mockNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  await push("document");
  await thread.unmount();
  await push("message");
  expect(mockNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test("the token is local, and signing out clears what was shown", async () => {
  const { account, emit, stop } = start({ push_token: null });
  await emit({ type: "ready" });
  expect(account.api.call.mock.calls[0][1].body.push_token).toMatch(/^local:/);
  expect(mockNotifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  stop();
  expect(mockNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("permission is asked for once, though Android says denied before it has asked", async () => {
  const unasked = async () => ({ granted: false, status: "denied", canAskAgain: true });
  const requestPermissionsAsync = jest.fn(unasked);
  Object.assign(mockNotifications, { getPermissionsAsync: unasked, requestPermissionsAsync });
  const { emit } = start();
  await emit({ type: "ready" });
  await emit({ type: "ready" });
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
