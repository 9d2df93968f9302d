import type { TypedAmount } from "@overseas/domain/money/typed-amount";
import type { Findings } from "../findings.ts";
import type { Row } from "../read-rows.ts";
import type { FEE_COLUMNS } from "./fee-columns.ts";

/** A semester. Scaling up a shorter course's fee would give a sum that nobody pays. */
const SHORTEST_YEARS = 0.45;

/** What an international student pays for a year. Undefined if the file has no column for it. */
export function yearlyFee(
  row: Row<typeof FEE_COLUMNS>,
  findings: Findings,
): TypedAmount | null | undefined {
  const { tuition_per_year, tuition_total, duration, fee_period, fee_type } = row.values;
  const fee = tuition_per_year ?? tuition_total;
  if (!fee) return tuition_per_year === null ? null : fee;
  const unknown = (cause: string): null => {
    findings.warnOnce(row, "tuition_per_year", `left unknown. ${cause}`);
    return null;
  };

  if (fee_type?.isLocal || fee_period?.isLocal) return unknown("The fee is for local students");
  const stated = fee_period?.period ?? fee_type?.period ?? fee.period;
  // Registers that count a course in weeks, as Australia's does, price it whole without saying so.
  const period = stated ?? (duration?.isInWeeks ? "course" : "year");
  if (period === "year") return fee;
  if (period === "part") return unknown("The fee is for part of a year");
  if (!duration?.years) return unknown("The fee is for a whole course, of no stated duration");
  if (duration.years < SHORTEST_YEARS) return unknown("The course is shorter than a semester");
  if (!stated) {
    const cause =
      "beside a duration in weeks, the fee is taken as the whole course's. If it is a year's, put \"annual\" in its heading";
    findings.warnOnce(row, "tuition_per_year", cause);
  }
  return { amount: Math.round(fee.amount / duration.years), currencies: fee.currencies };
}

/** The one currency that a fee and its row's currency cell agree on, or why there is none. */
export function currencyOf(
  inFee: readonly string[] | undefined,
  inColumn: readonly string[] | null | undefined,
  usual: string,
): { currency: string } | { currency?: undefined; cause: string } {
  const claims = [inFee, inColumn].filter((claim) => claim?.length);
  const agreed = [...new Set(claims[0] ?? [usual])].filter(
    (code) => claims[1]?.includes(code) ?? true,
  );
  const currency = agreed.length === 1 ? agreed[0] : agreed.find((code) => code === usual);
  if (currency) return { currency };
  return {
    cause:
      agreed.length === 0
        ? `the fee is written in ${claims[0]?.join(" or ")}, but this says ${claims[1]?.join(" or ")}`
        : "$ could be several currencies here. Give the code, such as USD",
  };
}
