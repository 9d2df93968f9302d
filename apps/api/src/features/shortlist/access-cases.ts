import { saveQualification } from "@overseas/domain/eligibility/endpoints";
import {
  getShortlist,
  saveShortlistItem,
  searchShortlist,
} from "@overseas/domain/shortlist/endpoints";
import type { AccessCase } from "../../testing/access-case.ts";
import { GRADUATE } from "../eligibility/testing/graduate.ts";

const SEARCH = { destination: "uk", target_level: "PG", budget: 20_000 } as const;

export const accessCases: AccessCase[] = [
  {
    endpoint: searchShortlist,
    guards: "student",
    async arrange({ student }) {
      await student.call(saveQualification, { body: GRADUATE });
      return { body: { ...SEARCH, student_id: student.id } };
    },
  },
  {
    endpoint: getShortlist,
    guards: "student",
    arrange: ({ student }) => ({ query: { student_id: student.id } }),
  },
  {
    endpoint: saveShortlistItem,
    guards: "student",
    async arrange({ cast, student }) {
      await cast.institute();
      await student.call(saveQualification, { body: GRADUATE });
      const { items } = await student.call(searchShortlist, { body: SEARCH });
      return { params: { id: items[0]?.id }, body: { saved: true } };
    },
  },
];
