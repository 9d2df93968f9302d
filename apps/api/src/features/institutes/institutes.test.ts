import { addInstitute, listInstitutes } from "@overseas/domain/institutes/endpoints";
import { expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const { student, counsellor } = await server.pair();

async function search(query) {
  return (await student.call(listInstitutes, { query })).items.map(({ name }) => name);
}

test("every word must be in the name or the city, in any order and case", async () => {
  await server.institute({ name: "Northfield University", city: "Leeds" });
  await server.institute({ name: "Northfield College", city: "Perth", destination: "australia" });
  expect(await search({ q: "LEEDS, northfield" })).toEqual(["Northfield University"]);
  expect(await search({ q: "northfield", destination: "australia" })).toEqual([
    "Northfield College",
  ]);
  expect(await search({ q: "%" })).toEqual([]);
});

test("paging passes through namesakes", async () => {
  for (let count = 0; count < 60; count += 1)
    await server.institute({ name: "Twin College", destination: "uae" });
  const first = await student.call(listInstitutes, { query: { destination: "uae" } });
  const second = await student.call(listInstitutes, {
    query: { destination: "uae", cursor: first.next },
  });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  expect(second.next).toBeNull();
});

test("an unlisted institute is added once, with its figures unknown", async () => {
  const body = { name: "Lakeside Academy", city: "Cork", destination: "ireland" };
  const added = await Promise.all(
    [body, body, { ...body, name: "LAKESIDE academy " }].map((each) =>
      counsellor.call(addInstitute, { body: each }),
    ),
  );
  expect(new Set(added.map(({ id }) => id)).size).toBe(1);
  expect(added[0]).toMatchObject({ currency: "EUR", tuition_per_year: null, min_grade_pct: null });
});

test("paging passes through the longest names, in any script", async () => {
  for (let count = 0; count < 51; count += 1)
    await server.institute({ name: "विद्यापीठ".repeat(22), destination: "canada" });
  const query = { destination: "canada" };
  const { next } = await student.call(listInstitutes, { query });
  expect(await search({ ...query, cursor: next })).toHaveLength(1);
});
