import type { Guide } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, TYPICAL, typicalAsOf, unsettledAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

export const ireland: Guide = {
  destination: "ireland",
  name: "Ireland",
  tagline: "English-speaking, and inside the EU",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Nearly every course starts in September, so a missed deadline usually costs a year. A master's can lead to two years of work afterwards.",
    "The visa fee is small, but you pay tuition before you apply, and you must account in writing for every gap in your studies.",
  ],
  changes: [],
  popular_courses: ["Data analytics", "Computing", "Business", "Pharmaceuticals", "Nursing"],
  intakes: {
    starts: [
      { month: 9, main: true, months_ahead: { low: 6, high: 10 }, note: "Nearly every course." },
      {
        month: 1,
        main: false,
        months_ahead: { low: 6, high: 10 },
        note: "A few institutes, in January or February.",
      },
    ],
    by_level: {},
    basis: typicalAsOf("2026"),
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 60, min_ielts: 6 },
      PG: { min_grade_pct: 60, min_ielts: 6.5 },
      diploma: { min_grade_pct: 55, min_ielts: 6 },
    },
    typical: { ...TYPICAL_ASKS, higher_scores: [{ ielts: 6.5, test: "PTE", score: 63 }] },
    basis: TYPICAL,
    facts: [
      {
        label: "If you took PTE",
        value: "Expect 63 or 69 for IELTS 6.5",
        detail:
          "Irish universities ask for more than the 55 in Pearson's table, which this app's check uses.",
        basis: typicalAsOf("2026"),
      },
      {
        label: "Spread between institutes",
        value: "60-75% for a bachelor's, 55-65% for a master's",
        basis: TYPICAL,
      },
    ],
  },
  costs: {
    tuition: {
      UG: {
        per_year: { low: 12_000, high: 30_000 },
        detail:
          "A bachelor's starts near EUR 12,000 at the cheaper colleges and EUR 16,000 at universities. Medicine costs more.",
        basis: TYPICAL,
      },
      PG: { per_year: { low: 14_000, high: 31_780 }, basis: typicalAsOf("2026") },
      diploma: null,
    },
    living_funds: {
      label: "Living funds to show",
      amount: 10_000,
      detail: "On top of your tuition.",
      basis: ruleAsOf("2026"),
    },
    facts: [
      {
        label: "Tuition to pay before the visa",
        value: "In full, or at least EUR 6,000",
        detail:
          "Sources differ, and the lower figure comes from an older one. Plan for the full fee until your institute says otherwise.",
        basis: unsettledAsOf("2027-01"),
      },
    ],
  },
  visa: {
    name: "Long-stay study visa, then Stamp 2",
    fee: {
      label: "Visa fee",
      amount: 60,
      detail: "For a single entry. Multiple entry is EUR 100.",
      basis: ruleAsOf("2026"),
    },
    health_fee: null,
    facts: [{ label: "Registering after you arrive", value: "EUR 300", basis: TYPICAL }],
    steps: [
      {
        title: "Accept your offer and pay",
        detail: "Keep the receipt, and buy private medical insurance.",
      },
      { title: "Apply online on AVATS", detail: "Print and sign the summary that it gives you." },
      {
        title: "Hand in your documents",
        detail: "Include six months of bank statements and an account of any study gap.",
      },
      {
        title: "Register in Ireland",
        detail: "You receive Stamp 2, the permission to study and work part-time.",
      },
    ],
    documents: [
      common("passport", "The one that you will travel on."),
      {
        key: "avats_summary",
        label: "Signed AVATS summary",
        category: "visa",
        detail: "Printed from your online application.",
      },
      common("offer_letter", "Your letter of acceptance."),
      common("english_test", "Evidence that you can follow the course."),
      common("fee_receipt", "From your institute."),
      common("financial_evidence", "Six months of bank statements."),
      common("health_insurance", "A private policy."),
      {
        key: "gap_explanation",
        label: "Explanation of study gaps",
        category: "visa",
        detail: "What you did, with proof.",
        only_if: "You have a gap in your studies",
      },
      {
        key: "undertaking_to_return",
        label: "Undertaking to return",
        category: "visa",
        detail: "A signed promise to leave when your permission ends.",
      },
    ],
    basis: TYPICAL,
  },
  work: {
    during: {
      label: "While you study",
      value: "20 hours a week in term",
      detail: "40 hours from June to September, and from 15 December to 15 January.",
      basis: ruleAsOf("2026"),
    },
    after: {
      label: "After you graduate",
      value: "12 to 24 months",
      detail: "On Stamp 1G: 12 months after a bachelor's, and up to 24 after a master's.",
      basis: TYPICAL,
    },
    facts: [],
  },
  countries: [],
  official_links: [
    {
      label: "Irish Immigration Service",
      url: "https://www.irishimmigration.ie/coming-to-study-in-ireland/",
    },
  ],
};
