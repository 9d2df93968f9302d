import type { Institute } from "@overseas/domain/institutes/institute";
import type { TypedAmount } from "@overseas/domain/money/typed-amount";
import type { Row } from "../read-rows.ts";
import type { INSTITUTE_COLUMNS } from "./institute-columns.ts";

/** A row of an institute, or of one of its courses. */
export type ListRow = Row<typeof INSTITUTE_COLUMNS>;

type Figure =
  | "code"
  | "levels"
  | "fields"
  | "currency"
  | Extract<keyof ListRow["values"], `min_${string}`>;

/** What a file says of one institute. A figure is undefined where it has no such column. */
export type DescribedInstitute = Pick<Institute, "name" | "city" | "destination"> &
  Partial<Pick<ListRow["values"], Figure>> & { fee: TypedAmount | null | undefined };

export const KNOWN_BY = ["name", "city", "destination"];
