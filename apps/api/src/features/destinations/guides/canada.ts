import type { Guide } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, ruleFrom, TYPICAL, typicalAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

export const canada: Guide = {
  destination: "canada",
  name: "Canada",
  tagline: "Three intakes, and three years' work after a master's",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Universities and colleges take students in September, and many in January and May too. Besides an offer, most applicants need a letter from the province (PAL) before they can apply for a study permit. Master's and PhD students at public institutions are spared it.",
    "Choose the course with the work permit in mind. A master's earns three years, while a college diploma earns a permit only if its field is on the government's list.",
  ],
  changes: [
    {
      label: "Living funds",
      value: "Raised from CAD 22,895 to CAD 23,448",
      basis: ruleFrom("2026-09-01"),
    },
    {
      label: "Provincial letter (PAL)",
      value: "Not needed for a public master's or PhD",
      basis: ruleFrom("2026-01-01"),
    },
  ],
  popular_courses: [
    "Computing",
    "Business",
    "Analytics",
    "Engineering",
    "Health care",
    "Supply chain",
  ],
  intakes: {
    starts: [
      {
        month: 9,
        main: true,
        months_ahead: { low: 6, high: 9 },
        note: "Fall, with the most courses.",
      },
      {
        month: 1,
        main: false,
        months_ahead: { low: 6, high: 9 },
        note: "Winter, at many institutes.",
      },
      {
        month: 5,
        main: false,
        months_ahead: { low: 6, high: 9 },
        note: "Spring, also at many institutes.",
      },
    ],
    by_level: {},
    basis: typicalAsOf("2026-11"),
    facts: [],
  },
  entry: {
    thresholds: {
      UG: { min_grade_pct: 65, min_ielts: 6.5 },
      PG: { min_grade_pct: 65, min_ielts: 6.5 },
      diploma: { min_grade_pct: 55, min_ielts: 6 },
    },
    typical: { ...TYPICAL_ASKS, max_backlogs: 5 },
    basis: TYPICAL,
    facts: [
      {
        label: "Selective universities",
        value: "75%, and IELTS 7.0 for a master's",
        basis: TYPICAL,
      },
      {
        label: "English for the permit",
        value: "No national minimum",
        detail: "Your institute's own requirement is the one to meet.",
        basis: ruleAsOf("2026-11"),
      },
    ],
  },
  costs: {
    tuition: {
      UG: { per_year: { low: 25_000, high: 60_000 }, basis: TYPICAL },
      PG: { per_year: { low: 18_000, high: 45_000 }, basis: TYPICAL },
      diploma: { per_year: { low: 15_000, high: 22_000 }, basis: TYPICAL },
    },
    living_funds: {
      label: "Living funds to show",
      amount: 23_448,
      except_in: [
        { places: ["Quebec", "QC", "Montreal", "Laval", "Gatineau", "Sherbrooke"], amount: null },
      ],
      detail: "Add your first year's tuition and your travel. Quebec sets its own sum.",
      basis: ruleFrom("2026-09-01"),
    },
    facts: [
      {
        label: "Guaranteed Investment Certificate (GIC)",
        value: "Accepted, but not required",
        detail:
          "It is one proof of funds among several. The Student Direct Stream, which required it, ended in 2024.",
        basis: ruleAsOf("2025"),
      },
    ],
  },
  visa: {
    name: "Study permit",
    fee: {
      label: "Permit fee",
      amount: 235,
      detail: "CAD 150 for the permit, and CAD 85 for biometrics.",
      basis: ruleAsOf("2026-11"),
    },
    health_fee: null,
    facts: [],
    steps: [
      {
        title: "Get your letter of acceptance",
        detail: "It must come from a designated learning institution.",
      },
      {
        title: "Ask your institute for the PAL",
        detail:
          "Skip this for a master's or PhD at a public institution. For Quebec, apply for a CAQ.",
      },
      {
        title: "Apply online",
        detail: "Attach your funds, and a letter that explains your study plan.",
      },
      {
        title: "Give biometrics",
        detail: "Take the medical examination too, if it is required of you.",
      },
    ],
    documents: [
      common("passport", "The one that you will travel on."),
      common("photo", "Recent, in the size that the form asks for."),
      common("offer_letter", "The letter of acceptance (LOA) from a designated institution."),
      {
        key: "pal",
        label: "Provincial attestation letter (PAL or TAL)",
        category: "visa",
        detail: "Confirms that the province or territory has a place for you.",
        only_if: "You are not taking a master's or PhD at a public institution",
      },
      common("financial_evidence", "A GIC, bank statements or an education loan."),
      common(
        "statement_of_purpose",
        "Called the letter of explanation: why this course, and why Canada.",
      ),
      { ...common("medical", "From an approved physician."), only_if: "You are asked for it" },
      {
        key: "caq",
        label: "Quebec Acceptance Certificate (CAQ)",
        category: "visa",
        detail: "The province's own approval.",
        only_if: "You will study in Quebec",
      },
    ],
    basis: typicalAsOf("2026-11"),
  },
  work: {
    during: {
      label: "While you study",
      value: "24 hours a week off campus",
      basis: ruleAsOf("2026-02"),
    },
    after: {
      label: "After you graduate",
      value: "1 to 3 years; 3 after a master's",
      detail: "On the Post-Graduation Work Permit (PGWP).",
      basis: ruleAsOf("2026-02"),
    },
    facts: [
      {
        label: "Conditions of the PGWP",
        value: "English at CLB 7, or CLB 5 after college",
        detail: "A course that is not a degree must also be in a listed field.",
        basis: ruleFrom("2024-11-01"),
      },
    ],
  },
  countries: [],
  official_links: [
    {
      label: "Immigration, Refugees and Citizenship Canada",
      url: "https://www.canada.ca/en/immigration-refugees-citizenship/services/study-canada/study-permit.html",
    },
  ],
};
