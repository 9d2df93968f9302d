import { beforeEach, describe, expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { institutes } from "../../features/institutes/tables.ts";
import { testServer } from "../../testing/test-server.ts";
import { commandsOn, scratchFiles } from "./testing/run-command.ts";

const { platform } = await testServer();
const overseas = commandsOn(platform);
const file = scratchFiles();
await overseas("rates", "set", "GBP=120", "USD=90");

const IN_YORK = ["--destination", "UK", "--city", "York"];

const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

async function imported(content, ...options) {
  const bytes = typeof content === "string" ? content : await workbook(content);
  const printed = await overseas("import", "institutes", file(bytes), ...options);
  const all = await platform.db.select().from(institutes).orderBy(institutes.name);
  return { ...printed, all, first: all[0] };
}

beforeEach(() => platform.db.delete(institutes));

const PARTNER = {
  Courses: [
    ["University_ID", "University_Name", "Course_Name", "Course_Code", "Degree_Level"],
    ["U1", "Ouse University", "BA (Hons) Marketing with Placement", "O-1", "Bachelors"],
    ["U1", "Ouse University", "MSc Robotics", "O-2", "Masters"],
    ["U1", "Ouse University", "PGCert Nursing", "O-3", "Postgraduate Certificate"],
    ["U1", "Ouse University", "MPhil/PhD Music", "O-4", "Postgraduate"],
  ],
  Fees: [
    ["Course_Code", "Tuition_Fee_Local", "Tuition_Fee_International"],
    ["O-4", 5000, 40_000],
    ["O-3", 9000, 21_000],
    ["O-1", 9000, 15_000],
    ["O-2", 9000, 19_000],
  ],
  Entry: [
    ["Course_Code", "Minimum_GPA", "IELTS_Writing", "IELTS_Overall"],
    ["O-1", "96 UCAS points", 5, 6],
    ["O-2", "2.2/4.0", 5.5, 6.5],
  ],
};

describe("a consultancy's workbook", () => {
  test("folds into one institute, and again changes nothing", async () => {
    const { all, out, err } = await imported(PARTNER, ...IN_YORK);
    expect(all).toEqual([
      {
        id: expect.any(String),
        code: null,
        name: "Ouse University",
        destination: "uk",
        city: "York",
        levels: ["UG", "PG"],
        fields: ["Marketing", "Nursing", "Robotics"],
        min_grade_pct: null,
        min_english: { IELTS: 6.5 },
        tuition_per_year: 19_000,
        currency: "GBP",
      },
    ]);
    expect(out).toContain("skipped: 1 row for doctorates");
    expect(err).toMatch(
      /Entry, row 2, column "Minimum_GPA" has "96 UCAS points": left unknown.*Likewise in row 3/,
    );
    expect((await imported(PARTNER, ...IN_YORK)).out).toContain("0 changed, 1 unchanged");
  });

  test("shows in a dry run how each heading was read", async () => {
    const { all, out } = await imported(PARTNER, ...IN_YORK, "--dry-run");
    expect(out).toContain('Sheet Fees, "Tuition_Fee_International" -> tuition_per_year');
    expect(out).toContain('Sheet Fees, "Tuition_Fee_Local" -> ignored (a fee for local students)');
    expect(out.match(/^heading: /gm)).toHaveLength(12);
    expect(all).toEqual([]);
  });

  test("warns of a repeated code, and joins its rows in order", async () => {
    const Courses = [...PARTNER.Courses, ["U1", "Ouse University", "MBA", "O-4", "Masters"]];
    const Fees = [...PARTNER.Fees, ["O-4", 9000, 17_000], ["O-9", 1, 1]];
    const { first, err } = await imported({ Courses, Fees }, ...IN_YORK);
    expect(err).toContain(
      'Sheet Courses, row 6, column "Course_Code" has "O-4": the code is repeated',
    );
    expect(err).toContain('"O-9": no course has it');
    expect(first.tuition_per_year).toBe(18_000);
  });

  test("gives only the picked sheets' figures", async () => {
    const { first } = await imported(PARTNER, ...IN_YORK, "--sheet", "courses", "--sheet", "Entry");
    expect(first).toMatchObject({ tuition_per_year: null, min_english: { IELTS: 6.5 } });
  });

  test.each([
    [
      [],
      /headed: destination, city\n.*"University_ID", "University_Name".*\n.*--destination.*\n.*--city.*--column city=/,
    ],
    [["--destination", "Narnia"], /--destination "Narnia": Use one of/],
    [["--sheet", "Costs"], /no "Costs". The file has "Courses", "Fees", "Entry"/],
    [["--column", "fee=Cost"], /no column is headed "Cost"\nSheet Courses has the headings/],
    [["--column", "colour=Course_Name"], /"colour" is none of ours: code, name/],
  ])("with %j says what would do", async (options, advice) => {
    expect(await imported(PARTNER, ...options)).toMatchObject({
      failed: true,
      err: expect.stringMatching(advice),
    });
  });

  test("with merged cells, headings on two rows and a sheet for each country", async () => {
    const sheet = (name, city) => [
      ["ID", "University", "Campus", "Programme", "Tuition fee", null, "IELTS", null],
      [null, null, null, null, "Home", "Overseas", "Writing", "Overall"],
      [1, name, city, "BSc Physics", 9000, 20_000, 5.5, 6],
      [2, null, null, "Graduate Diploma in Law", 9000, 22_000, 6, 7, null, "Ask Priya"],
    ];
    const { all, out } = await imported({
      UK: sheet("Ouse", "York"),
      Canada: sheet("Bow", "Calgary"),
      Japan: sheet("Yodo", "Osaka"),
    });
    const figures = {
      code: null,
      levels: ["UG", "PG"],
      tuition_per_year: 21_000,
      min_english: { IELTS: 6.5 },
    };
    expect(all).toMatchObject([
      { name: "Bow", destination: "canada", currency: "CAD", ...figures },
      { name: "Ouse", destination: "uk", currency: "GBP", ...figures },
    ]);
    expect(out).toContain("skipped: 2 rows in other countries (Japan)");
  });

  test("with a sheet of universities, and sheets of courses that reuse their numbers", async () => {
    const headings = ["university_id", "course_id", "course_name", "fee"];
    const { all } = await imported({
      Universities: [
        ["university_id", "name", "city", "country"],
        [1, "Ouse", "York", "UK"],
        [2, "Wear", "Durham", "UK"],
      ],
      UG: [headings, [1, 1, "BA History", 14_000]],
      PG: [headings, [1, 1, "MA Film", 18_000]],
    });
    expect(all).toMatchObject([
      { name: "Ouse", levels: ["UG", "PG"], tuition_per_year: 16_000 },
      { name: "Wear", levels: [], tuition_per_year: null },
    ]);
  });
});

describe("a register", () => {
  const titled = (...rows) => [["Register"], ["Report generated on Monday"], ...rows];
  const provider = ["CRICOS Provider Code", "Institution Name"];
  const swan = ["001A", "Swan Institute"];
  const food = "11 - Food, Hospitality and Personal Services";
  const REGISTER = {
    Purpose: titled(),
    Institutions: titled(
      [...provider, "Postal Address City"],
      [...swan, "PERTH"],
      ["002B", "Swan School", "PERTH"],
    ),
    Courses: titled(
      [
        ...provider,
        "CRICOS Course Code",
        "Course Name",
        "Field of Education 1 Broad Field",
        "Course Level",
        "Duration (Weeks)",
        "Tuition Fee",
        "Non Tuition Fee",
        "Expired",
      ],
      [...swan, "1", "Diploma of Cookery", food, "Diploma", 104, 30_000, 900, "No"],
      [...swan, "2", "Bachelor of Tourism", food, "Bachelor Degree", 156, 75_000, 900, "No"],
      [
        ...swan,
        "3",
        "Graduate Certificate in Tourism",
        food,
        "Graduate Certificate",
        26,
        14_000,
        0,
        "No",
      ],
      [...swan, "4", "Master of Wine", food, "Masters Degree (Coursework)", 52, 90_000, 0, "Yes"],
      [...swan, "5", "Diploma of Cookery", food, "Diploma", 4, 9000, 0, "No"],
      [
        "002B",
        "Swan School",
        "6",
        "Years 1 to 6",
        null,
        "Primary School Studies",
        312,
        60_000,
        0,
        "No",
      ],
    ),
    "Course Locations": titled(
      [...provider, "CRICOS Course Code", "Location City"],
      [...swan, "1", "ALBANY"],
      [...swan, "1", "BROOME"],
    ),
  };

  test.each([[[]], [["--sheet", "Courses", "--column", "tuition_per_year=Tuition Fee"]]])(
    "with %j gives a year's fee for the courses on offer",
    async (options) => {
      const { all, out } = await imported(REGISTER, "--destination", "Australia", ...options);
      expect(all).toMatchObject([
        {
          code: "001A",
          city: "Perth",
          levels: ["UG", "PG", "diploma"],
          fields: ["Food, Hospitality and Personal Services", "Cookery", "Tourism"],
          tuition_per_year: 25_000,
          currency: "AUD",
        },
      ]);
      expect(out).toContain("skipped: 1 row for expired courses");
      expect(out).toContain("skipped: 1 row at other levels (Primary School Studies)");
    },
  );
});

test("a data set of many countries is converted, and free stays free", async () => {
  const { all, out } =
    await imported(`Country,City,University,Program,Level,Duration_Years,Tuition_USD,Visa_Fee_USD
    UK,York,Ouse,Robotics,Master,1,30000,700
    UK,York,Ouse,Law,Bachelor,3,26000,700
    South Korea,Seoul,Han,Law,Master,2,₩5000,30
    Multiple locations,Online,Everywhere,Law,Master,2,5000,30
    Germany,Bonn,Rhein,Physics,Master,2,0,80`);
  expect(all).toMatchObject([
    { name: "Ouse", levels: ["UG", "PG"], tuition_per_year: 21_000, currency: "GBP" },
    { name: "Rhein", destination: "europe", tuition_per_year: 0, currency: "EUR" },
  ]);
  expect(out).toContain(
    "1 row in other countries (South Korea)\nskipped: 1 row with no destination",
  );
});

test("headings of the operator's naming are read, and rows that differ in subject fold", async () => {
  const columns = ["name=Hochschule", "fields=Fach", "fee=Gebühr"].flatMap((pair) => [
    "--column",
    pair,
  ]);
  const { all } = await imported(
    "Hochschule;Fach;Gebühr\nOuse;Law;12000\nOuse;MSc Physics;14000",
    ...IN_YORK,
    ...columns,
  );
  expect(all).toMatchObject([{ fields: ["Law", "Physics"], tuition_per_year: 13_000 }]);
});

test("a list of institutes skips and doubts in the same way, and keeps its own currency", async () => {
  const { all, out, err } = await imported(
    `name,country,city,levels,grade,fee
    Aire,UK,Leeds,UG|PhD,3.2,USD 20000
    Ouse,,,PG Diploma,2:2 or equivalent,Varies
    Wear,UK,Durham,PhD,,
    Yodo,Japan,Osaka,UG,,`,
    ...IN_YORK,
  );
  expect(all).toMatchObject([
    {
      city: "Leeds",
      levels: ["UG"],
      min_grade_pct: null,
      tuition_per_year: 20_000,
      currency: "USD",
    },
    { city: "York", levels: ["PG"], min_grade_pct: null, tuition_per_year: null },
  ]);
  expect(err.match(/left unknown/g)).toHaveLength(3);
  expect(out.match(/skipped: 1 row/g)).toHaveLength(2);
});

describe.each([
  ["a course", "University;Course", "Ouse;MSc Physics"],
  ["an institute", "University", "Ouse"],
])("the figures of %s", (_, headings, cells) => {
  const read = async (more, values) =>
    (await imported(`${headings};${more}\n${cells};${values}`, ...IN_YORK)).first;

  test.each([
    ["Fee;International fee", "9000;18000", 18_000],
    ["Fee (Home);Fee (Non-EU)", "9000;18000", 18_000],
    ["annualTuitionFee", "£18,000 per year", 18_000],
    ["Fee", "1.8e+04", 18_000],
    ["Total tuition;Duration", "27000;1 year, 6 months", 18_000],
    ["Fee;Duration (years)", "54,000 total;3", 18_000],
    ["Annual fee;Duration (weeks)", "18000;104", 18_000],
    ["Fee;Fee basis;Duration", "36000;Full course;24 months", 18_000],
    ["Total tuition;Duration", "54000;3-4 years", null],
    ["Fee (total)", "54000", null],
    ["Course fee;Duration", "54000;3 years", null],
    ["Fee (Home)", "9000", null],
    ["Domestic tuition", "9000", null],
    ["Fee;Student type", "9000;Home", null],
    ["Fee (per semester)", "9000", null],
    ["Fee", "9,000 per semester", null],
    ["Fee;Fee period", "9000;Semester", null],
    ["Application fee;Non tuition fee", "2000;3000", null],
  ])("%s of %s is a year's fee of %s", async (more, values, fee) => {
    expect((await read(more, values)).tuition_per_year).toBe(fee);
  });

  test.each([
    ["IELTS (Writing);IELTS no band less than;IELTS min band", "5.5;5.5;5.5", {}],
    ["IELTS min;IELTS overall", "5.5;6.5", { IELTS: 6.5 }],
    ["IELTS", "6.5 (no band below 6.0)", { IELTS: 6.5 }],
    ["IELTS", "5.5 in each band, 6.5 overall", { IELTS: 6.5 }],
    ["IELTS", "Overall 6.5 with 7 in writing", { IELTS: 6.5 }],
    ["IELTS", "6.0 in each band", {}],
    ["IELTS", "6.0 (writing), 5.5 (speaking)", {}],
    ["IELTS", "6.0-7.0", {}],
    ["English", "IELTS writing 6.0 overall 6.5 or TOEFL iBT 88", { IELTS: 6.5, TOEFL: 88 }],
    ["English", '{"IELTS":6.5,"PTE":58}', { IELTS: 6.5, PTE: 58 }],
    ["English requirements", "IELTS speaking 6", {}],
  ])("%s of %s is an overall %j", async (more, values, scores) => {
    expect((await read(more, values)).min_english).toEqual(scores);
  });
});

test.each([
  ["Tuition 2026/27 (USD)", "$24,000", 18_000, "GBP"],
  ["Fee (INR lakhs)", "21.6", 18_000, "GBP"],
  ["Fee", "24,000 USD / year", 18_000, "GBP"],
  ["Tuition_JPY", "3000000", 3_000_000, "JPY"],
  ["Fee", "$24,000", null, "GBP"],
])("a course's %s of %s is %s %s", async (heading, cell, tuition_per_year, currency) => {
  const { first } = await imported(`University;Course;${heading}\nOuse;Law;${cell}`, ...IN_YORK);
  expect(first).toMatchObject({ tuition_per_year, currency });
});
