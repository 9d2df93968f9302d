/** Both ends count. A single figure has equal ends. */
export interface Range {
  low: number;
  high: number;
}

export function asRange(amount: number | Range): Range {
  return typeof amount === "number" ? { low: amount, high: amount } : amount;
}

export function addRanges(ranges: Range[]): Range {
  return {
    low: ranges.reduce((sum, { low }) => sum + low, 0),
    high: ranges.reduce((sum, { high }) => sum + high, 0),
  };
}

/** The narrowest range that holds them all. */
export function spanOf(ranges: [Range, ...Range[]]): Range {
  return {
    low: Math.min(...ranges.map(({ low }) => low)),
    high: Math.max(...ranges.map(({ high }) => high)),
  };
}
