import {
  chaseStep,
  editStep,
  listApplications,
  moveApplication,
} from "@overseas/domain/applications/endpoints";
import { sampleStep } from "@overseas/domain/applications/testing/sample-step";
import { act, fireEvent, renderHook, screen, waitFor } from "@testing-library/react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import {
  COUNSELLOR,
  sampleApplication,
  sampleOffer,
  withEvent,
} from "../testing/sample-application";
import { StaffApplications } from "./staff-applications";
import { useWithdrawalTicks } from "./use-withdrawal-ticks";

/** Opens the first application, and gathers the writes that are sent. */
async function openPage(first, ...others) {
  let application = first;
  const writes = [];
  await renderSignedIn(
    <StaffApplications
      studentId={STUDENT.id}
      studentName={STUDENT.full_name}
      focusId={first.id}
      letters={{ attach: jest.fn(), Link: () => null }}
    />,
    {
      profile: COUNSELLOR,
      answer(endpoint, { params, body }) {
        if (endpoint === listApplications) return { items: [application, ...others], next: null };
        if (endpoint.method === "get") return undefined;
        writes.push({ endpoint, params, body });
        if (endpoint === moveApplication) {
          application = withEvent(application, { to_status: body.to_status });
        }
        return application;
      },
    },
  );
  return writes;
}

const press = async (text) => fireEvent.press(await screen.findByText(text));

test("a counsellor moves a status in two taps, naming the state that they saw", async () => {
  const application = sampleApplication(["submitted"]);
  const writes = await openPage(application);
  await press("Move status");
  await press("Move to Offer received");
  await waitFor(() => expect(screen.queryByText("Move to Offer received")).toBeNull());
  expect(writes.map(({ body }) => body)).toMatchObject([
    {
      from_status: "submitted",
      to_status: "offer_received",
      last_event_id: application.events[1].id,
      offer: { reply_by: null },
    },
  ]);
});

test("Tick all withdraws the other open applications, and none that is closed", async () => {
  const others = [sampleOffer({ choice: "decline" }), sampleApplication(["submitted"])];
  const writes = await openPage(sampleOffer({}), ...others, sampleApplication(["refused"]));
  await press("Move status");
  expect(await screen.findByText("Accept and withdraw 1")).toBeOnTheScreen();
  await press("Tick all");
  await press("Accept and withdraw 2");
  await waitFor(() => expect(writes).toHaveLength(1));
  expect(writes[0].body.withdraw_ids).toEqual(others.map(({ id }) => id));
});

test("refusing an application withdraws none of the ticked others", async () => {
  const writes = await openPage(sampleOffer({}), sampleOffer({ choice: "decline" }));
  await press("Move status");
  await press("Application refused");
  await press("Move to Application refused");
  await waitFor(() => expect(writes).toHaveLength(1));
  expect(writes[0].body.withdraw_ids).toBeUndefined();
});

test("a tick for withdrawal lapses when the student chooses that offer", async () => {
  const other = sampleOffer({});
  const { result, rerender } = await renderHook(useWithdrawalTicks, { initialProps: [other] });
  await act(() => result.current[1]([other.id]));
  expect(result.current[0]).toEqual([other.id]);
  await rerender([{ ...other, offer: { ...other.offer, choice: "accept" } }]);
  expect(result.current[0]).toEqual([]);
});

test("a reply claimed without a choice is answered by a move, and cannot be confirmed away", async () => {
  const reply = sampleStep({ kind: "reply", state: "claimed", usual_for: "offer_received" });
  await openPage(sampleOffer({}, { steps: [reply] }));
  expect(await screen.findAllByText("Move status")).toHaveLength(2);
  expect(screen.queryByText("Confirm")).toBeNull();
});

test.each([
  ["Confirm", { state: "claimed" }, editStep],
  ["Chased today", { owner: "institute", since: "2020-01-01T00:00:00Z" }, chaseStep],
])("%s takes one tap", async (label, fields, endpoint) => {
  const step = sampleStep(fields);
  const writes = await openPage(sampleApplication(["submitted"], { steps: [step] }));
  await press(label);
  await waitFor(() => expect(writes).toHaveLength(1));
  expect(writes[0].endpoint).toBe(endpoint);
  expect(writes[0].params).toEqual({ id: step.id });
});
