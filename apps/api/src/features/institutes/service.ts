import type { BodyOf, List, ParsedRequestOf } from "@overseas/domain/contract/endpoint";
import { idField, optionalText } from "@overseas/domain/contract/fields";
import { DESTINATION_CURRENCIES } from "@overseas/domain/destinations/destination";
import type { addInstitute, listInstitutes } from "@overseas/domain/institutes/endpoints";
import type { Institute } from "@overseas/domain/institutes/institute";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { pageOf, readCursor } from "../../platform/cursor.ts";
import { onlyRow } from "../../platform/database.ts";
import type { Db } from "../../platform/database.ts";
import { badFields } from "../../platform/refusal.ts";
import { textMatches } from "../../platform/search.ts";
import { institutes } from "./tables.ts";

const PAGE_SIZE = 50;
const cursorKey = z.tuple([optionalText(400), idField]);

export async function searchInstitutes(
  db: Db,
  { q = "", destination, cursor }: ParsedRequestOf<typeof listInstitutes>["query"],
): Promise<List<Institute>> {
  const after = readCursor(cursor, cursorKey);
  const rows = await db
    .select()
    .from(institutes)
    .where(
      and(
        destination && eq(institutes.destination, destination),
        after && sql`(${institutes.name}, ${institutes.id}) > (${after[0]}, ${after[1]})`,
        textMatches([institutes.name, institutes.city], q),
      ),
    )
    .orderBy(institutes.name, institutes.id)
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, PAGE_SIZE, ({ name, id }) => [name, id]);
}

export async function findOrAddInstitute(
  db: Db,
  { name, city, destination }: BodyOf<typeof addInstitute>,
): Promise<Institute> {
  const namesakes = (): Promise<Institute[]> =>
    db
      .select()
      .from(institutes)
      .where(
        sql`${institutes.destination} = ${destination}
          and lower(${institutes.name}) = lower(${name}) and lower(${institutes.city}) = lower(${city})`,
      )
      .limit(1);

  const [listed] = await namesakes();
  if (listed) return listed;
  const [added] = await db
    .insert(institutes)
    .values({ name, city, destination, currency: DESTINATION_CURRENCIES[destination] })
    .onConflictDoNothing()
    .returning();
  return added ?? onlyRow(await namesakes());
}

export async function requireInstitute(db: Db, id: string): Promise<void> {
  const listed = await db.$count(institutes, eq(institutes.id, id));
  if (listed === 0) throw badFields({ institute_id: "Choose an institute from the list" });
}
