import type { Guide } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, ruleFrom, TYPICAL, typicalAsOf, unsettledAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

const OLD_FEES = "Most courses cost this in January 2023. Fees have risen, so budget for more.";

export const australia: Guide = {
  destination: "australia",
  name: "Australia",
  tagline: "Three years of work after a master's",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Indian graduates can stay and work for two to four years, depending on the degree. The academic year begins in February, with a second main start in July.",
    "The visa fee is high, and the decision turns on your written answers about why you chose the course. Settle your plan and your funds before you lodge it.",
  ],
  changes: [
    {
      label: "Family and onshore applications",
      value: "Tighter since 2 October 2026",
      detail:
        "New rules began that day. One report says that most students can no longer bring family, or apply from inside Australia. Confirm this if it affects you.",
      basis: unsettledAsOf("2026-11"),
    },
  ],
  popular_courses: [
    "Information technology",
    "Data science",
    "Business",
    "Engineering",
    "Nursing",
    "Public health",
  ],
  intakes: {
    starts: [
      {
        month: 2,
        main: true,
        months_ahead: { low: 4, high: 8 },
        note: "The year's first semester. Some courses begin in March.",
      },
      { month: 7, main: true, months_ahead: { low: 4, high: 8 }, note: "The second semester." },
      {
        month: 11,
        main: false,
        months_ahead: { low: 4, high: 8 },
        note: "Only at some institutes.",
      },
    ],
    by_level: {},
    basis: typicalAsOf("2026-11"),
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 60, min_ielts: 6 },
      PG: { min_grade_pct: 60, min_ielts: 6.5 },
      diploma: { min_grade_pct: 55, min_ielts: 6 },
    },
    typical: { ...TYPICAL_ASKS, max_backlogs: 7 },
    basis: TYPICAL,
    facts: [
      {
        label: "English for the visa",
        value: "IELTS 6.0",
        detail:
          "This applies whatever your institute accepts. It falls to 5.5 with a foundation or pathway course, and to 5.0 with a packaged English course (ELICOS).",
        basis: ruleFrom("2024-03-23"),
      },
      {
        label: "The same floor in other tests",
        value: "PTE 47 or TOEFL 67",
        basis: { standing: "typical", applies: "from", date: "2025-08-07" },
      },
    ],
  },
  costs: {
    tuition: {
      UG: {
        per_year: { low: 25_500, high: 49_600 },
        detail: OLD_FEES,
        basis: typicalAsOf("2023-01"),
      },
      PG: {
        per_year: { low: 28_000, high: 50_400 },
        detail: OLD_FEES,
        basis: typicalAsOf("2023-01"),
      },
      diploma: {
        per_year: { low: 8000, high: 25_200 },
        detail: OLD_FEES,
        basis: typicalAsOf("2023-01"),
      },
    },
    living_funds: {
      label: "Living funds to show",
      amount: 29_710,
      detail: "For 12 months. Add your first year's fees and your travel.",
      basis: ruleAsOf("2026-11-17"),
    },
    facts: [
      {
        label: "Or family income instead",
        value: "AUD 87,856 a year",
        detail: "Earned by a parent or your partner.",
        basis: ruleAsOf("2026-11-17"),
      },
    ],
  },
  visa: {
    name: "Student visa (subclass 500)",
    fee: { label: "Visa fee", amount: 2500, basis: ruleFrom("2026-07-01") },
    health_fee: null,
    facts: [],
    steps: [
      {
        title: "Accept your offer",
        detail: "Pay the deposit and arrange health cover. The institute then issues your CoE.",
      },
      {
        title: "Write your Genuine Student answers",
        detail:
          "Say in your own words why this course, why Australia, and what it does for your career.",
      },
      {
        title: "Lodge the application online",
        detail: "Attach the CoE, your funds and your English result, and pay the fee.",
      },
      {
        title: "Give biometrics and take the health examination",
        detail: "Book each when you are asked, then wait for the decision before you buy a ticket.",
      },
    ],
    documents: [
      common("passport", "The one that you will travel on."),
      {
        key: "coe",
        label: "Confirmation of Enrolment (CoE)",
        category: "visa",
        detail: "Your institute's proof that you hold a place.",
      },
      {
        key: "genuine_student",
        label: "Genuine Student answers",
        category: "visa",
        detail: "Up to 150 words for each question.",
      },
      common("transcripts", "For the study that your offer rests on."),
      common("cv", "Your study and work so far."),
      common("english_test", "At or above the visa's own floor."),
      {
        key: "oshc",
        label: "Overseas Student Health Cover (OSHC)",
        category: "visa",
        detail: "The policy certificate from your insurer.",
      },
      common("financial_evidence", "Bank statements, deposits, loan sanction and tax returns."),
    ],
    basis: typicalAsOf("2026-11"),
  },
  work: {
    during: {
      label: "While you study",
      value: "48 hours a fortnight in term",
      basis: ruleAsOf("2025"),
    },
    after: {
      label: "After you graduate",
      value: "2 years, or 3 after a master's",
      detail:
        "On the subclass 485 visa, for Indian nationals. A bachelor's earns 2 years, or 3 with first-class STEM honours; a PhD earns 4, and a vocational course 18 months.",
      basis: ruleAsOf("2024-10"),
    },
    facts: [
      {
        label: "English for the 485 visa",
        value: "IELTS 6.5, with 5.5 in each part",
        detail: "The test must be under a year old, so expect to sit it again.",
        basis: ruleFrom("2024-03-23"),
      },
      { label: "Age limit for the 485 visa", value: "35", basis: TYPICAL },
    ],
  },
  countries: [],
  official_links: [
    {
      label: "Department of Home Affairs",
      url: "https://immi.homeaffairs.gov.au/visas/getting-a-visa/visa-listing/student-500",
    },
  ],
};
