import { orUnknown, readCity, readCode, textUpTo } from "../cells.ts";
import { phrases } from "../columns.ts";
import type { Columns } from "../columns.ts";
import { readDestination } from "./countries.ts";
import { FEE_COLUMNS } from "./fee-columns.ts";
import { readLevels } from "./levels.ts";
import { minimumScore, readMinimumGrade, readScores } from "./minimums.ts";
import { readFields } from "./subjects.ts";

const INSTITUTE = "institute|institution|university|uni|provider|college|school";
const COURSE = "course|program|programme";

/** These say which rows belong together or are wanted, and nothing of them is stored. */
const readNothing = (): undefined => undefined;

/** What is read only from a list of courses. */
export const COURSE_COLUMNS = {
  course: {
    headings: [],
    likely: [
      ...phrases(COURSE, "name|title|"),
      ...phrases("name of|name of the", COURSE),
      "degree name",
      "degree title",
    ],
    read: orUnknown(textUpTo(500)),
  },
  course_code: {
    headings: [],
    likely: [...phrases(COURSE, "code"), "CRICOS course code", "UCAS code"],
    read: readNothing,
  },
  course_id: { headings: [], likely: phrases(COURSE, "id|ref|no|number"), read: readNothing },
  institute_id: { headings: [], likely: phrases(INSTITUTE, "id"), read: readNothing },
  status: { headings: [], likely: phrases(COURSE, "status"), read: readNothing },
  expired: { headings: [], likely: ["is expired", "discontinued", "withdrawn"], read: readNothing },
} satisfies Columns;

export const INSTITUTE_COLUMNS = {
  code: {
    headings: ["institute code", "provider code", "id"],
    likely: ["CRICOS provider code", "UKPRN", ...phrases(INSTITUTE, "code")],
    example: "UK-001",
    read: readCode,
  },
  name: {
    headings: phrases("institute|institution|university", "|name"),
    likely: [
      ...phrases("name of|name of the|partner", INSTITUTE),
      ...phrases(INSTITUTE, "name|"),
      ...phrases(INSTITUTE, INSTITUTE, "|name"),
    ],
    required: true,
    example: "Example University",
    read: textUpTo(200),
  },
  destination: {
    headings: ["country"],
    likely: [
      "country name",
      "study destination",
      "destination country",
      ...phrases(INSTITUTE, "country"),
    ],
    required: true,
    example: "UK",
    read: readDestination,
  },
  city: {
    headings: ["town", "location"],
    likely: [
      ...phrases(`campus|location|${INSTITUTE}|postal address`, "city"),
      "city name",
      "campus location",
      "campus",
    ],
    required: true,
    example: "Leeds",
    read: readCity,
  },
  levels: {
    headings: ["level", "study levels", "levels of study"],
    likely: [
      ...phrases(`${COURSE}|degree|study|qualification|academic`, "level"),
      "level of study",
      "degree type",
      "degree",
      "award",
      "credential",
    ],
    example: "UG|PG",
    read: orUnknown(readLevels),
  },
  fields: {
    headings: ["field", "fields of study", "subjects", "courses", "programmes", "programs"],
    likely: [
      "field of study",
      "subject",
      "subject area",
      "study area",
      "area of study",
      "discipline",
      "major",
      ...phrases("field of education|field of education 1|", "broad field"),
      "field of education",
    ],
    example: "Computer Science|Business",
    read: orUnknown(readFields),
  },
  min_grade_pct: {
    headings: ["grade", ...phrases("min|minimum", "grade|percentage|%")],
    likely: [
      ...phrases("percentage|GPA|CGPA", "required|requirement|"),
      ...phrases("min|minimum|required", "marks|GPA|CGPA"),
    ],
    example: "60",
    read: orUnknown(readMinimumGrade),
  },
  min_ielts: minimumScore("IELTS", "6.5"),
  min_toefl: minimumScore("TOEFL", "88"),
  min_pte: minimumScore("PTE", "58"),
  min_english: {
    headings: ["english", "minimum english"],
    likely: phrases("english|english language|language", "requirement|requirements|proficiency"),
    read: orUnknown(readScores),
  },
  ...FEE_COLUMNS,
  ...COURSE_COLUMNS,
} satisfies Columns;
