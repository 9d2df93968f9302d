import { DESTINATION_NAMES, DESTINATIONS } from "@overseas/domain/destinations/destination";
import type { Basis, Fact, Guide } from "@overseas/domain/destinations/guide";

const typical: Basis = { standing: "typical", applies: "as_of", date: "2026" };
const fact = (label: string, value: string, basis = typical): Fact => ({ label, value, basis });
const minimum = { min_grade_pct: 60, min_ielts: 6.5 };
const GUIDE: Guide = {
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
    by_level: {},
    basis: typical,
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { ...minimum, stricter: [{ country: "Germany", min_grade_pct: 70 }] },
      PG: minimum,
      diploma: minimum,
    },
    typical: { section_margin: 0.5, max_backlogs: 4, higher_scores: [] },
    basis: typical,
    facts: [],
  },
  costs: {
    tuition: {
      UG: null,
      PG: { per_year: { low: 0, high: 20_000 }, basis: typical },
      diploma: null,
    },
    living_funds: {
      label: "Living funds to show",
      amount: 12_000,
      basis: { standing: "rule", applies: "from", date: "2026-08-01" },
    },
    facts: [],
  },
  visa: {
    name: "National visa",
    fee: fact("Visa fee", "Set by each country"),
    health_fee: null,
    facts: [],
    steps: [{ title: "Apply", detail: "At the mission." }],
    documents: [{ key: "aps", label: "APS certificate", category: "visa", detail: "From APS." }],
    basis: typical,
  },
  work: { during: fact("During", "Part-time"), after: fact("After", "18 months"), facts: [] },
  countries: [],
  official_links: [{ label: "APS India", url: "https://example.com/" }],
};

/** An answer to GET /destinations, in which all eight have the same figures in their own currencies. */
export const SAMPLE_DESTINATIONS = {
  items: DESTINATIONS.map((destination) => ({
    ...GUIDE,
    destination,
    name: DESTINATION_NAMES[destination],
  })),
  next: null,
  rates: {
    currency: "INR",
    on: "2020-01-01",
    per_unit: { AED: 25, AUD: 60, CAD: 70, EUR: 100, GBP: 125, NZD: 50, USD: 90 },
  },
};
