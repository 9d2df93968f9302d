import { DESTINATIONS } from "@overseas/domain/destinations/destination";
import { listDestinations } from "@overseas/domain/destinations/endpoints";
import { afterEach, describe, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { BUILT_IN_GUIDES } from "./guides/built-in-guides.ts";
import { replaceGuides } from "./service.ts";
import { editedGuides } from "./tables.ts";

const server = await testServer();
const { platform } = server;
const student = await server.student();
const builtIn = Object.values(BUILT_IN_GUIDES);
const served = async () => (await student.call(listDestinations)).items;

function edited(destination, change) {
  const guide = structuredClone(BUILT_IN_GUIDES[destination]);
  change(guide);
  return guide;
}
const dearerUk = edited("uk", (guide) => (guide.visa.fee.amount = 600));

afterEach(() => platform.db.delete(editedGuides));

describe("the built-in guides", () => {
  test("are served in order, and pass their own schema unchanged", async () => {
    const guides = await served();
    expect(guides.map(({ destination }) => destination)).toEqual(DESTINATIONS);
    expect(guides).toEqual(builtIn);
  });

  test("mean the same paper wherever they share a document's key", () => {
    const documents = builtIn.flatMap(({ visa }) => visa.documents);
    const meanings = new Set(
      documents.map(({ key, label, category }) => `${key} ${label} ${category}`),
    );
    expect(meanings.size).toBe(new Set(documents.map(({ key }) => key)).size);
  });
});

describe("replacing guides", () => {
  test("serves the new figure, leaves the other guides, and tells open apps", async () => {
    const socket = await student.listen();
    expect(await replaceGuides(platform, [dearerUk, BUILT_IN_GUIDES.usa])).toEqual({
      changed: ["uk"],
      unchanged: ["usa"],
    });
    expect(await served()).toEqual(builtIn.with(1, dearerUk));
    await expect.poll(() => socket.events[0]?.topics).toContain("destinations");
    socket.close();
    expect((await replaceGuides(platform, [dearerUk])).changed).toEqual([]);
  });

  test("a dry run reports and changes nothing", async () => {
    expect((await replaceGuides(platform, [dearerUk], { dryRun: true })).changed).toEqual(["uk"]);
    expect(await served()).toEqual(builtIn);
  });

  test("a guide put back as built in follows later releases again", async () => {
    await replaceGuides(platform, [dearerUk]);
    expect((await replaceGuides(platform, builtIn)).changed).toEqual(["uk"]);
    expect(await platform.db.select().from(editedGuides)).toEqual([]);
  });

  test.each([
    ["usa.entry.thresholds.PG.min_ielts", (guide) => (guide.entry.thresholds.PG.min_ielts = 6.3)],
    [
      "usa.entry.thresholds.UG.min_grade_pct",
      (guide) => (guide.entry.thresholds.UG.min_grade_pct = 160),
    ],
    ["usa.entry.thresholds.diploma", (guide) => delete guide.entry.thresholds.diploma],
    ["usa.costs.tuition.PG.per_year.high", (guide) => (guide.costs.tuition.PG.per_year.high = 10)],
    ["usa.visa.fee.basis.date", (guide) => (guide.visa.fee.basis.date = "November")],
    ["usa.visa.documents", (guide) => guide.visa.documents.push(guide.visa.documents[0])],
    ["usa.official_links.0.url", (guide) => (guide.official_links[0].url = "tel:123")],
    ["usa.work", (guide) => (guide.work.afterwards = guide.work.after)],
  ])("a fault at %s is named, and nothing is replaced", async (path, spoil) => {
    await expect(replaceGuides(platform, [dearerUk, edited("usa", spoil)])).rejects.toMatchObject({
      fields: { [path]: expect.any(String) },
    });
    expect(await served()).toEqual(builtIn);
  });

  test("a destination given twice is refused", async () => {
    await expect(replaceGuides(platform, [dearerUk, dearerUk])).rejects.toThrow(
      "Give each destination once",
    );
  });
});
