import "@shopify/flash-list/jestSetup";
import { localFailure } from "@overseas/client/api-error";
import {
  acknowledgeDeliveries,
  listMessages,
  raiseMarks,
  sendMessage,
} from "@overseas/domain/messages/endpoints";
import { NO_RECEIPTS } from "@overseas/domain/messages/receipts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { messageEngine } from "./message-engine";
import { MessagesScreen } from "./messages-screen";
import { sampleMessage } from "./testing/sample-message";

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

const { counsellor } = STUDENT;
const FORMER_COUNSELLOR = "00000000-0000-4000-8000-00000000000d";
const stored = (seq, sender_id, fields) => sampleMessage({ seq, sender_id, ...fields });

let stopEngine;
afterEach(async () => {
  stopEngine?.();
  focusManager.setFocused(undefined);
  await AsyncStorage.clear();
});

/** The screen over a server that holds `items`, and answers a send with `send`. */
async function openThread(items, send, profile) {
  const marks = [];
  const { account, emit } = await renderSignedIn(<MessagesScreen />, {
    profile,
    answer(endpoint, { body }) {
      if (endpoint === sendMessage) return send(body);
      if (endpoint === raiseMarks) marks.push(body);
      if (endpoint === raiseMarks) return NO_RECEIPTS;
      if (endpoint === listMessages)
        return { items, next: null, last_seq: items.length, receipts: NO_RECEIPTS };
      if (endpoint !== acknowledgeDeliveries) return undefined;
      return {
        items: body.threads.map((thread) => ({ ...thread, receipts: NO_RECEIPTS })),
        next: null,
      };
    },
  });
  await act(async () => void (stopEngine = messageEngine.start(account)));
  return { account, marks, emit: (event) => act(async () => emit(event)) };
}

async function write(text) {
  await fireEvent.changeText(screen.getByLabelText("Message"), text);
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

test("a message shows Sending, Sent, Delivered and Read in turn", async () => {
  let commit;
  const { emit } = await openThread(
    [],
    (body) => new Promise((resolve) => (commit = () => resolve(stored(1, STUDENT.id, body)))),
  );
  await write("Is it refunded?");
  await screen.findByText("Sending");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  await act(async () => commit());
  await screen.findByText("Sent");

  for (const [read_seq, word] of [
    [0, "Delivered"],
    [1, "Read"],
  ]) {
    const receipts = { ...NO_RECEIPTS, counsellor: { delivered_seq: 1, read_seq } };
    await emit({ type: "receipts", student_id: STUDENT.id, receipts });
    await screen.findByText(word);
  }
});

test("with no connection a message is queued, and counts against signing out", async () => {
  const { account } = await openThread([], () => Promise.reject(localFailure("no_connection")));
  await write("Paid");
  await screen.findByText("Queued");
  expect(messageEngine.countUnsent(account)).toBe(1);
  await messageEngine.erase(account.id);
  expect((await AsyncStorage.getAllKeys()).filter((key) => /^(outbox|draft)/.test(key))).toEqual(
    [],
  );
});

test("a message that the device cannot store stays in the composer", async () => {
  await openThread([]);
  await fireEvent.changeText(screen.getByLabelText("Message"), "Paid");
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText(/no room to keep the message/);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Paid");
});

test("nothing is marked read until the app is in the foreground", async () => {
  focusManager.setFocused(false);
  const { marks } = await openThread([stored(1, counsellor.id, { body: "Your offer is in" })]);
  await screen.findByText("Your offer is in");
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(marks).toEqual([]);
  await act(async () => focusManager.setFocused(true));
  await waitFor(() => expect(marks[0]).toEqual({ read_seq: 1 }));
});

test("a link is handed to the system", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openThread([stored(1, counsellor.id, { body: "See www.example.com." })]);
  await fireEvent.press(await screen.findByText("www.example.com"));
  expect(openURL).toHaveBeenCalledWith("https://www.example.com");
});

test("a former counsellor's messages carry their name, and a hand-over takes the thread away", async () => {
  const { emit } = await openThread([
    stored(1, FORMER_COUNSELLOR, { body: "Welcome", sender_name: "Vikram Sethi" }),
  ]);
  await screen.findByText("Vikram Sethi");
  await emit({ type: "student_removed", student_id: STUDENT.id });
  expect(screen.getByText("This conversation has moved")).toBeOnTheScreen();
  expect(screen.queryByText("Welcome")).toBeNull();
});

test("a student with no counsellor is offered the toll-free line", async () => {
  await renderSignedIn(<MessagesScreen />, { profile: { counsellor: null, counsellor_id: null } });
  expect(screen.getByText("Your counsellor will be assigned soon")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Call/ })).toBeOnTheScreen();
});

test("a student whose counsellor has left keeps the history under the notice, and can read it", async () => {
  const farewell = stored(1, FORMER_COUNSELLOR, { body: "All the best" });
  const { marks } = await openThread([farewell], undefined, {
    counsellor: null,
    counsellor_id: null,
  });
  await screen.findByText("All the best");
  expect(screen.getByText("Your counsellor will be assigned soon")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Call/ })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
  await waitFor(() => expect(marks[0]).toEqual({ read_seq: 1 }));
});

test("a long press offers a reply, which goes with its quote, and no step to a student", async () => {
  const send = jest.fn(() => new Promise(() => {}));
  const question = stored(1, counsellor.id, { body: "Which bank?" });
  await openThread([question], send);
  await fireEvent(await screen.findByText("Which bank?"), "longPress");
  expect(screen.queryByText("Make it a step")).toBeNull();
  await fireEvent.press(screen.getByRole("button", { name: "Reply" }));
  await write("State Bank");
  await screen.findByText("Sending");
  expect(screen.getByRole("button", { name: "In reply to: Which bank?" })).toBeOnTheScreen();
  expect(send.mock.calls[0][0]).toMatchObject({ body: "State Bank", reply_to_id: question.id });
});
