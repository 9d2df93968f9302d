import { formatRupees } from "./format-money.ts";
import { inRupees } from "./rates.ts";
import type { Rates } from "./rates.ts";
import { currenciesMeant } from "./typed-amount.ts";

const FIGURE = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const WRITTEN_SUM = new RegExp(
  String.raw`(\b[A-Z]{3}\s|[£€]\s?)(${FIGURE})(?:(?:-|–| to )(${FIGURE}))?(?![,.]?\d|[a-z]| million| thousand)`,
  "g",
);

/** Prose with each foreign sum followed by its worth: "EUR 992 (about ₹1.1 lakh) a month". */
export function withRupees(text: string, rates: Rates): string {
  return text.replace(WRITTEN_SUM, (sum, mark: string, from: string, to: string = from) => {
    const [currency = mark.trim()] = currenciesMeant(mark);
    const [low = 0, high = 0] = [from, to].map((end) => Number(end.replaceAll(",", "")));
    const rupees = currency === rates.currency ? null : inRupees({ low, high }, currency, rates);
    return rupees && low <= high ? `${sum} (about ${formatRupees(rupees)})` : sum;
  });
}
