import { getEligibility } from "@overseas/domain/eligibility/endpoints";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import { fireEvent, screen } from "@testing-library/react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { ShortlistScreen } from "./shortlist-screen";

const qualification = {
  education_level: "bachelors",
  grade_pct: 72,
  english_test: "IELTS",
  english_score: 6.5,
  gap_years: 0,
  target_level: "PG",
  updated_at: "2027-01-01T00:00:00.000Z",
};
const search = {
  destination: "uk",
  target_level: "PG",
  field: "CS",
  budget: 20_000,
  searched_at: "2027-01-02T00:00:00.000Z",
};
const item = {
  id: "item",
  institute: { name: "Northfield", city: "Leeds", destination: "uk", levels: ["PG"] },
  score: 96,
  points: { grade: 40, english: 30, budget: 16, field: 10 },
  reasons: ["Grade meets", "IELTS meets", "GBP 2,000 over your budget", "Teaches Computing"],
  saved: false,
  target_level: "PG",
};

async function open() {
  let shortlist = { search, items: [item], saved: [] };
  const answer = (endpoint, request) => {
    if (endpoint === getEligibility) return { qualification, items: [] };
    if (endpoint === saveShortlistItem) {
      const changed = { ...item, ...request.body };
      shortlist = { search, items: [changed], saved: [changed] };
    } else if (endpoint === searchShortlist) {
      shortlist = { search: { ...search, ...request.body }, items: [], saved: [] };
    } else if (endpoint !== getShortlist) return { items: [] };
    return shortlist;
  };
  await renderSignedIn(<ShortlistScreen />, { answer });
}

test("a match shows its reasons, and can be saved", async () => {
  await open();
  expect(await screen.findByText("Match 96 of 100")).toBeOnTheScreen();
  expect(screen.getByText("GBP 2,000 over your budget")).toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText("Save Northfield"));
  expect(await screen.findByText("Saved 1")).toBeOnTheScreen();
});

test("a budget is read as typed, and an empty result says what to do", async () => {
  await open();
  await fireEvent.press(await screen.findByLabelText("Change the search"));
  await fireEvent.changeText(screen.getByLabelText("Yearly budget in GBP"), "2,00,000");
  await fireEvent.press(screen.getByText("Find matches"));
  expect(await screen.findByText("PG · GBP 200,000 a year")).toBeOnTheScreen();
  expect(screen.getByText("No matches; widen budget or destinations")).toBeOnTheScreen();
});
