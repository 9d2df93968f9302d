import { randomUUID } from "node:crypto";
import { listMessages, sendMessage } from "@overseas/domain/messages/endpoints";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";

const server = await testServer({ RATE_LIMIT_FACTOR: 0.001 });

test("an account that floods is told when to come back, and can still read; others write on", async () => {
  const { student, counsellor } = await server.pair();
  const params = { id: student.id };
  const send = (person) =>
    person.attempt(sendMessage, { params, body: { id: randomUUID(), body: "Hello" } });
  for (let count = 0; count < 3; count += 1) expect((await send(student)).status).toBe(200);
  const refused = await send(student);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await send(counsellor)).status).toBe(200);
  expect((await student.call(listMessages, { params })).items).toHaveLength(4);
});
