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

async function servedAfterStoring(change) {
  const guide = structuredClone(firstExport[1]);
  change(guide);
  await platform.db
    .insert(editedGuides)
    .values({ destination: "uk", guide, updated_at: new Date().toISOString() });
  return (await served())[1];
}

afterEach(() => platform.db.delete(editedGuides));

test("a file of the first format imports with every sum, date and caution of today's guides", async () => {
  const essentials = ({ costs, visa, intakes, entry }) => ({
    sums: [costs.living_funds, visa.fee, visa.health_fee].map((sum) => sum && amountOf(sum)?.low),
    calendars: intakes.by_level,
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

test("a date that the operator changed is not contradicted by the built-in one", async () => {
  const { intakes } = await servedAfterStoring(
    (guide) => (guide.intakes.facts[0].value = "28 January 2027"),
  );
  expect(intakes.by_level).toEqual({});
});
