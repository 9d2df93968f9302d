import { guideSchema } from "@overseas/domain/destinations/guide";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { renderSignedIn } from "@/session/testing/render-signed-in";
import { Comparison } from "./comparison";
import { GuidePage } from "./guide-page";

const typical = { standing: "typical", applies: "as_of", date: "2026" };
const fact = (label, value, basis = typical) => ({ label, value, basis });
const minimum = { min_grade_pct: 60, min_ielts: 6 };
const GUIDE = guideSchema.parse({
  destination: "europe",
  name: "Europe",
  tagline: "Many systems",
  reviewed_on: "2027-01-06",
  overview: ["Pick the country first."],
  changes: [
    fact("Funds", "May rise", { standing: "unsettled", applies: "as_of", date: "2026-11" }),
  ],
  popular_courses: ["Computing"],
  intakes: {
    starts: [{ month: 9, main: true, months_ahead: { low: 6, high: 10 }, note: "Most courses." }],
    basis: typical,
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { ...minimum, stricter: [{ country: "Germany", min_grade_pct: 70 }] },
      PG: minimum,
      diploma: minimum,
    },
    basis: typical,
    facts: [],
  },
  costs: {
    tuition: {
      UG: null,
      PG: { per_year: { low: 0, high: 20_000 }, basis: typical },
      diploma: null,
    },
    living_funds: fact("Living funds to show", "EUR 992 a month"),
    facts: [],
  },
  visa: {
    name: "National visa",
    fee: fact("Visa fee", "EUR 75", { standing: "rule", applies: "from", date: "2026-08-01" }),
    facts: [],
    steps: [{ title: "Apply", detail: "At the mission." }],
    documents: [{ key: "aps", label: "APS certificate", category: "visa", detail: "From APS." }],
    basis: typical,
  },
  work: { during: fact("During", "Part-time"), after: fact("After", "18 months"), facts: [] },
  countries: [],
  official_links: [{ label: "APS India", url: "https://example.com/" }],
});

test("a guide says how far each figure can be trusted, and opens the official site", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await renderSignedIn(<GuidePage guide={GUIDE} />, {
    answer: () => ({ qualification: null, items: [] }),
  });
  expect(await screen.findByText("Check my eligibility")).toBeOnTheScreen();
  for (const text of ["Unsettled, as of Nov 2026", "From 1 Aug 2026", "70% for UG"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText(/^Next intake: Sep 20\d\d$/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByText("APS India"));
  expect(openURL).toHaveBeenCalledWith("https://example.com/");
});

test("a compared figure is read aloud with its destination, in that destination's currency", async () => {
  const guides = [GUIDE, { ...GUIDE, destination: "uk", name: "UK" }];
  await renderSignedIn(<Comparison guides={guides} level="PG" results={[]} />);
  expect(screen.getByLabelText("Europe: EUR 0 to 20,000. Typical, 2026")).toBeOnTheScreen();
  expect(screen.getByLabelText("UK: GBP 0 to 20,000. Typical, 2026")).toBeOnTheScreen();
});
