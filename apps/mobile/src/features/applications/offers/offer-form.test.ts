import { typedOffer, typedOfferSchema } from "./offer-form";

const read = (typed) => typedOfferSchema.safeParse({ ...typedOffer("uk"), ...typed });

test("an untouched form gives no terms, not even a currency", () => {
  const { conditions, ...terms } = read({}).data;
  expect(new Set(Object.values(terms))).toEqual(new Set([null]));
  expect(conditions).toEqual([]);
});

test.each(["24500", "24,500", "£24,500.00", "GBP 24 500"])("%s is GBP 24,500", (tuition) => {
  expect(read({ tuition }).data).toMatchObject({ tuition: 24_500, currency: "GBP" });
});

test.each(["20 lakh", "$24,500", "-5", "lots"])("%s is refused beside its field", (deposit) => {
  expect(read({ deposit }).error.issues.map(({ path }) => path)).toEqual([["deposit"]]);
});
