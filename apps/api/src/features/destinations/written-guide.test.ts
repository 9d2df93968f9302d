import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { amountOf } from "@overseas/domain/destinations/first-year-cost";
import { afterEach, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";
import { replaceGuides } from "./service.ts";
import { editedGuides } from "./tables.ts";
// What `overseas destinations export` wrote before sums were numbers.
import firstExport from "./testing/first-export.json" with { type: "json" };

const server = await testServer();
const { platform } = server;
const student = await server.student();
const served = async () => (await student.call(listDestinations)).items;

async function servedAfterStoring(change, destination = "uk") {
  const isIt = (guide) => guide.destination === destination;
  const guide = structuredClone(firstExport.find(isIt));
  change(guide);
  await platform.db
    .insert(editedGuides)
    .values({ destination, guide, updated_at: new Date().toISOString() });
  return (await served()).find(isIt);
}

afterEach(() => platform.db.delete(editedGuides));

test("a file of the first format imports with every sum, date and caution of today's guides", async () => {
  const essentials = ({ costs, visa, intakes, entry }) => ({
    sums: [costs.living_funds, visa.fee, visa.health_fee].map((sum) => sum && amountOf(sum)?.low),
    exceptions: costs.living_funds.except_in,
    // The notes stay the file's own.
    calendars: Object.entries(intakes.by_level)
      .flatMap(([level, starts]) =>
        starts.map(({ note: _note, ...dates }) => ({ level, ...dates })),
      )
      .sort((a, b) => a.level.localeCompare(b.level)),
    typical: entry.typical,
  });
  await replaceGuides(platform, firstExport);
  const guides = await served();
  expect(guides.map(essentials)).toEqual(Object.values(BUILT_IN_GUIDES).map(essentials));
  expect((await replaceGuides(platform, guides)).changed).toEqual([]);
});

test("a stored guide is priced by the operator's own figures, and keeps their words", async () => {
  const { tagline, costs, visa } = await servedAfterStoring((guide) => {
    guide.tagline = "Our own line";
    guide.visa.fee.value = "GBP 600";
    guide.visa.facts[0].value = "GBP 800 a year";
    guide.costs.living_funds.value = "GBP 11,000, or 15,000 in London";
  });
  expect(tagline).toBe("Our own line");
  expect(visa).toMatchObject({ fee: { amount: 600 }, health_fee: { amount: 800 }, facts: [] });
  expect(amountOf(costs.living_funds)).toEqual({ low: 11_000, high: 15_000 });
  expect(costs.living_funds.detail).toContain(
    "GBP 11,000, or 15,000 in London. That is nine months",
  );
});

test.each(["GBP 1,300 a month", "GBP 1,300 for 1 months", "EUR 12,000", "Ask the branch"])(
  "living funds of %j stay in words, as unknown",
  async (value) => {
    const { costs } = await servedAfterStoring((guide) => (guide.costs.living_funds.value = value));
    expect([costs.living_funds.value, amountOf(costs.living_funds)]).toEqual([value, null]);
  },
);

test.each(["£600", "600 GBP", "GBP 600/-"])("a visa fee of %j is counted", async (value) => {
  const { visa } = await servedAfterStoring((guide) => (guide.visa.fee.value = value));
  expect(visa.fee.amount).toBe(600);
});

test("one sum for the whole UK leaves London's unknown", async () => {
  const { costs } = await servedAfterStoring(
    (guide) => (guide.costs.living_funds.value = "£11,000"),
  );
  expect(["Leeds", "Uxbridge"].map((city) => amountOf(costs.living_funds, city)?.low)).toEqual([
    11_000,
    undefined,
  ]);
});

test.each([
  [(visa) => (visa.fee.value = "GBP 600, plus 800 for IHS"), [1400, undefined]],
  [(visa) => Object.assign(visa.facts[0], { label: "NHS fee", value: "£800 a year" }), [558, 800]],
])("a health fee in the operator's own words is counted once (%#)", async (change, sums) => {
  const { visa } = await servedAfterStoring((guide) => change(guide.visa));
  expect([visa.fee.amount, visa.health_fee?.amount]).toEqual(sums);
});

test.each([
  ["By 6 pm on 13th Jan", "2027-01-13"],
  ["28 January 2027", undefined],
])("with a UCAS date of %j, a bachelor's still closes in January", async (value, day) => {
  const { intakes } = await servedAfterStoring((guide) => (guide.intakes.facts[0].value = value));
  const [{ months_ahead, closes_on }] = intakes.by_level.UG;
  expect([months_ahead.low, closes_on]).toEqual([8, day]);
});

test("every level keeps the operator's notes, added intakes and earlier deadlines", async () => {
  const march = {
    month: 3,
    main: false,
    months_ahead: { low: 4, high: 6 },
    note: "Partners only.",
  };
  const { intakes } = await servedAfterStoring(({ intakes: { starts } }) => {
    Object.assign(starts[0], { note: "See us first.", months_ahead: { low: 7, high: 12 } });
    starts.push(march);
  }, "usa");
  const { UG, PG } = intakes.by_level;
  expect(UG[0]).toMatchObject({ note: "See us first.", closes_on: "2027-01-15" });
  expect(PG[0]).toMatchObject({ note: "See us first.", months_ahead: { low: 7, high: 12 } });
  expect([UG.at(-1), PG.at(-1)]).toEqual([march, march]);
});

test.each([
  [1, "From 60%", 1],
  [0, "Expect 65 for IELTS 6.5", 0],
])("with Ireland's fact %d as %j, %d PTE caution stands", async (index, value, count) => {
  const { entry } = await servedAfterStoring(
    (guide) => (guide.entry.facts[index].value = value),
    "ireland",
  );
  expect(entry.typical.higher_scores).toHaveLength(count);
});
