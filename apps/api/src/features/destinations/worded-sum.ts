import type { Fact, Sum } from "@overseas/domain/destinations/guide";
import { readAmount } from "@overseas/domain/money/typed-amount";

type Figure = Exclude<Sum, Fact>;
type Amounts = Pick<Figure, "amount"> & { inLondon?: number };

const NUMBER = /(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d\d?)?/g;

/** How the first guides worded their sums after the currency, with # for each number. */
const WORDINGS: [RegExp, (first: number, second: number) => Amounts][] = [
  [/^(from )?#$/i, (amount) => ({ amount })],
  [/^#,? plus # for [a-z]+$/i, (fee, extra) => ({ amount: fee + extra })],
  [/^#,? or # for multiple entry$/i, (amount) => ({ amount })],
  [/^#,? or # in London$/i, (amount, inLondon) => ({ amount, inLondon })],
  [
    /^# to (about )?# a month, by country$/i,
    (low, high) => ({ amount: { low: Math.round(low * 12), high: Math.round(high * 12) } }),
  ],
];

function amountsIn(words: string, currency: string): Amounts | undefined {
  const plain = readAmount(words);
  if (plain?.currencies.includes(currency)) return { amount: plain.amount };
  if (!words.includes(currency)) return undefined;
  const figures = words.replaceAll(`${currency} `, "").replace(/ for (9|12) months$/, "");
  const [first = 0, second = 0] = (figures.match(NUMBER) ?? []).map((digits) =>
    Number(digits.replaceAll(",", "")),
  );
  const pattern = figures.replace(NUMBER, "#");
  return WORDINGS.find(([wording]) => wording.test(pattern))?.[1](first, second);
}

/** A sum in words as a number, with the words kept. Any other wording stays unknown, and is never guessed at. */
export function asNumber(sum: Sum, currency: string, builtIn?: Sum): Sum {
  if ("amount" in sum) return sum;
  const { value, detail, ...rest } = sum;
  const amounts = amountsIn(value.normalize("NFKC"), currency);
  if (!amounts) return sum;
  const saysMore = value.replace(NUMBER, "#") !== `${currency} #`;
  const words = [saysMore && `${value}.`, detail].filter(Boolean).join(" ");
  const except_in = exceptions(amounts, builtIn);
  return {
    ...rest,
    amount: amounts.amount,
    ...(except_in && { except_in }),
    ...(words && { detail: words }),
  };
}

/** London and Quebec ask for their own sums, which are unknown unless the operator gave them. */
function exceptions({ inLondon }: Amounts, builtIn: Sum | undefined): Figure["except_in"] {
  if (!builtIn || !("amount" in builtIn)) return undefined;
  return builtIn.except_in?.map(({ places }) => ({ places, amount: inLondon ?? null }));
}
