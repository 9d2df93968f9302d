import type { Guide } from "@overseas/domain/destinations/guide";
import { REVIEWED_ON, ruleAsOf, ruleFrom, TYPICAL, typicalAsOf, unsettledAsOf } from "./basis.ts";
import { common } from "./common-documents.ts";
import { TYPICAL_ASKS } from "./typical-asks.ts";

const FUNDS = "Living funds to show";
const AFTER = "Work after you graduate";
const ANY_FEE = {
  per_year: { low: 0, high: 20_000 },
  detail: "From free public universities in Germany to fee-charging ones elsewhere.",
  basis: TYPICAL,
};

export const europe: Guide = {
  destination: "europe",
  name: "Europe",
  tagline: "Low or no tuition, under many sets of rules",
  reviewed_on: REVIEWED_ON,
  overview: [
    "Europe is many systems. You apply to one country, and its own visa, funds and work rules apply. Most public universities in Germany charge no tuition, so living costs become the main expense.",
    "Pick the country first, because most add a step of their own before the visa: APS in Germany, Études en France, Universitaly in Italy. Ireland and the UK have their own pages.",
  ],
  changes: [
    {
      label: "France: living funds",
      value: "Raised from EUR 615 to EUR 877.50 a month",
      basis: ruleFrom("2026-08-01"),
    },
    {
      label: "Funds for 2027",
      value: "May rise",
      detail:
        "Several countries reset their sum each January. Confirm Germany's before you fill a blocked account.",
      basis: unsettledAsOf("2027-01"),
    },
  ],
  popular_courses: [
    "Mechanical engineering",
    "Automotive engineering",
    "Computing",
    "Data science",
    "Management",
  ],
  intakes: {
    starts: [
      {
        month: 9,
        main: true,
        months_ahead: { low: 6, high: 10 },
        note: "Most countries. Some courses begin in October.",
      },
      { month: 2, main: false, months_ahead: { low: 6, high: 10 }, note: "A smaller intake." },
      {
        month: 10,
        main: false,
        months_ahead: null,
        late_until: "2027-07-15",
        note: "Germany's winter semester.",
      },
      { month: 4, main: false, months_ahead: null, note: "Germany's summer semester." },
    ],
    by_level: {},
    basis: TYPICAL,
    facts: [
      {
        label: "Germany's own calendar",
        value: "October and April",
        detail:
          "Apply by about 15 July for October, and 15 January for April. Many master's courses close sooner.",
        basis: typicalAsOf("2026-11"),
      },
    ],
  },
  entry: {
    thresholds: {
      UG: {
        min_grade_pct: 60,
        min_ielts: 6,
        stricter: [
          {
            country: "Germany",
            min_grade_pct: 70,
            also: "a Studienkolleg year, a year of an Indian degree, or JEE Advanced",
          },
        ],
      },
      PG: { min_grade_pct: 60, min_ielts: 6.5 },
      diploma: { min_grade_pct: 55, min_ielts: 5.5 },
    },
    typical: TYPICAL_ASKS,
    basis: TYPICAL,
    facts: [],
  },
  costs: {
    tuition: { UG: ANY_FEE, PG: ANY_FEE, diploma: ANY_FEE },
    living_funds: {
      label: FUNDS,
      amount: { low: 7200, high: 13_569 },
      detail:
        "Twelve months, from EUR 600 a month in Spain to EUR 1,130.77 in the Netherlands. Germany wants a whole year's worth in a blocked account.",
      basis: ruleAsOf("2026"),
    },
    facts: [],
  },
  visa: {
    name: "A national student visa, from the country where you will study",
    fee: { label: "Visa fee", value: "Set by each country", basis: TYPICAL },
    health_fee: null,
    facts: [],
    steps: [
      {
        title: "Clear your country's own check",
        detail:
          "APS for Germany, Études en France, or Universitaly and CIMEA for Italy. Start this first.",
      },
      {
        title: "Get your letter of admission",
        detail:
          "Check whether the course is taught in English, and which proof of language it takes.",
      },
      {
        title: "Arrange funds and insurance",
        detail: "For Germany, open and fill the blocked account.",
      },
      {
        title: "Apply to that country's mission",
        detail: "For the Netherlands, the entry visa is called the MVV.",
      },
    ],
    documents: [
      common("passport", "The one that you will travel on."),
      common("offer_letter", "Your letter of admission."),
      common("english_test", "Or proof of the language that the course is taught in."),
      common("financial_evidence", "For the sum that your country sets."),
      common("health_insurance", "Valid in the country where you will study."),
      {
        key: "aps",
        label: "APS certificate",
        category: "visa",
        detail: "Confirms that your Indian qualifications are genuine.",
        only_if: "You will study in Germany",
      },
      {
        key: "blocked_account",
        label: "Blocked account confirmation",
        category: "visa",
        detail: "Shows a year's living funds, paid out monthly.",
        only_if: "You will study in Germany",
      },
    ],
    basis: typicalAsOf("2026-11"),
  },
  work: {
    during: {
      label: "While you study",
      value: "Part-time, by country",
      detail: "140 full days a year in Germany, and 964 hours in France.",
      basis: TYPICAL,
    },
    after: {
      label: "After you graduate",
      value: "12 to 18 months to find work",
      detail: "18 in Germany, and about 12 in France and the Netherlands.",
      basis: TYPICAL,
    },
    facts: [],
  },
  countries: [
    {
      name: "Germany",
      summary:
        "Tuition is mostly free, but Class XII alone does not admit you to a bachelor's. You need an APS certificate before the visa.",
      facts: [
        {
          label: "Entry to a bachelor's",
          value: "70% in Class XII",
          detail:
            "Then a Studienkolleg year, a year of an Indian degree, or JEE Advanced. One source reports this from winter 2026/27, so confirm it with APS.",
          basis: typicalAsOf("2026-11"),
        },
        {
          label: "Tuition",
          value: "None at most public universities",
          detail:
            "Baden-Württemberg charges EUR 1,500 a semester. TU Munich charges EUR 2,300 to 6,800 a semester from winter 2027/28.",
          basis: ruleAsOf("2026-11"),
        },
        {
          label: FUNDS,
          value: "EUR 11,904 a year, in a blocked account",
          detail: "That is EUR 992 a month.",
          basis: ruleAsOf("2026-11"),
        },
        {
          label: "Work while you study",
          value: "140 full or 280 half days a year",
          basis: TYPICAL,
        },
        { label: AFTER, value: "18 months to find a job", basis: TYPICAL },
      ],
    },
    {
      name: "France",
      summary: "You go through the Études en France procedure before the visa.",
      facts: [
        { label: FUNDS, value: "EUR 877.50 a month", basis: ruleFrom("2026-08-01") },
        { label: "Work while you study", value: "964 hours a year", basis: ruleAsOf("2026") },
        { label: AFTER, value: "About 12 months", basis: TYPICAL },
      ],
    },
    {
      name: "Netherlands",
      summary: "You enter on an MVV, and show more money than in the other countries here.",
      facts: [
        { label: FUNDS, value: "EUR 1,130.77 a month", basis: ruleAsOf("2026") },
        { label: AFTER, value: "About 12 months", basis: TYPICAL },
      ],
    },
    {
      name: "Italy",
      summary: "You pre-enrol on Universitaly, and CIMEA checks your qualifications.",
      facts: [{ label: FUNDS, value: "EUR 848.32 a month", basis: ruleAsOf("2026") }],
    },
    {
      name: "Elsewhere",
      summary: "The living funds to show in four more countries.",
      facts: [
        { label: "Belgium", value: "EUR 1,062 a month", basis: ruleAsOf("2026") },
        { label: "Finland", value: "EUR 800 a month", basis: ruleAsOf("2026") },
        { label: "Spain", value: "EUR 600 a month", basis: ruleAsOf("2026") },
        { label: "Sweden", value: "SEK 10,656 a month", basis: ruleAsOf("2026") },
      ],
    },
  ],
  official_links: [
    { label: "German missions in India", url: "https://india.diplo.de/in-en" },
    { label: "APS India", url: "https://aps-india.de/" },
    { label: "France-Visas", url: "https://france-visas.gouv.fr" },
    { label: "Netherlands: IND", url: "https://ind.nl" },
  ],
};
