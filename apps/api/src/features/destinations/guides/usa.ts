import type { Guide, Intake } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, TYPICAL, typicalAsOf, unsettledAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

const FALL: Intake = {
  month: 8,
  main: true,
  months_ahead: { low: 6, high: 9 },
  note: "Fall, the main intake. Some courses begin in September.",
};
const SMALLER_INTAKES: Intake[] = [
  {
    month: 1,
    main: false,
    months_ahead: null,
    note: "Spring, with fewer courses. Each university sets its date.",
  },
  { month: 5, main: false, months_ahead: null, note: "Summer, a small intake." },
];

export const usa: Guide = {
  destination: "usa",
  name: "United States",
  tagline: "Up to three years of work for STEM graduates",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Each university sets its own deadlines, tests and fees, and the spread is wide: a community college can cost a fraction of a private university. Begin 12 to 18 months before you want to start.",
    "The visa is decided at an interview. There is no national sum to show; you prove the first-year cost that your university prints on your I-20.",
  ],
  changes: [
    {
      label: "Length of stay",
      value: "A 4-year cap may apply",
      detail:
        "A rule that limits admission to 4 years, and cuts the grace period after study from 60 days to 30, cleared White House review on 17 June 2026. We could not confirm whether it is in force.",
      basis: unsettledAsOf("2026-06"),
    },
    {
      label: "Visa integrity fee",
      value: "USD 250 may be added",
      detail: "The fee is law, but it is not confirmed that it is being collected. Budget for it.",
      basis: unsettledAsOf("2026-11"),
    },
  ],
  popular_courses: ["Computer science", "Data science", "Engineering", "Business analytics", "MBA"],
  intakes: {
    starts: [FALL, ...SMALLER_INTAKES],
    by_level: {
      UG: [
        { ...FALL, months_ahead: { low: 7, high: 9 }, closes_on: "2027-01-15" },
        ...SMALLER_INTAKES,
      ],
      PG: [{ ...FALL, months_ahead: { low: 6, high: 8 } }, ...SMALLER_INTAKES],
    },
    basis: typicalAsOf("2026-11"),
    facts: [
      {
        label: "Bachelor's deadlines for fall",
        value: "About 1 November (early), 1-15 January (regular)",
        basis: typicalAsOf("2026-11"),
      },
      {
        label: "Master's deadlines for fall",
        value: "December to February",
        basis: typicalAsOf("2026-11"),
      },
    ],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 60, min_ielts: 6 },
      PG: { min_grade_pct: 60, min_ielts: 6.5 },
      diploma: { min_grade_pct: 55, min_ielts: 5.5 },
    },
    typical: TYPICAL_ASKS,
    basis: TYPICAL,
    facts: [
      {
        label: "Selective universities",
        value: "70%, and IELTS 7.0 for a master's",
        basis: TYPICAL,
      },
      {
        label: "Three-year degrees",
        value: "Not accepted everywhere",
        detail:
          "Some master's courses want a four-year bachelor's. With a BA, BCom or BSc, ask before you pay to apply.",
        basis: TYPICAL,
      },
    ],
  },
  costs: {
    tuition: {
      UG: {
        per_year: { low: 10_900, high: 55_900 },
        detail:
          "In 2022-23 the middle fee was USD 20,200 at public universities (out of state) and USD 33,100 at private ones.",
        basis: typicalAsOf("2023"),
      },
      PG: { per_year: { low: 20_000, high: 60_000 }, basis: TYPICAL },
      diploma: {
        per_year: { low: 5300, high: 14_200 },
        detail: "The diploma figures are for two-year public colleges.",
        basis: typicalAsOf("2023"),
      },
    },
    living_funds: {
      label: "Living funds to show",
      value: "The first-year cost on your I-20",
      detail: "It covers tuition and living, and differs by university and city.",
      basis: TYPICAL,
    },
    facts: [],
  },
  visa: {
    name: "F-1 student visa",
    fee: {
      label: "Visa fee",
      amount: 535,
      detail: "USD 185 for the application, and USD 350 for SEVIS.",
      basis: ruleAsOf("2026-11"),
    },
    health_fee: null,
    facts: [{ label: "Social media", value: "Your accounts may be screened", basis: TYPICAL }],
    steps: [
      {
        title: "Get your I-20",
        detail: "Once admitted, show the university that you can fund the first year.",
      },
      { title: "Pay the SEVIS fee", detail: "Use the number on your I-20, and keep the receipt." },
      {
        title: "Fill in the DS-160",
        detail: "Pay the visa fee and book your appointments straight away.",
      },
      {
        title: "Attend the interview",
        detail: "Be ready to say why this course, who is paying, and what you will do afterwards.",
      },
    ],
    documents: [
      common("passport", "The one that you entered on the DS-160."),
      {
        key: "i20",
        label: "Form I-20",
        category: "visa",
        detail: "Your university's certificate of your place and its cost.",
      },
      {
        key: "ds160",
        label: "DS-160 confirmation",
        category: "visa",
        detail: "The page that you get on submitting the form.",
      },
      {
        key: "sevis_receipt",
        label: "SEVIS fee receipt",
        category: "visa",
        detail: "Paid before the interview.",
      },
      common("offer_letter", "Your letter of admission."),
      common(
        "financial_evidence",
        "Bank statements or a loan sanction that cover the I-20's figure.",
      ),
      {
        key: "sponsor_affidavit",
        label: "Sponsor's affidavit",
        category: "visa",
        detail: "A signed promise to fund you.",
        only_if: "Someone else is paying",
      },
      common("transcripts", "Take the originals to the interview."),
      common("english_test", "With your GRE, GMAT or SAT report, if you sat one."),
    ],
    basis: typicalAsOf("2026-11"),
  },
  work: {
    during: {
      label: "While you study",
      value: "20 hours a week, on campus",
      detail:
        "Training off campus that is part of your course (CPT) opens after one academic year.",
      basis: TYPICAL,
    },
    after: {
      label: "After you graduate",
      value: "12 months, and 24 more for STEM",
      detail: "Through Optional Practical Training (OPT), in work related to your degree.",
      basis: typicalAsOf("2024"),
    },
    facts: [],
  },
  countries: [],
  official_links: [
    {
      label: "US Department of State",
      url: "https://travel.state.gov/content/travel/en/us-visas/study/student-visa.html",
    },
  ],
};
