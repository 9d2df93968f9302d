import { saveQualification } from "@overseas/domain/eligibility/endpoints";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";

export const accessCases: AccessCase[] = [
  { endpoint: searchShortlist, guards: "nothing" },
  { endpoint: getShortlist, guards: "nothing" },
  {
    endpoint: saveShortlistItem,
    guards: "student",
    async arrange({ cast, student }) {
      await cast.institute();
      await student.call(saveQualification, {
        body: {
          education_level: "bachelors",
          grade_pct: 72,
          passing_year: 2025,
          english_test: "none",
          gap_years: 0,
          target_level: "PG",
        },
      });
      const { items } = await student.call(searchShortlist, {
        body: { destination: "uk", target_level: "PG", budget: 20_000 },
      });
      return { params: { id: items[0]?.id }, body: { saved: true } };
    },
  },
];
