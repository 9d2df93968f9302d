import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";

/** January, February, May, July and September cover the main intakes of all eight destinations. */
const INTAKE_MONTHS = new Set([0, 1, 4, 6, 8]);

/** The next year's usual intakes, such as "Sep 2027", to offer as one-tap answers. */
export function upcomingIntakes(now: Date): string[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(now, index + 2))
    .filter((month) => INTAKE_MONTHS.has(month.getMonth()))
    .map((month) => format(month, "MMM yyyy"));
}
