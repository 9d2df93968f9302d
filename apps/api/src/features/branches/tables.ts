import { doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";

export const branches = pgTable("branches", {
  id: uuid().primaryKey().defaultRandom(),
  /** The operator's own key, by which imports and commands name a branch. */
  code: text().unique(),
  name: text().notNull(),
  address: text().notNull(),
  city: text().notNull(),
  other_names: text().array().notNull().default([]),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  phone: text().notNull(),
  hours: text().notNull(),
  time_zone: text().notNull(),
});
