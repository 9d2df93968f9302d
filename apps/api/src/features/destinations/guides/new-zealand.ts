import type { Guide } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, ruleFrom, TYPICAL, typicalAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

export const newZealand: Guide = {
  destination: "new_zealand",
  name: "New Zealand",
  tagline: "25 hours of work a week while you study",
  reviewed_on: REVIEWED_ON,
  overview: [
    "You can apply as late as four to six months before a February or July start, and work up to 25 hours a week in term.",
    "A degree can lead to three years of work afterwards, but many diplomas lead to none. Check that before you accept a cheaper course.",
  ],
  changes: [
    { label: "Work in term", value: "Raised to 25 hours a week", basis: ruleFrom("2025-11-03") },
  ],
  popular_courses: [
    "Engineering",
    "Business",
    "Information technology",
    "Tourism and hotel management",
  ],
  intakes: {
    starts: [
      {
        month: 2,
        main: true,
        months_ahead: { low: 4, high: 6 },
        note: "The first semester, when the academic year opens.",
      },
      {
        month: 7,
        main: true,
        months_ahead: { low: 4, high: 6 },
        note: "The second semester.",
      },
    ],
    by_level: {},
    basis: TYPICAL,
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 65, min_ielts: 6 },
      PG: { min_grade_pct: 60, min_ielts: 6.5 },
      diploma: { min_grade_pct: 50, min_ielts: 5.5 },
    },
    typical: TYPICAL_ASKS,
    basis: TYPICAL,
    facts: [
      {
        label: "Spread between institutes",
        value: "65-75% for a bachelor's, 55-65% for a master's",
        detail: "Some diplomas ask for 55% and IELTS 6.0.",
        basis: TYPICAL,
      },
    ],
  },
  costs: {
    tuition: {
      UG: { per_year: { low: 30_000, high: 50_000 }, basis: TYPICAL },
      PG: { per_year: { low: 32_000, high: 55_000 }, basis: TYPICAL },
      diploma: { per_year: { low: 18_000, high: 27_000 }, basis: TYPICAL },
    },
    living_funds: {
      label: "Living funds to show",
      amount: 20_000,
      detail:
        "For a year; a shorter course needs NZD 1,667 a month. Add your tuition and the fare to leave.",
      basis: ruleAsOf("2026-11"),
    },
    facts: [
      {
        label: "Funds Transfer Scheme",
        value: "You may be asked to use it",
        detail:
          "You lodge your living costs with ANZ bank, which pays them out to you month by month.",
        basis: TYPICAL,
      },
    ],
  },
  visa: {
    name: "Fee Paying Student Visa",
    fee: {
      label: "Visa fee",
      amount: 850,
      detail: "The fee starts at this sum.",
      basis: ruleAsOf("2026-11"),
    },
    health_fee: null,
    facts: [],
    steps: [
      { title: "Get your offer of place", detail: "It names the course, its dates and its fee." },
      {
        title: "Arrange your X-ray and police certificate",
        detail: "Start early, since each depends on an appointment.",
      },
      {
        title: "Apply online",
        detail: "Show money for tuition, living and travel, and explain your study plan.",
      },
      {
        title: "Pay and transfer as directed",
        detail: "Send the tuition receipt, and lodge your living funds if you are asked to.",
      },
    ],
    documents: [
      common("passport", "The one that you will travel on."),
      common("offer_letter", "Your offer of place."),
      common("financial_evidence", "For tuition, living costs and your journey out."),
      common("medical", "A chest X-ray."),
      common("health_insurance", "For the whole of your stay."),
      common("statement_of_purpose", "Why this course, and your plans after it."),
      {
        key: "police_certificate",
        label: "Police clearance certificate",
        category: "visa",
        detail: "Shows that you are of good character.",
        only_if: "You will stay 24 months or more",
      },
    ],
    basis: typicalAsOf("2026-11"),
  },
  work: {
    during: {
      label: "While you study",
      value: "25 hours a week in term",
      basis: ruleFrom("2025-11-03"),
    },
    after: {
      label: "After you graduate",
      value: "Up to 3 years",
      detail: "On the Post Study Work Visa. Many diplomas do not qualify.",
      basis: ruleAsOf("2026"),
    },
    facts: [],
  },
  countries: [],
  official_links: [
    {
      label: "Immigration New Zealand",
      url: "https://www.immigration.govt.nz/visas/fee-paying-student-visa/",
    },
  ],
};
