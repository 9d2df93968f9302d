import { listBranches } from "@overseas/domain/branches/endpoints";
import { findBranches } from "@overseas/domain/branches/find-branches";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";
import { seedBranches } from "./seed-branches.ts";

const server = await testServer();
const [branch_id] = await seedBranches(server.platform.db);
const { items } = await (await server.student(undefined, { branch_id })).call(listBranches);

test.each([
  ["Bangalore", ["Bengaluru"]],
  ["New Delhi", ["Delhi"]],
  ["vizag", ["Visakhapatnam"]],
  ["Cochin", ["Kochi"]],
  ["Calcutta", ["Kolkata"]],
  ["पुणे", ["Pune"]],
  ["Pune branch", ["Pune"]],
  ["Pune bra", ["Pune"]],
  ["office in Andheri, Bombay", ["Mumbai"]],
  ["ranj", ["Amritsar"]],
  ["Shimla branch", []],
])("a search for %s finds %j", (typed, names) => {
  expect(findBranches(items, typed).map(({ name }) => name)).toEqual(names);
});
