import { ApiError } from "@overseas/client/api-error";
import { bookSlot, listVisits } from "@overseas/domain/visits/endpoints";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { VisitsScreen } from "./visits-screen";

const slot = (id, time, more) => ({
  id,
  starts_at: `2098-01-14T${time}:00Z`,
  local_start: `2098-01-14T${time}`,
  minutes: 30,
  student_id: null,
  ...more,
});
const visitWith = (...slots) => ({
  id: "visit",
  date: "2098-01-14",
  status: "scheduled",
  branch_name: "Pune",
  institute: { name: "Harbour Institute", destination: "australia" },
  slots,
});
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("only free slots are offered, and losing the race is said in the sheet", async () => {
  const visit = visitWith(
    slot("a", "10:00", { started: true }),
    slot("b", "10:30", { taken: true }),
    slot("c", "11:00"),
  );
  await renderSignedIn(<VisitsScreen />, {
    answer(endpoint) {
      if (endpoint === bookSlot)
        throw new ApiError(409, { code: "slot_taken", message: "Slot just taken" });
      return { items: endpoint === listVisits ? [visit] : [], next: null };
    },
  });
  await press(/1 slot free/);
  expect(screen.queryByRole("button", { name: /^10:/ })).toBeNull();
  await press("11:00");
  await press("Book 11:00");
  expect(await screen.findByText("Slot just taken")).toBeOnTheScreen();
});

test("the server, not the phone's clock, says when cancelling has closed", async () => {
  const visit = visitWith(
    slot("a", "10:00", { student_id: STUDENT.id, taken: true, can_cancel: false }),
  );
  await renderSignedIn(<VisitsScreen />, {
    answer: (endpoint) => ({ items: endpoint === listVisits ? [visit] : [], next: null }),
  });
  expect(await screen.findByText(/Cancelling closes 2 hours before/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Cancel session" })).toBeNull();
});
