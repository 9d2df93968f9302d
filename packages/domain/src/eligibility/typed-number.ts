/** The digits of every Indian script, from Devanagari to Malayalam, end in 6 to F. */
const INDIAN_DIGIT = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const ZERO_OFFSET = 6;

export function withLatinDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INDIAN_DIGIT, (digit) => String(((digit.codePointAt(0) ?? 0) % 16) - ZERO_OFFSET));
}

export interface NumberHabits {
  /** What people write after this number, such as "%". Anchored to the end. */
  unit?: RegExp;
  /** A comma groups thousands ("1,400") instead of marking decimals ("72,5"). */
  grouped?: boolean;
}

/** The number that a person meant by what they typed, or null if it is not one number. */
export function readTypedNumber(typed: number | string, habits: NumberHabits = {}): number | null {
  if (typeof typed === "number") return typed;
  const text = withLatinDigits(typed).trim();
  const bare = (habits.unit ? text.replace(habits.unit, "") : text).trim();
  const plain = habits.grouped ? bare.replace(/,(?=\d{3}$)/, "") : bare.replace(",", ".");
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

/**
 * A percentage as a whole number of hundredths, cut and never rounded up, so that
 * boundaries are exact: in floating point, 60.1 - 5 is not 55.1.
 */
export function hundredths(percentage: number): number {
  return Math.floor(Number((percentage * 100).toFixed(8)));
}
