import { listBatches } from "@overseas/domain/batches/endpoints";
import { openSlots } from "@overseas/domain/visits/booking-rules";
import { listVisits } from "@overseas/domain/visits/endpoints";
import { addDays } from "date-fns/addDays";
import { expect, test } from "vitest";
import { testServer } from "../testing/test-server.ts";
import { seedBranches } from "./seed-branches.ts";
import { seedEvents } from "./seed-events.ts";
import { seedInstitutes } from "./seed-institutes.ts";
import { seedPeople } from "./seed-people.ts";

const server = await testServer();

test("every start has open visits and batches at each branch, and a full batch", async () => {
  const { platform } = server;
  const branchIds = await seedBranches(platform.db);
  await seedInstitutes(platform.db);
  await seedPeople(platform, branchIds);
  const branchesOf = (events) => new Set(events.map(({ branch_id }) => branch_id));

  for (const daysLater of [0, 0, 5, 12, 400]) {
    server.setClock(addDays(new Date(), daysLater));
    await seedEvents(platform);
    const student = await server.student(undefined, { branch_id: branchIds[0] });
    const { items: visits } = await student.call(listVisits);
    const { items: batches } = await student.call(listBatches);

    expect(
      branchesOf(visits.filter((visit) => openSlots(visit, platform.now()).length > 0)).size,
    ).toBe(23);
    expect(branchesOf(batches.filter((batch) => batch.enrolled < batch.capacity)).size).toBe(23);
    expect(batches.some((batch) => batch.enrolled === batch.capacity)).toBe(true);
    if (daysLater === 0) expect([visits.length, batches.length]).toEqual([25, 28]);
  }
});
