import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";
import { openLog } from "./log.ts";

const server = await testServer();

async function loggedFor(failing) {
  let line = "";
  const log = openLog("info", { write: (text) => (line += text) });
  await failing().catch((error) => log.error({ err: error }, "request failed"));
  return line;
}

test("a failed query is logged with its cause and without its values", async () => {
  const line = await loggedFor(async () =>
    server.platform.db.execute(sql`select ${"Asha Patil\n    at her home"}::uuid`),
  );
  expect(line).not.toMatch(/Asha|her home/);
  expect(JSON.parse(line).err).toMatchObject({
    message: "select $1::uuid",
    cause: { code: "22P02" },
  });
});

test("a broken unique rule names the rule and not the row", async () => {
  const line = await loggedFor(async () => {
    await server.student(undefined, { email: "asha@example.com" });
    await server.student(undefined, { email: "asha@example.com" });
  });
  expect(line).toContain("profiles_email_unique");
  expect(line).not.toMatch(/asha|98765/i);
});

test("addresses and phone numbers in any other error are removed", async () => {
  const line = await loggedFor(() =>
    Promise.reject(new Error("No route to +919876543210 or asha@example.com")),
  );
  expect(JSON.parse(line).err.message).toBe("No route to [removed] or [removed]");
});
