import type { Guide } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, TYPICAL } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

export const uae: Guide = {
  destination: "uae",
  name: "United Arab Emirates",
  tagline: "Close to home, with late deadlines",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Entry marks are modest, and you can apply two to four months before classes. Your university sponsors the visa and handles most of it.",
    "A degree brings no automatic right to stay and work. Each university also sets its own charges, so take every figure here as a guide and get yours in writing.",
  ],
  changes: [],
  popular_courses: ["Business", "Logistics", "Computing", "Engineering", "Hospitality"],
  intakes: {
    starts: [
      { month: 9, main: true, months_ahead: { low: 2, high: 4 }, note: "The academic year opens." },
      {
        month: 1,
        main: true,
        months_ahead: { low: 2, high: 4 },
        note: "The second start, useful if you missed September.",
      },
    ],
    by_level: {},
    basis: TYPICAL,
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 55, min_ielts: 6 },
      PG: { min_grade_pct: 50, min_ielts: 6.5 },
      diploma: { min_grade_pct: 50, min_ielts: 5.5 },
    },
    typical: TYPICAL_ASKS,
    basis: TYPICAL,
    facts: [
      {
        label: "Spread between institutes",
        value: "55-65% for a bachelor's, 50-60% for a master's",
        detail: "Some diplomas accept IELTS 5.0.",
        basis: TYPICAL,
      },
    ],
  },
  costs: {
    tuition: {
      UG: { per_year: { low: 37_500, high: 75_000 }, basis: TYPICAL },
      PG: { per_year: { low: 55_000, high: 120_000 }, basis: TYPICAL },
      diploma: null,
    },
    living_funds: {
      label: "Living funds to show",
      value: "Set by your university",
      detail: "There is no national figure.",
      basis: TYPICAL,
    },
    facts: [
      {
        label: "One university's tuition",
        value: "AED 45,600 for a bachelor's, AED 72,000 for a master's",
        detail: "A year's tuition at the American University in the Emirates.",
        basis: TYPICAL,
      },
    ],
  },
  visa: {
    name: "Student residence visa",
    fee: {
      label: "Visa fee",
      value: "Ask your university",
      detail: "Expect to pay a visa deposit as well.",
      basis: TYPICAL,
    },
    health_fee: null,
    facts: [{ label: "How long it lasts", value: "One year, renewable", basis: TYPICAL }],
    steps: [
      {
        title: "Accept your offer",
        detail:
          "The university becomes your sponsor. Have your certificates attested before you leave India.",
      },
      {
        title: "Travel on an entry permit",
        detail: "The university applies for it and sends it to you.",
      },
      { title: "Take the medical test", detail: "You need the certificate to become a resident." },
      {
        title: "Collect your residence visa and Emirates ID",
        detail: "Renew the visa for each year of the course.",
      },
    ],
    documents: [
      common("passport", "A copy goes to your university first."),
      common("photo", "For the entry permit and Emirates ID."),
      common("offer_letter", "Your letter of acceptance."),
      common("transcripts", "Attested copies."),
      {
        ...common("degree_certificate", "Your earlier degree, attested."),
        only_if: "You will study for a master's",
      },
      common("financial_evidence", "For the sum that your university names."),
      common("medical", "The result of your fitness test."),
      common("health_insurance", "Ask whether your university arranges it."),
      {
        key: "accommodation",
        label: "Proof of accommodation",
        category: "visa",
        detail: "A hall booking or a tenancy contract.",
      },
    ],
    basis: TYPICAL,
  },
  work: {
    during: { label: "While you study", value: "Part-time, with approval", basis: TYPICAL },
    after: {
      label: "After you graduate",
      value: "No automatic right",
      detail:
        "You stay through an employer's sponsorship, a job-seeker visa or, for top graduates, the Golden Visa.",
      basis: TYPICAL,
    },
    facts: [],
  },
  countries: [],
  official_links: [
    {
      label: "UAE government portal",
      url: "https://u.ae/en/information-and-services/visa-and-emirates-id",
    },
  ],
};
