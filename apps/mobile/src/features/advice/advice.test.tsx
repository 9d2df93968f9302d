import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { getEligibility, tryEligibility } from "@overseas/domain/eligibility/endpoints";
import { fireEvent, screen } from "@testing-library/react-native";
import { SAMPLE_DESTINATIONS } from "@/features/destinations/testing/sample-destinations";
import { SAMPLE_FACTS, sampleEligibility } from "@/features/eligibility/testing/sample-eligibility";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { WhereCanIGoScreen } from "./where-can-i-go-screen";

async function open({ unanswered } = {}) {
  const called = new Set();
  const answer = (endpoint, { body }) => {
    called.add(endpoint);
    if (endpoint === unanswered) return new Promise(() => {});
    if (endpoint === listDestinations) return SAMPLE_DESTINATIONS;
    return sampleEligibility(body ?? { ...SAMPLE_FACTS, backlogs: 6 }, 1_400_000);
  };
  await renderSignedIn(<WhereCanIGoScreen />, { answer });
  return called;
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (text) => fireEvent.press(await screen.findByText(text));

test("a row keeps its reason and cautions in view, and opens to what would change the answer", async () => {
  await open();
  expect(await screen.findAllByText("IELTS below 6.5: you have 6.0")).toHaveLength(8);
  expect(screen.getAllByText("6 backlogs")).toHaveLength(8);
  expect(screen.getByText("At least ₹1 lakh over budget")).toBeOnTheScreen();
  await press("UK");
  expect(screen.getByText("With IELTS 6.5 you would be eligible.")).toBeOnTheScreen();
  expect(screen.getByText(/typically accept up to 4/)).toBeOnTheScreen();
});

test("a trial shows results only for the figures on screen, and saves nothing", async () => {
  const called = await open();
  await press("Try other scores");
  await type("IELTS score", "6,5");
  expect(await screen.findByText("8 eligible")).toBeOnTheScreen();

  await type("Grade percentage", "8.2");
  expect(await screen.findByText("Is this a CGPA?")).toBeOnTheScreen();
  expect(screen.queryByText("UK")).toBeNull();
  await press("No, it is a percentage");
  expect(await screen.findByText("8 not eligible")).toBeOnTheScreen();
  await type("Grade percentage", "105");
  expect(screen.queryByText("UK")).toBeNull();

  await fireEvent.press(screen.getByLabelText("Back to my scores"));
  expect(await screen.findByText("8 borderline")).toBeOnTheScreen();
  expect(called).toEqual(new Set([listDestinations, getEligibility, tryEligibility]));
});

test("a trial needs no answer from the server, and puts several shortfalls on one line", async () => {
  await open({ unanswered: tryEligibility });
  await press("Try other scores");
  await type("Grade percentage", "58");
  expect(await screen.findAllByText("Grade below 60% · IELTS below 6.5")).toHaveLength(8);
});
