import { fakePhone } from "@/session/testing/fake-phone";
import { STUDENT } from "@/session/testing/samples";

let phone;
let app;
const settle = () => jest.advanceTimersByTimeAsync(1000);
const toast = () => require("sonner-native").toast;
/** Where the app will land, since no screen is drawn here. */
const landing = (area = "student") => require("@/session/wanted-link").takeLanding(area);

async function start(changes = {}) {
  const engine = {
    start(account) {
      require("@/ui/activate-english");
      return require("./push-engine").pushEngine.start(account);
    },
  };
  app = await phone.launch([engine]);
  await app.signInAs({ ...STUDENT, ...changes });
  await say({ type: "ready" });
}

async function say(event) {
  await settle();
  phone.sockets.at(-1).say(event);
  await settle();
}
const push = (kind) => say({ type: "push", payload: { kind, id: "7", student_id: "asha" } });

beforeEach(() => {
  jest.useFakeTimers();
  phone = fakePhone();
});
afterEach(() => jest.useRealTimers());

test.each([
  [
    "student",
    "student",
    {
      application: "/applications/7",
      message: "/messages?message_id=7",
      document: "/documents",
      visit: "/visits",
      batch: "/test-prep",
      counsellor: "/messages",
    },
  ],
  [
    "counsellor",
    "staff",
    {
      application: "/staff/students/asha?section=applications&application_id=7",
      message: "/staff/inbox/asha?message_id=7",
      document: "/staff/students/asha?section=documents",
    },
  ],
])(
  "a %s's push is a notification that opens its subject, for them alone",
  async (role, area, hrefs) => {
    await start({ role });
    const home = landing(area);
    for (const [kind, href] of Object.entries(hrefs)) {
      await push(kind);
      const { data } = phone.system.raised.at(-1);
      phone.system.tap({ data: { ...data, account_id: "another" } });
      expect(landing(area)).toBe(home);
      phone.system.tap({ data });
      expect(landing(area)).toBe(href);
    }
    expect(toast()).not.toHaveBeenCalled();
  },
);

test.each(["unasked", "denied"])(
  "while permission is %s, nobody is asked and a push is a toast",
  async (permission) => {
    phone.system.permission = permission;
    await start();
    await push("application");
    const [[title, { action, id }]] = toast().mock.calls;
    expect(title).toBe("Your application has an update");
    action.onClick();
    expect(landing()).toBe("/applications/7");
    expect(phone.system.prompts).toBe(0);
    toast().dismiss.mockClear();
    await app.signOut();
    await settle();
    expect(toast().dismiss).toHaveBeenCalledWith(id);
  },
);

test("a message raises nothing while its thread is in front", async () => {
  await start();
  jest.spyOn(require("@/session/open-subject"), "isThreadOpen").mockReturnValue(true);
  await push("message");
  expect(phone.system.raised).toEqual([]);
  await push("document");
  phone.system.setAppState("background");
  await push("message");
  expect(phone.system.raised).toHaveLength(2);
});

test("a burst of messages leaves one notification, until the last of them is read", async () => {
  await start();
  const student_id = STUDENT.id;
  const readTo = (read_seq) =>
    say({ type: "receipts", student_id, receipts: { student: { read_seq } } });
  for (const seq of [1, 2, 3]) {
    await say({ type: "message", message: { seq, student_id, sender_id: STUDENT.counsellor_id } });
    await say({ type: "push", payload: { kind: "message", id: `m${seq}`, student_id } });
  }
  await readTo(2);
  expect(phone.system.tray.size).toBe(1);
  await readTo(3);
  expect(phone.system.tray.size).toBe(0);
});

test("the token is local, and signing out clears what was shown", async () => {
  await start({ push_token: null });
  expect(phone.requests.map(({ body }) => body.push_token)).toContainEqual(
    expect.stringMatching(/^local:/),
  );
  await push("visit");
  expect(phone.system.tray.size).toBe(1);
  await app.signOut();
  await settle();
  expect(phone.system.tray.size).toBe(0);
});
