import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { listVisits } from "@overseas/domain/visits/endpoints";
import { addMinutes } from "date-fns/addMinutes";
import { expect, test } from "vitest";
import { daysAhead } from "../../testing/sample-events.ts";
import { testServer } from "../../testing/test-server.ts";
import { profiles } from "../profiles/tables.ts";
import { visits, visitSlots } from "./tables.ts";

const server = await testServer();
const { db } = server.platform;
/** Compresses worse than any real name. */
const noise = (length) => randomBytes(length).toString("base64url").slice(0, length);

async function storeFullVisit(branch_id, index, length) {
  const date = daysAhead(3 + (index % 40));
  const { id: institute_id } = await server.institute({ name: noise(40), city: noise(10) });
  const visit = {
    id: randomUUID(),
    branch_id,
    institute_id,
    date,
    listed_until: `${date}T18:30:00Z`,
  };
  const students = Array.from({ length }, () => ({
    id: randomUUID(),
    role: "student",
    email: `${randomUUID()}@example.com`,
    full_name: noise(60),
    phone: `+91${randomInt(6e9, 1e10)}`,
  }));
  await db.insert(profiles).values(students);
  await db.insert(visits).values(visit);
  await db.insert(visitSlots).values(
    students.map(({ id }, place) => ({
      visit_id: visit.id,
      starts_at: addMinutes(`${date}T03:00:00Z`, index + place * 7).toISOString(),
      minutes: 7,
      student_id: id,
    })),
  );
}

test.each([
  [103, 1],
  [45, 12],
  [7, 100],
])(
  "%i full visits of %i slots come once each, by date, in pages under 20 kB",
  async (count, slots) => {
    const { student, counsellor: host } = await server.pair();
    const { branch_id } = host;
    for (let index = 0; index < count; index++) await storeFullVisit(branch_id, index, slots);

    for (const person of [student, host]) {
      const listed = [];
      let cursor;
      do {
        const { headers, body } = await person.attempt(listVisits, {
          query: { branch_id, cursor },
        });
        expect(Number(headers.get("content-length") ?? Infinity)).toBeLessThan(20_000);
        listed.push(...body.items);
        cursor = body.next;
      } while (cursor);

      const keys = listed.map(({ date, id }) => date + id);
      expect(keys).toEqual([...new Set(keys)].toSorted((a, b) => (a < b ? -1 : 1)));
      expect(listed.map((visit) => visit.slots.length)).toEqual(Array(count).fill(slots));
    }
  },
);
