import { matchesSearch } from "@overseas/domain/search/search-words";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";
import { textMatches } from "./search.ts";

const { platform } = await testServer();
const holds = async (condition) =>
  (await platform.db.execute(sql`select ${condition} as holds`)).rows[0].holds;

test.each([
  ["Neil D'Costa", "D’Costa", true],
  ["Neil D'Costa", "dcosta", true],
  ["Neil DCosta", "d'costa", true],
  ["my father’s ITR", "father's", true],
  ["my father says", "father's", false],
  ["José D’Souza", "souza JOSE", true],
  ["Jose", "José", true],
  ["Université de Montréal", "montreal, Universite", true],
  ["Tromsø, Łódź, Gießen", "tromso lodz giessen", true],
  ["Saint Étienne", "saint-etienne", true],
  ["Saint-Étienne", "etienne saint", true],
  ["NF-20417", "nf20417", true],
  ["M.Sc. at GBP 20,500", "msc 20,500", true],
  ["Asha", "\u202Aasha\u202C", true],
  ["Priya Shah", "asha", false],
  ["किरण", "किर", true],
  ["किरण", "करण", false],
  ["Neil D'Costa", "'", false],
  ["100% a_b \\ ...", "%", false],
  ["100% a_b \\ ...", "_ \\ …", false],
  ["anything", " ", true],
])("%j searched for %j is %s, on a device and in the database", async (text, typed, isFound) => {
  expect(matchesSearch(text, typed)).toBe(isFound);
  expect(await holds(textMatches([sql`${text}::text`], typed))).toBe(isFound);
});
