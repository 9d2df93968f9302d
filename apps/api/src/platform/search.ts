import {
  IGNORED_IN_SEARCH,
  PLAIN_SPELLINGS,
  searchWords,
} from "@overseas/domain/search/search-words";
import { sql } from "drizzle-orm";
import type { SQL, SQLWrapper } from "drizzle-orm";

/** `foldForSearch`, from the same tables. Text of one byte a letter has no accent to take apart. */
function folded(text: SQLWrapper): SQL {
  const unaccented = PLAIN_SPELLINGS.reduce(
    (inner, [letter, plain]) => sql`replace(${inner}, ${letter}, ${plain})`,
    sql`lower(normalize(${text}, nfkd))`,
  );
  return sql`regexp_replace(
    case when octet_length(${text}) = length(${text}) then lower(${text}) else ${unaccented} end,
    ${IGNORED_IN_SEARCH}, '', 'g')`;
}

/** The domain's `matchesSearch`, as a condition on the given texts taken together. */
export function textMatches(texts: SQLWrapper[], typed: string): SQL {
  const patterns = searchWords(typed).map((word) => sql`${`%${word}%`}`);
  if (patterns.length === 0) return sql`true`;
  const text = sql`concat_ws(' ', ${sql.join(texts, sql`, `)})`;
  return sql`${folded(text)} like all(array[${sql.join(patterns, sql`, `)}]::text[])`;
}
