import { ApiError, localFailure } from "@overseas/client/api-error";
import { bookSlot, listVisits } from "@overseas/domain/visits/endpoints";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";
import { noteClockLead } from "@/session/server-clock";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { VisitsScreen } from "./visits-screen";

const MINUTE = 60_000;
const ID = crypto.randomUUID();
const HELD = { student_id: STUDENT.id, taken: true, can_cancel: true };

const inMinutes = (minutes) => ({ starts_at: addMinutes(new Date(), minutes).toISOString() });
const slot = (time, more) => ({
  id: crypto.randomUUID(),
  visit_id: ID,
  starts_at: `2098-01-14T${time}:00Z`,
  local_start: `2098-01-14T${time}`,
  minutes: 30,
  student_id: null,
  taken: false,
  attendee: null,
  was_mine: false,
  started: false,
  can_cancel: false,
  ...more,
});
const listWith = (...slots) => ({
  items: [
    {
      id: ID,
      branch_id: STUDENT.branch_id,
      institute_id: ID,
      date: "2098-01-14",
      status: "scheduled",
      branch_name: "Pune",
      branch_phone: "+12025550199",
      time_zone: "UTC",
      institute: { id: ID, name: "Harbour Institute", destination: "australia", city: "Perth" },
      slots,
    },
  ],
  next: null,
});
const show = (...slots) =>
  renderSignedIn(<VisitsScreen />, {
    answer: (endpoint) => (endpoint === listVisits ? listWith(...slots) : undefined),
  });
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const cancelButton = () => screen.queryByRole("button", { name: "Cancel session" });

beforeEach(() => noteClockLead(0));

test("only free slots are offered, and losing the race is said in the sheet", async () => {
  const list = listWith(
    slot("10:00", { started: true }),
    slot("10:30", { taken: true }),
    slot("11:00"),
  );
  await renderSignedIn(<VisitsScreen />, {
    answer(endpoint) {
      if (endpoint === bookSlot)
        throw new ApiError(409, { code: "slot_taken", message: "Slot just taken" });
      return endpoint === listVisits ? list : undefined;
    },
  });
  await press(/1 slot free/);
  expect(screen.queryByRole("button", { name: /^10:/ })).toBeNull();
  await press("11:00");
  await press("Book 11:00");
  expect(await screen.findByText("Slot just taken")).toBeOnTheScreen();
});

test("a booking whose reply was lost is found, and shown as made", async () => {
  const only = slot("11:00");
  await renderSignedIn(<VisitsScreen />, {
    answer(endpoint) {
      if (endpoint !== bookSlot) return endpoint === listVisits ? listWith(only) : undefined;
      Object.assign(only, HELD);
      throw localFailure("timeout");
    },
  });
  await press(/1 slot free/);
  await press("11:00");
  await press("Book 11:00");
  expect(await screen.findByText(/^Booked for .*, 11:00/)).toBeOnTheScreen();
});

test("a slot an hour ahead is said to be final before it is booked", async () => {
  await show(slot("10:00", inMinutes(60)), slot("12:00", inMinutes(180)));
  await press(/2 slots free/);
  await press("10:00");
  expect(screen.getByText(/This booking is final/)).toBeOnTheScreen();
  expect(screen.queryByText(/You can cancel/)).toBeNull();
  await press("12:00");
  expect(screen.getByText(/You can cancel up to 2 hours before/)).toBeOnTheScreen();
});

test("on an open screen, Cancel gives way to Call as time passes", async () => {
  await show(slot("10:05", { ...HELD, ...inMinutes(125) }));
  expect(await screen.findByRole("button", { name: "Cancel session" })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(6 * MINUTE));
  expect(cancelButton()).toBeNull();
  expect(screen.getByText(/This booking is final/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call Pune" })).toBeOnTheScreen();
});

test("a slot is no longer offered once it starts", async () => {
  await show(slot("10:00", inMinutes(5)), slot("10:30", inMinutes(35)));
  await screen.findByText("2 slots free");
  await act(() => jest.advanceTimersByTime(6 * MINUTE));
  expect(screen.getByText("1 slot free")).toBeOnTheScreen();
});

test("the server's clock, not the phone's, says when cancelling has closed", async () => {
  noteClockLead(-90 * MINUTE);
  await show(slot("10:00", { ...HELD, ...inMinutes(60) }));
  expect(await screen.findByRole("button", { name: "Cancel session" })).toBeOnTheScreen();
});

test("what the server has closed stays closed, whatever the time seems to be", async () => {
  await show(slot("10:00", { ...HELD, can_cancel: false }));
  expect(await screen.findByText(/cancelling closes 2 hours before/)).toBeOnTheScreen();
  expect(cancelButton()).toBeNull();
});
