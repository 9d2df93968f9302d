import { listBranches } from "@overseas/domain/branches/endpoints";
import { getChanges } from "@overseas/domain/changes/endpoints";
import { addInstitute } from "@overseas/domain/institutes/endpoints";
import { isNotNull } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import writeExcelFile from "write-excel-file/node";
import { branches } from "../../features/branches/tables.ts";
import { institutes } from "../../features/institutes/tables.ts";
import { testServer } from "../../testing/test-server.ts";
import { commandsOn, scratchFiles } from "./testing/run-command.ts";

const server = await testServer();
const { db } = server.platform;
const overseas = commandsOn(server.platform);
const file = scratchFiles();
const home = await server.branch({ name: "Surat" });
const counsellor = await server.counsellor({ branch_id: home.id });

const importInstitutes = (content, ...options) =>
  overseas("import", "institutes", file(content), ...options);
const stored = async () =>
  (await db.select().from(institutes).orderBy(institutes.name, institutes.code)).map(
    ({ id: _id, ...rest }) => rest,
  );

const HEADER =
  "code,name,destination,city,levels,fields,min_grade_pct,min_ielts,tuition_per_year,currency";
const NORTHFIELD = "UK-1,Northfield University,UK,Leeds,UG|PG,Business|Law,72,6.5,18500,GBP";
const GRUNAU = "DE-1,Grünau College,Europe,München,diploma,,,,,";
const CLEAN = [HEADER, NORTHFIELD, GRUNAU].join("\n");
const AS_STORED = [
  {
    code: "DE-1",
    name: "Grünau College",
    destination: "europe",
    city: "München",
    levels: ["diploma"],
    fields: [],
    min_grade_pct: null,
    min_english: {},
    tuition_per_year: null,
    currency: "EUR",
  },
  {
    code: "UK-1",
    name: "Northfield University",
    destination: "uk",
    city: "Leeds",
    levels: ["UG", "PG"],
    fields: ["Business", "Law"],
    min_grade_pct: 72,
    min_english: { IELTS: 6.5 },
    tuition_per_year: 18_500,
    currency: "GBP",
  },
];

beforeEach(async () => {
  await db.delete(institutes);
  await db.delete(branches).where(isNotNull(branches.code));
});

describe("a file as people save it", () => {
  test.each([
    ["clean", CLEAN],
    ["with a byte-order mark and CRLF", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}\r\n`],
    ["with semicolons and decimal commas", CLEAN.replaceAll(",", ";").replace("6.5", "6,5")],
    ["with tabs", CLEAN.replaceAll(",", "\t")],
    ["under a title", `sep=,\nOur "partners", by name; 2027\n,,,\n${CLEAN}`],
    ["with empty rows and columns", `${HEADER},,\n\n${NORTHFIELD},,\n,,, ,\n${GRUNAU}\n\n`],
    ["pasted together", [HEADER, NORTHFIELD, HEADER, GRUNAU, NORTHFIELD].join("\n")],
    [
      "with short headings",
      CLEAN.replace("fields", "Courses").replace("min_grade_pct", "Minimum %"),
    ],
    ["with decomposed accents", CLEAN.normalize("NFD")],
    [
      "in its own words and order",
      `Country,Annual Fee,CITY, University Name ,Level,Subjects,Min. grade (%),English,Code
       United Kingdom,"£18,500",LEEDS,Northfield\u00a0 University,Postgraduate & Bachelor's,"Business\nLaw",72%,IELTS 6.5,UK-1
       Germany,n/a,München,Grünau College,Diploma,-,TBC,,DE-1`,
    ],
  ])("%s", async (_, content) => {
    const { out, failed } = await importInstitutes(content);
    expect({ out, failed }).toEqual({
      out: "institutes: 2 added, 0 changed, 0 unchanged",
      failed: false,
    });
    expect(await stored()).toEqual(AS_STORED);
  });

  test("as a workbook, with a sheet for each country and a percent cell", async () => {
    const header = HEADER.split(",");
    const grade = { value: 0.72, format: "0%" };
    const northfield = [...NORTHFIELD.split(",").slice(0, 6), grade, 6.5, 18_500, "GBP"];
    const workbook = await writeExcelFile([
      { sheet: "Notes", data: [["Updated in January"]] },
      { sheet: "UK", data: [["Partners"], [], header, northfield] },
      { sheet: "Europe", data: [header, GRUNAU.split(",")] },
    ]).toBuffer();
    const { err } = await importInstitutes(workbook);
    expect(err).toBe("warning: Sheet Notes, skipped: no column is headed name");
    expect(await stored()).toEqual(AS_STORED);
  });

  test("in Excel's plain CSV, once its encoding is named", async () => {
    const bytes = Buffer.from(CLEAN.replace("18500", "£18500"), "latin1");
    expect((await importInstitutes(bytes)).err).toContain("--encoding windows-1252");
    await importInstitutes(bytes, "--encoding", "windows-1252");
    expect(await stored()).toEqual(AS_STORED);
  });
});

describe("a faulty file", () => {
  test("names each row, column and cause, and imports nothing", async () => {
    const { err, failed } = await importInstitutes(
      [
        "Partners",
        HEADER,
        NORTHFIELD,
        "",
        "A,,Narnia,Leeds,Lower,,750,6.3,12-15k,",
        "B,Hill College,UK,York,UG,,,,18,500,GBP",
        "C,Dale College,UK,York,UG,,,,€9000,GBP",
        "uk-1,Another,UK,York,UG,,,,,",
      ].join("\n"),
    );
    expect(failed).toBe(true);
    expect(err.split("\n")).toEqual([
      'error: Row 5, column "name" is empty: Fill it in',
      expect.stringContaining('Row 5, column "destination" has "Narnia": Use one of Australia, UK'),
      expect.stringContaining('Row 5, column "levels" has "Lower": Use UG, PG or diploma'),
      expect.stringContaining('Row 5, column "min_grade_pct" has "750": Give a percentage'),
      expect.stringContaining('Row 5, column "min_ielts" has "6.3": IELTS bands run'),
      expect.stringContaining('Row 5, column "tuition_per_year" has "12-15k": Give one yearly'),
      expect.stringContaining('Row 6, column 11: "GBP" is under no heading'),
      'error: Row 8, code: "uk-1" is also the code in row 3',
      "error: Row 7, currency: the fee is written in EUR, but this says GBP",
      "Nothing was imported. Fix the 9 errors and run it again.",
    ]);
    expect(await stored()).toEqual([]);
  });

  test.each([
    ["", "No column is headed: name, destination, city"],
    ["name,city\nA,B", "No column is headed: destination"],
    [HEADER, "There are no rows under the headings"],
    [`${HEADER}\n${GRUNAU}\nA,"Open,UK,Leeds\n${NORTHFIELD}`, "Row 3: a quotation mark"],
    ["name,city,town,destination\nA,B,C,UK", "a second column for city"],
    ["name,city,destination,fee\nA,B,UK,$9000", "$ could be several currencies"],
    ["name,city,destination\nA\u001b[2J,B,UK", 'has "A [2J": Remove its control codes'],
    ["PK\u0003\u0004 and no workbook", "The workbook cannot be read"],
  ])("%j is refused with its cause", async (content, cause) => {
    expect(await importInstitutes(content)).toMatchObject({
      failed: true,
      err: expect.stringContaining(cause),
    });
  });

  test("a cell that has swallowed the rows after it is refused", async () => {
    const { err } = await importInstitutes(`name,city,country,fee\nA,B,UK,"${"1,".repeat(1e5)}"`);
    expect(err).toContain("It is far too long");
  });

  test("a file that is not there is named", async () => {
    const { err } = await overseas("import", "institutes", "missing.csv");
    expect(err).toBe("There is no file at missing.csv");
  });
});

describe("importing again", () => {
  test("is found out by an app that was closed, if it changed anything", async () => {
    await importInstitutes(CLEAN);
    const before = (await counsellor.call(getChanges)).editions;
    const outdatedBy = async (...args) => {
      await importInstitutes(...args);
      const { editions } = await counsellor.call(getChanges);
      return Object.keys(editions).filter((topic) => editions[topic] !== before[topic]);
    };
    const renamed = CLEAN.replace("Northfield", "Southfield");
    expect(await outdatedBy(CLEAN)).toEqual([]);
    expect(await outdatedBy(renamed, "--dry-run")).toEqual([]);
    expect(await outdatedBy(renamed)).toEqual(
      expect.arrayContaining(["institutes", "applications", "caseload", "shortlist", "visits"]),
    );
  });

  test("changes only what differs, and a dry run changes nothing", async () => {
    await importInstitutes(CLEAN);
    expect((await importInstitutes(CLEAN)).out).toContain("0 added, 0 changed, 2 unchanged");

    const edited = `${CLEAN.replace("18500", "19000")}\n,New College,NZ,Otago,UG,,,,,`;
    const dry = await importInstitutes(edited, "--dry-run");
    expect(dry.out).toContain("Northfield University: tuition_per_year 18500 -> 19000");
    expect(dry.out).toContain("1 added, 1 changed, 1 unchanged");
    expect(await stored()).toEqual(AS_STORED);

    await importInstitutes(edited);
    expect((await importInstitutes(edited)).out).toContain("0 added, 0 changed, 3 unchanged");
  });

  test("saves all or none of a list that takes several batches, and finds it again", async () => {
    const rows = Array.from({ length: 2001 }, (_, index) => `College ${index},York,UK`);
    const list = ["name,city,country,fee", ...rows].join("\n");
    expect((await importInstitutes(`${list},$9000`)).failed).toBe(true);
    expect(await stored()).toEqual([]);
    await importInstitutes(list);
    expect((await importInstitutes(list)).out).toContain("0 added, 0 changed, 2001 unchanged");
  });

  test("keeps what the file has no column for, and forgets what it leaves empty", async () => {
    await importInstitutes(CLEAN);
    await importInstitutes("name,city,country,grade,TOEFL\nNorthfield University,leeds,UK,,88");
    expect((await stored())[1]).toEqual({
      ...AS_STORED[1],
      city: "leeds",
      min_grade_pct: null,
      min_english: { IELTS: 6.5, TOEFL: 88 },
    });
  });

  test("completes an institute that a counsellor added, and tells open apps", async () => {
    const { id } = await counsellor.call(addInstitute, {
      body: { name: "northfield university", city: "Leeds", destination: "uk" },
    });
    const socket = await counsellor.listen();
    expect((await importInstitutes(CLEAN)).out).toContain("1 added, 1 changed");
    expect(await db.select().from(institutes)).toContainEqual({ id, ...AS_STORED[1] });
    await expect.poll(() => socket.events[0]?.topics).toContain("institutes");
    socket.close();
  });

  test("keeps namesakes apart by their codes, and will not guess between them", async () => {
    const twins = "code,name,city,destination\nA,Twin,York,UK\nB,Twin,York,UK";
    expect((await importInstitutes(twins)).out).toContain("2 added");
    expect((await importInstitutes(twins)).out).toContain("2 unchanged");
    const { err } = await importInstitutes("name,city,destination\nTwin,York,UK");
    expect(err).toContain('"A" and "B" share this name and city');
  });
});

test("points out an implausible fee and a foreign currency, and keeps a real zero", async () => {
  const { err, failed } = await importInstitutes(`name,city,destination,fee
    A,Perth,Australia,"$1,500,000"
    B,Bern,Switzerland,CHF 1'460
    C,Bonn,Germany,0`);
  expect(failed).toBe(false);
  expect(err.split("\n")).toEqual([
    "warning: Row 2, tuition_per_year: AUD 1,500,000 a year is implausible for A",
    'warning: Row 3, currency: budgets there are in EUR, so shortlists will not compare this CHF fee until "overseas rates set" gives its rate',
  ]);
  expect((await stored()).map((row) => row.tuition_per_year)).toEqual([1_500_000, 1460, 0]);
});

test.each(["branches", "institutes"])("the %s template imports as it is", async (kind) => {
  const template = await overseas("template", kind);
  expect(await overseas("import", kind, file(template.out))).toEqual({
    out: `${kind}: 1 added, 0 changed, 0 unchanged`,
    err: "",
    failed: false,
  });
});

describe("branches", () => {
  const HEADINGS = "Code;Branch;Address;City;Latitude;Longitude;Phone no.;Timings;Time zone";
  const importBranches = (row) => overseas("import", "branches", file(`${HEADINGS}\n${row}`));

  test("are read as typed, and served", async () => {
    await importBranches(
      `KOC;Kochi;"4 MG Road,\nRavipuram";KOCHI;9°55'52.3"N;76,2673;098470 12345;Mon-Sat;`,
    );
    expect((await counsellor.call(listBranches)).items[0]).toMatchObject({
      name: "Kochi",
      address: "4 MG Road, Ravipuram",
      city: "Kochi",
      lat: expect.closeTo(9.9312, 4),
      lng: 76.2673,
      phone: "+919847012345",
      time_zone: "Asia/Kolkata",
    });
  });

  test("keep their other names until a file with that column changes them", async () => {
    const row = "KOC;Kochi;MG Road;Kochi;9.93;76.26;098470 12345;Mon-Sat;";
    const withNames = (names) =>
      overseas("import", "branches", file(`${HEADINGS};Other names\n${row};${names}`));
    const otherNames = async () => (await counsellor.call(listBranches)).items[0].other_names;
    await withNames("Cochin, Ernakulam");
    await importBranches(row);
    expect(await otherNames()).toEqual(["Cochin", "Ernakulam"]);
    await withNames("");
    expect(await otherNames()).toEqual([]);
  });

  test("need a real place, number and time zone", async () => {
    const { err } = await importBranches("KOC;Kochi;MG Road;Kochi;99312;0;12345;Mon-Sat;IST");
    expect(err.match(/(?<=column ")[^"]+/g)).toEqual([
      "Latitude",
      "Longitude",
      "Phone no.",
      "Time zone",
    ]);
  });
});
