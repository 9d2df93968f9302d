import { exportCaseload } from "@overseas/domain/caseload/endpoints";
import { addPrivateNote } from "@overseas/domain/notes/endpoints";
import { parse } from "csv-parse/sync";
import { beforeEach, expect, test } from "vitest";
import { testServer } from "../../testing/test-server.ts";
import { deskAt, NOON } from "./testing/desk.ts";

const server = await testServer();
beforeEach(() => server.setClock(NOON));

async function rowsFor(counsellor, query = {}) {
  const { body } = await counsellor.attempt(exportCaseload, { query });
  return parse(Buffer.from(body), { bom: true, columns: true });
}

test("the sheet has a row for each application that the filters leave, with its step and offer", async () => {
  const { counsellor, inCanada, enrol, apply } = await deskAt(server);
  const student = await enrol("आशा पाटील");
  await counsellor.call(addPrivateNote, {
    params: { id: student.id },
    body: { text: "Kept back" },
  });
  await apply(student, inCanada);
  await apply(student, {
    status: "offer_received",
    offer: {
      reference: "NF-20417",
      tuition: 24_500,
      reply_by: "2027-01-11",
      conditions: [{ text: 'IELTS 6.5, "academic"' }],
    },
  });

  const { headers, body } = await counsellor.attempt(exportCaseload);
  expect(body.slice(0, 3), "the mark by which Excel knows UTF-8").toEqual(
    Uint8Array.of(0xef, 0xbb, 0xbf),
  );
  expect(headers.get("content-type")).toBe("text/csv; charset=utf-8");
  expect(headers.get("content-disposition")).toContain("caseload-2027-01-07.csv");
  expect(new TextDecoder().decode(body)).not.toContain("Kept back");
  expect(await rowsFor(counsellor)).toMatchObject([
    {
      Student: "आशा पाटील",
      Status: "Offer received",
      "Next step": "Reply to the offer",
      "Due on": "2027-01-11",
      "Offer reference": "NF-20417",
      Currency: "GBP",
      "Tuition a year": "24500",
      "Conditions left": 'IELTS 6.5, "academic"',
    },
    { Destination: "Canada", Status: "Submitted", With: "Institute", "Due on": "" },
  ]);
  expect(await rowsFor(counsellor, { destination: "canada" })).toMatchObject([
    { Status: "Submitted" },
  ]);
  expect(await rowsFor(counsellor, { q: "nobody" })).toEqual([]);
});

test("no text becomes a formula or a number", async () => {
  const { counsellor, enrol, apply } = await deskAt(server);
  for (const text of ["=1+1", "+1", "-1+2", "@SUM(A1)", "＝1", 'a";=1']) {
    await apply(await enrol(text), {
      course: text,
      status: "offer_received",
      offer: { reference: "00417" },
    });
  }
  const rows = await rowsFor(counsellor);
  expect(rows.flatMap(Object.values).filter((cell) => /^[=+\-@＝\t\r]/.test(cell))).toEqual([]);
  expect(rows.map(({ Course }) => Course)).toContain("'=1+1");
  expect(rows[0]).toMatchObject({ Phone: "(+91) 9876543210", "Offer reference": "No. 00417" });
});
