import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { getEligibility } from "@overseas/domain/eligibility/endpoints";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import { fireEvent, screen } from "@testing-library/react-native";
import { SAMPLE_DESTINATIONS } from "@/features/destinations/testing/sample-destinations";
import { sampleEligibility } from "@/features/eligibility/testing/sample-eligibility";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { STUDENT } from "@/session/testing/samples";
import { ShortlistScreen } from "./shortlist-screen";

const id = "00000000-0000-4000-8000-000000000001";
const search = {
  destination: "uk",
  target_level: "PG",
  field: "CS",
  budget: 20_000,
  budget_typed: null,
  searched_at: "2027-01-02T00:00:00.000Z",
};
const item = {
  id,
  student_id: STUDENT.id,
  institute_id: id,
  institute: {
    id,
    name: "Northfield",
    city: "Leeds",
    destination: "uk",
    levels: ["PG"],
    fields: ["Computing"],
    min_grade_pct: null,
    min_english: {},
    tuition_per_year: 22_000,
    currency: "GBP",
  },
  score: 96,
  points: { grade: 40, english: 30, budget: 16, field: 10 },
  reasons: ["Grade meets", "IELTS meets", "GBP 2,000 over your budget", "Teaches Computing"],
  saved: false,
  target_level: "PG",
  field: "CS",
  created_at: search.searched_at,
};

async function open() {
  let shortlist = { search, items: [item], saved: [] };
  const answer = (endpoint, { body }) => {
    if (endpoint === listDestinations) return SAMPLE_DESTINATIONS;
    if (endpoint === getEligibility) return sampleEligibility();
    if (endpoint === saveShortlistItem) {
      const changed = { ...item, ...body };
      shortlist = { search, items: [changed], saved: [changed] };
    } else if (endpoint === searchShortlist) {
      shortlist = {
        search: { ...search, budget: 16_000, budget_typed: body.budget },
        items: [],
        saved: [],
      };
    } else if (endpoint !== getShortlist) return undefined;
    return { ...shortlist, next: null };
  };
  await renderSignedIn(<ShortlistScreen />, { answer });
}

test("a match shows its reasons and its cost, and can be saved", async () => {
  await open();
  expect(await screen.findByText("Match 96 of 100")).toBeOnTheScreen();
  expect(screen.getByText("GBP 2,000 over your budget")).toBeOnTheScreen();
  expect(screen.getByText("₹42.5 lakh + unknown")).toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText("Save Northfield"));
  expect(await screen.findByText("Saved 1")).toBeOnTheScreen();
});

test("a budget in rupees shows its conversion and stays as typed, and an empty result says what to do", async () => {
  await open();
  await fireEvent.press(await screen.findByLabelText("Change the search"));
  await fireEvent.changeText(screen.getByLabelText("Yearly budget in GBP or rupees"), "20 lakh");
  expect(screen.getByText(/Read as GBP 16,000, about ₹20 lakh/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Find matches"));
  expect(await screen.findByText("No matches; widen budget or destinations")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Try another search"));
  expect(screen.getByDisplayValue("20 lakh")).toBeOnTheScreen();
});
