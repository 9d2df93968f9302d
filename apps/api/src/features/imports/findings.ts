import { Refusal } from "../../platform/refusal.ts";

const ROWS_NAMED = 8;
export const DOUBTFUL = "doubtful";

/** For a cell that may well be right but gives no figure, such as "2:2 or equivalent". It stops nothing. */
export function doubtful(message: string): Refusal {
  return new Refusal(400, DOUBTFUL, message);
}

/** Why a row is left out: a reason that follows "3 rows", and what this one said. */
export interface Skip {
  reason: string;
  example?: string;
}

export function quoted(texts: Iterable<string | number>): string {
  return Array.from(texts, (text) => `"${String(text).slice(0, 60)}"`).join(", ");
}

/** The first few, and how many more there are. */
export function someOf(items: (string | number)[]): string {
  const rest = items.length - ROWS_NAMED;
  return items.slice(0, ROWS_NAMED).join(", ") + (rest > 0 ? ` and ${rest} more` : "");
}

/** What reading a file found. One error stops the import; nothing else does. */
export class Findings {
  readonly errors: string[] = [];
  /** How each heading was read. */
  readonly headings: string[] = [];
  readonly skipped = new Map<string, { rows: number; examples: Set<string> }>();
  readonly #warnings: string[] = [];
  readonly #recurring = new Map<string, { first: string; otherRows: number[] }>();

  get warnings(): string[] {
    const recurring = Array.from(this.#recurring.values(), ({ first, otherRows }) => {
      const rows = otherRows.length === 1 ? "row" : "rows";
      return otherRows.length > 0 ? `${first}. Likewise in ${rows} ${someOf(otherRows)}` : first;
    });
    return [...recurring, ...this.#warnings];
  }

  error(place: string, column: string, cause: string): void {
    this.errors.push(`${place}, ${column}: ${cause}`);
  }

  warn(place: string, column: string, cause: string): void {
    this.#warnings.push(`${place}, ${column}: ${cause}`);
  }

  /** For what may hold of thousands of rows. Those of one `kind` share a warning. */
  warnOnce(
    row: { place: string; number: number },
    column: string,
    cause: string,
    kind = cause,
  ): void {
    const earlier = this.#recurring.get(kind);
    if (earlier) earlier.otherRows.push(row.number);
    else this.#recurring.set(kind, { first: `${row.place}, ${column}: ${cause}`, otherRows: [] });
  }

  skip({ reason, example }: Skip): void {
    const { rows = 0, examples = new Set<string>() } = this.skipped.get(reason) ?? {};
    this.skipped.set(reason, {
      rows: rows + 1,
      examples: example ? examples.add(example) : examples,
    });
  }
}
