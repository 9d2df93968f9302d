import {
  type NewOffer,
  newOfferSchema,
  type OfferTerms,
} from "@overseas/domain/applications/offer";
import {
  type Destination,
  DESTINATION_CURRENCIES,
} from "@overseas/domain/destinations/destination";
import { readAmount } from "@overseas/domain/money/typed-amount";
import { z } from "zod";

type SumName = "tuition" | "scholarship" | "deposit";

/** An offer as its form holds it. Sums are text, so that "£24,500" can be copied from the letter. */
export type TypedOffer = Omit<NewOffer, SumName | "currency"> &
  Record<SumName | "currency", string>;

export function typedOffer(destination?: Destination, terms?: OfferTerms): TypedOffer {
  return {
    reply_by: terms?.reply_by ?? null,
    reference: terms?.reference ?? "",
    currency: terms?.currency ?? (destination ? DESTINATION_CURRENCIES[destination] : ""),
    tuition: String(terms?.tuition ?? ""),
    scholarship: String(terms?.scholarship ?? ""),
    deposit: String(terms?.deposit ?? ""),
    deposit_by: terms?.deposit_by ?? null,
    course_months: terms?.course_months ?? null,
    conditions: [],
  };
}

/** NaN, for the schema to refuse, if it is no sum or is in another currency, as "20 lakh" is. */
function readSum(typed: string, currency: string): number | null {
  if (typed.trim() === "") return null;
  const sum = readAmount(typed);
  const fits = sum && (sum.currencies.length === 0 || sum.currencies.includes(currency));
  return fits ? sum.amount : Number.NaN;
}

export function readOffer(typed: TypedOffer): NewOffer {
  const currency = typed.currency.trim().toUpperCase();
  const sums = {
    tuition: readSum(typed.tuition, currency),
    scholarship: readSum(typed.scholarship, currency),
    deposit: readSum(typed.deposit, currency),
  };
  return {
    ...typed,
    ...sums,
    reference: typed.reference?.trim() || null,
    currency: Object.values(sums).some((sum) => sum !== null) ? currency : null,
  };
}

export const typedOfferSchema = z.custom<TypedOffer>().transform(readOffer).pipe(newOfferSchema);

export function offerDates(offer: NewOffer | null | undefined): (string | null | undefined)[] {
  const conditions = offer?.conditions ?? [];
  return [offer?.reply_by, offer?.deposit_by, ...conditions.map(({ due_on }) => due_on)];
}
