import type { Guide, Intake } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, ruleFrom, TYPICAL, typicalAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

/** The visa's London takes in every borough, and these are where an address may not say so. */
const LONDON = [
  "London",
  "Greenwich",
  "Hendon",
  "Kingston upon Thames",
  "Roehampton",
  "Twickenham",
  "Uxbridge",
];
const SEPTEMBER: Intake = {
  month: 9,
  main: true,
  months_ahead: { low: 3, high: 11 },
  note: "Nearly every course; some begin in October.",
};

export const uk: Guide = {
  destination: "uk",
  name: "United Kingdom",
  tagline: "One UCAS form, and rolling master's offers",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Bachelor's applications go through one service, UCAS, with fixed dates. For a master's you apply to each university, and offers are made until the course fills.",
    "The visa follows exact rules on money: the right sum, held for 28 days in a row. London needs about 30% more than the rest of the country. The stay after graduating is now 18 months.",
  ],
  changes: [
    {
      label: "Graduate visa",
      value: "Cut from 2 years to 18 months",
      detail: "Doctorates keep 3 years.",
      basis: ruleFrom("2027-01-01"),
    },
    {
      label: "Living funds",
      value: "Raised to GBP 1,203 a month, or GBP 1,570 in London",
      detail: "Pages that quote GBP 1,171 and GBP 1,529 a month are out of date.",
      basis: ruleFrom("2026-11-30"),
    },
  ],
  popular_courses: ["Management", "Data science", "Computing", "Finance", "Engineering", "Law"],
  intakes: {
    starts: [
      SEPTEMBER,
      {
        month: 1,
        main: false,
        months_ahead: null,
        note: "Some master's courses, with rolling admission.",
      },
    ],
    by_level: {
      UG: [
        {
          ...SEPTEMBER,
          months_ahead: { low: 8, high: 11 },
          closes_on: "2027-01-13",
          late_until: "2027-06-30",
          note: "Nearly every course; some begin in October. You apply through UCAS.",
        },
      ],
      diploma: [SEPTEMBER],
    },
    basis: typicalAsOf("2026-11"),
    facts: [
      {
        label: "UCAS date for a bachelor's in 2027",
        value: "13 January 2027 for most courses",
        detail:
          "Oxford, Cambridge and medicine closed on 15 October 2026. Applications after 30 June 2027 go into Clearing.",
        basis: ruleAsOf("2026-11"),
      },
    ],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 60, min_ielts: 6 },
      PG: { min_grade_pct: 55, min_ielts: 6.5 },
      diploma: { min_grade_pct: 50, min_ielts: 5.5 },
    },
    typical: TYPICAL_ASKS,
    basis: TYPICAL,
    facts: [
      {
        label: "Class XII, by stream",
        value: "65% in humanities, 70-80% in science and commerce",
        detail:
          "Many universities ask this much. Under 60%, look at a foundation year or a diploma.",
        basis: TYPICAL,
      },
      {
        label: "Your university counts",
        value: "50-60% for a 2:2, 60-70% for a 2:1",
        detail:
          "Oxford Brookes, for one, sets the figure by the tier of your Indian institution, and may take 60% in Class XII English in place of IELTS.",
        basis: TYPICAL,
      },
      {
        label: "English for the visa",
        value: "CEFR B2 for a degree, B1 below it",
        basis: ruleAsOf("2026-11"),
      },
    ],
  },
  costs: {
    tuition: {
      UG: { per_year: { low: 12_000, high: 38_000 }, basis: TYPICAL },
      PG: { per_year: { low: 13_000, high: 40_000 }, basis: TYPICAL },
      diploma: null,
    },
    living_funds: {
      label: "Living funds to show",
      amount: 10_827,
      except_in: [{ places: LONDON, amount: 14_130 }],
      detail:
        "That is nine months at GBP 1,203, or GBP 1,570 in London. Add any tuition that you have not paid.",
      basis: ruleFrom("2026-11-30"),
    },
    facts: [
      {
        label: "How long to hold it",
        value: "28 days in a row",
        detail:
          "The balance must never dip below the sum, and the 28 days must end within 31 days of your application.",
        basis: ruleAsOf("2025"),
      },
    ],
  },
  visa: {
    name: "Student visa",
    fee: { label: "Visa fee", amount: 558, basis: ruleFrom("2026-04-08") },
    health_fee: {
      label: "Health surcharge",
      amount: 776,
      detail: "For each year of the visa.",
      basis: ruleAsOf("2026-11"),
    },
    facts: [],
    steps: [
      {
        title: "Meet your offer's conditions",
        detail:
          "Send your final results and pay the deposit. Apply for ATAS now if the offer mentions it.",
      },
      {
        title: "Hold your funds and take the TB test",
        detail: "Start the 28 days early, and leave the money alone.",
      },
      {
        title: "Receive your CAS",
        detail: "Check every line of it. It lasts six months and can be used once.",
      },
      {
        title: "Apply online",
        detail:
          "You can apply up to six months before the course. Pay the fee and the health surcharge, and give biometrics.",
      },
    ],
    documents: [
      common("passport", "The same one that your CAS names."),
      {
        key: "cas",
        label: "Confirmation of Acceptance for Studies (CAS)",
        category: "visa",
        detail: "A reference number from your university.",
      },
      common("transcripts", "Each qualification that the CAS lists."),
      common("financial_evidence", "Statements that cover the whole 28 days, or a loan letter."),
      {
        key: "tb_test",
        label: "TB test certificate",
        category: "visa",
        detail: "Applicants from India need one. It lasts six months.",
      },
      {
        key: "atas",
        label: "ATAS certificate",
        category: "visa",
        detail: "Clearance for some science and engineering subjects.",
        only_if: "Your offer asks for it",
      },
      {
        key: "parental_consent",
        label: "Parental consent",
        category: "visa",
        detail: "With proof of the relationship.",
        only_if: "You are under 18",
      },
    ],
    basis: TYPICAL,
  },
  work: {
    during: { label: "While you study", value: "20 hours a week in term", basis: ruleAsOf("2025") },
    after: {
      label: "After you graduate",
      value: "18 months",
      detail: "On the Graduate visa. A PhD earns 3 years.",
      basis: ruleFrom("2027-01-01"),
    },
    facts: [],
  },
  countries: [],
  official_links: [
    { label: "GOV.UK: Student visa", url: "https://www.gov.uk/student-visa" },
    { label: "GOV.UK: money you need", url: "https://www.gov.uk/student-visa/money" },
  ],
};
