import { sampleStep } from "@overseas/domain/applications/testing/sample-step";
import { MOMENT, sampleOffer } from "@/features/applications/testing/sample-application";
import { SAMPLE_DESTINATIONS } from "@/features/destinations/testing/sample-destinations";
import { compareOffers } from "./offer-facts";
import { offersAsText } from "./offers-as-text";

const { items, rates } = SAMPLE_DESTINATIONS;
const guide = items.find(({ destination }) => destination === "uk");
const { visa } = guide;
const prices = {
  guides: { uk: { ...guide, visa: { ...visa, fee: { ...visa.fee, amount: 500 } } } },
  rates: { ...rates, per_unit: { GBP: 100 } },
};
const compare = (...offers) => compareOffers(offers, prices, MOMENT);
const totals = (...terms) =>
  compare(...terms.map((each) => sampleOffer(each))).map(({ facts }) => facts.total);

test("Lowest goes by the cost after a scholarship", () => {
  const [dearer, cheaper] = totals({ tuition: 21_000 }, { tuition: 24_500, scholarship: 4000 });
  expect([dearer.tag, cheaper.tag]).toEqual([undefined, "Lowest"]);
});

test.each([
  ["no tuition", {}],
  ["a currency with no rate", { currency: "CHF", tuition: 1000 }],
])("an offer with %s has no total, and neither it nor its rival is Lowest", (_, terms) => {
  const [partial, whole] = totals(terms, { tuition: 21_000 });
  expect(partial).toEqual({ value: "Unknown" });
  expect(whole.tag).toBeUndefined();
});

test("the shared text has each sum both ways, and a date in place of a countdown", () => {
  const steps = [sampleStep({ kind: "reply", due_on: "2027-01-11" })];
  const text = offersAsText(compare(sampleOffer({ tuition: 20_500 }, { steps })), "Small print");
  expect(text).toContain("Northfield University, UK");
  expect(text).toContain("Tuition after scholarship: ₹20.5 lakh (GBP 20,500)");
  expect(text).toMatch(/Reply by: Mon\s11\sJan/);
  expect(text).not.toContain("In 4 days");
});
