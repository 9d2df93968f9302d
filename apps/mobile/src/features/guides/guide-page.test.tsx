import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { getEligibility } from "@overseas/domain/eligibility/endpoints";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking, Share } from "react-native";
import { SAMPLE_DESTINATIONS } from "@/features/destinations/testing/sample-destinations";
import { SAMPLE_FACTS, sampleEligibility } from "@/features/eligibility/testing/sample-eligibility";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { CompareScreen } from "./compare-screen";
import { DestinationScreen } from "./destination-screen";

jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  useLocalSearchParams: () => ({ id: "europe", ids: "europe,uk" }),
}));

const answers = new Map([
  [listDestinations, SAMPLE_DESTINATIONS],
  [getEligibility, sampleEligibility(SAMPLE_FACTS, 9_000_000)],
]);
const open = (element) => renderSignedIn(element, { answer: (endpoint) => answers.get(endpoint) });

test("a guide opens with the answer, and each figure says how far it can be trusted", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await open(<DestinationScreen />);
  for (const text of [
    "Borderline",
    "₹12–32 lakh",
    "Unknown and extra: visa fee",
    "Unsettled, as of Nov 2026",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText("Within budget")).toBeNull();
  await fireEvent.press(screen.getByText("Can we pay?"));
  expect(screen.getByText("From 1 Aug 2026")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("Entry"));
  expect(screen.getByText("70% for UG")).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("APS India"));
  expect(openURL).toHaveBeenCalledWith("https://example.com/");
});

test("a guide's summary is shared as plain text, which says that its rates are old", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await open(<DestinationScreen />);
  await fireEvent.press(await screen.findByLabelText("Share this summary"));
  const [{ message }] = share.mock.lastCall;
  expect(message).toContain(
    "\nLiving funds to show: EUR 12,000, about ₹12 lakh\nVisa fee: Set by each country\n",
  );
  expect(message).toContain("At rates of 1 Jan 2020, which are old");
});

test("a compared figure is read aloud with its destination, in rupees and its own currency", async () => {
  await open(<CompareScreen />);
  expect(
    await screen.findByLabelText("Europe: ₹0–20 lakh. EUR 0–20,000 · Typical, 2026"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("UK: ₹0–25 lakh. GBP 0–20,000 · Typical, 2026")).toBeOnTheScreen();
});
