import { randomUUID } from "node:crypto";
import { discardApplication, startApplication } from "@overseas/domain/applications/endpoints";
import { getStudent } from "@overseas/domain/caseload/endpoints";
import {
  deleteDocument,
  getDocumentFile,
  reviewDocument,
} from "@overseas/domain/documents/endpoints";
import { papersOf } from "@overseas/domain/documents/papers";
import { describe, expect, test } from "vitest";
import {
  documentsOf,
  review,
  storedKeys,
  tryUpload,
  upload,
} from "../../testing/document-steps.ts";
import { pdfFile, photoFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const keysOf = (student) => storedKeys(server.platform, student);
const fileKeys = (documents) => documents.map(({ file_key }) => file_key).sort();
const times = (count, make) => Promise.all(Array.from({ length: count }, make));
const statuses = (outcomes) => outcomes.map(({ status }) => status).sort((a, b) => a - b);
const remove = (student, { id }) => student.attempt(deleteDocument, { params: { id } });

async function draftOf(student) {
  const { id: institute_id } = await server.institute();
  return student.call(startApplication, {
    body: { institute_id, course: "MSc", intake: "Sep 2030" },
  });
}

describe("uploading", () => {
  test("a new document is pending, and the counsellor hears of it and can open it", async () => {
    const { student, counsellor } = await server.pair();
    const desk = await counsellor.listen();
    const file = pdfFile(5000, "Bank statement.pdf");
    const document = await upload(student, { category: "visa", type: " Bank statement " }, file);

    expect(document).toMatchObject({
      student_id: student.id,
      category: "visa",
      type: "Bank statement",
      name: "Bank statement.pdf",
      mime: "application/pdf",
      size_bytes: 5000,
      status: "pending",
      reject_reason: null,
    });
    expect(await documentsOf(student)).toEqual([document]);
    const served = await counsellor.attempt(getDocumentFile, { params: { id: document.id } });
    expect(served.body).toEqual(await file.bytes());
    const summary = await counsellor.call(getStudent, { params: { id: student.id } });
    expect(summary.pending_documents).toBe(1);
    await expect
      .poll(() => desk.events)
      .toEqual([
        { type: "changed", topics: ["documents", "caseload"], student_id: student.id },
        { type: "changed", topics: ["notices"] },
        { type: "push", payload: { kind: "document", id: document.id, student_id: student.id } },
      ]);
  });

  test("retries of one id, at once or later, make one row, one file and one event", async () => {
    const { student } = await server.pair();
    const phone = await student.listen();
    const id = randomUUID();
    const answers = [
      ...(await times(8, () => upload(student, { id }))),
      await upload(student, { id }),
    ];

    expect(new Set(answers.map(({ file_key }) => file_key)).size).toBe(1);
    expect(await keysOf(student)).toEqual([answers[0].file_key]);
    server.platform.bus.publish([student.id], { type: "resync" });
    await expect.poll(() => phone.events.map(({ type }) => type)).toEqual(["changed", "resync"]);
  });

  test("a late retry does not bring back a document that was deleted", async () => {
    const { student } = await server.pair();
    const document = await upload(student);
    await remove(student, document);
    expect((await tryUpload(student, { id: document.id })).error.code).toBe("deleted");
    expect(await documentsOf(student)).toEqual([]);
  });

  test("a refused upload leaves no row and no file", async () => {
    const { student, counsellor } = await server.pair();
    const other = await server.student(counsellor);
    const refusals = [
      [400, { category: "medical" }],
      [400, { type: "   " }],
      [400, { id: "7" }],
      [409, { id: (await upload(other)).id }],
      [404, { application_id: (await draftOf(other)).id }],
      [404, { replaces_id: randomUUID() }],
    ];
    for (const [status, body] of refusals) {
      expect((await tryUpload(student, body, await photoFile())).status).toBe(status);
    }
    expect(await documentsOf(student)).toEqual([]);
    expect(await keysOf(student)).toEqual([]);
  });

  test("ids left blank in a form mean none", async () => {
    const { student } = await server.pair();
    const document = await upload(student, { id: "", application_id: "", replaces_id: "" });
    expect(document).toMatchObject({ application_id: null, replaces_id: null });
  });

  test("a document outlives the draft that it was sent for", async () => {
    const { student } = await server.pair();
    const { id } = await draftOf(student);
    expect(await upload(student, { application_id: id })).toMatchObject({ application_id: id });
    await student.call(discardApplication, { params: { id } });
    expect(await documentsOf(student)).toMatchObject([{ application_id: null }]);
  });

  test("50 uploads at once stop at 30, and a full checklist can still be corrected", async () => {
    const { student, counsellor } = await server.pair();
    const outcomes = await times(50, () => tryUpload(student));
    expect(statuses(outcomes)).toEqual([...Array(30).fill(200), ...Array(20).fill(409)]);
    const held = await documentsOf(student);
    expect(await keysOf(student)).toEqual(fileKeys(held));

    await review(counsellor, held[0], "Too blurred");
    await upload(student, { replaces_id: held[0].id });
    expect((await tryUpload(student)).error.code).toBe("too_many");
    await remove(student, held[1]);
    await upload(student);
    expect(papersOf(await documentsOf(student))).toHaveLength(30);
  });
});

describe("reviewing", () => {
  test("a rejection reaches the student with its reason, and the push holds neither", async () => {
    const { student, counsellor } = await server.pair();
    const { id } = await upload(student);
    const phone = await student.listen();
    const rejected = await review(counsellor, { id }, " The last page is missing ");

    expect(rejected).toMatchObject({
      status: "rejected",
      reject_reason: "The last page is missing",
      reviewed_by: counsellor.id,
    });
    expect(await documentsOf(student)).toEqual([rejected]);
    await expect
      .poll(() => phone.events.at(-1))
      .toEqual({ type: "push", payload: { kind: "document", id, student_id: student.id } });
  });

  test.each([undefined, null, "", "        ", "blur", " ab  \n ", "\u200B".repeat(6), "😀😀😀"])(
    "%j is no reason to reject",
    async (reject_reason) => {
      const { student, counsellor } = await server.pair();
      const { id } = await upload(student);
      const body = { status: "rejected", reject_reason };
      const { status, error } = await counsellor.attempt(reviewDocument, { params: { id }, body });
      expect([status, Object.keys(error.fields)]).toEqual([400, ["reject_reason"]]);
    },
  );

  test("a decision is made once, and verifying keeps no reason", async () => {
    const { student, counsellor } = await server.pair();
    const params = { id: (await upload(student)).id };
    const body = { status: "verified", reject_reason: "Left in the form" };
    const outcomes = await times(5, () => counsellor.attempt(reviewDocument, { params, body }));

    expect(statuses(outcomes)).toEqual([200, 409, 409, 409, 409]);
    await expect(review(counsellor, params, "Changed my mind")).rejects.toThrow("already verified");
    expect(await documentsOf(student)).toMatchObject([{ status: "verified", reject_reason: null }]);
  });
});

describe("deleting", () => {
  test("a pending document goes with its file and previews, and a reviewed one stays", async () => {
    const { student, counsellor } = await server.pair();
    const verified = await review(counsellor, await upload(student));
    const rejected = await review(counsellor, await upload(student), "Expired");
    const pending = await upload(student, {}, await photoFile());
    expect(await keysOf(student)).toHaveLength(5);

    const outcomes = [pending, verified, rejected].map((document) => remove(student, document));
    expect((await Promise.all(outcomes)).map(({ status }) => status)).toEqual([204, 409, 409]);
    expect(await keysOf(student)).toEqual(fileKeys([verified, rejected]));
  });

  test("a delete racing with a verify has one winner", async () => {
    const { student, counsellor } = await server.pair();
    const kept: string[] = [];
    for (const document of await times(20, () => upload(student))) {
      const request = { params: { id: document.id }, body: { status: "verified" } };
      const [deletion, verdict] = await Promise.all([
        remove(student, document),
        counsellor.attempt(reviewDocument, request),
      ]);
      expect(["204 404", "409 200"]).toContain(`${deletion.status} ${verdict.status}`);
      if (verdict.status === 200) kept.push(document.file_key);
    }
    expect(fileKeys(await documentsOf(student))).toEqual(kept.sort());
    expect(await keysOf(student)).toEqual(kept);
  });
});

describe("replacing", () => {
  test("each new version takes the place of the last, which stays locked in the history", async () => {
    const { student, counsellor } = await server.pair();
    const blurred = await review(counsellor, await upload(student), "Too blurred");
    const verified = await review(counsellor, await upload(student, { replaces_id: blurred.id }));
    const renewed = await upload(student, { replaces_id: verified.id });

    expect(papersOf(await documentsOf(student))).toEqual([
      { latest: renewed, verified, versions: [renewed, verified, blurred] },
    ]);
    expect((await remove(student, verified)).status).toBe(409);

    await remove(student, renewed);
    expect(papersOf(await documentsOf(student))).toMatchObject([{ latest: verified }]);
  });

  test("a verified paper still counts when its new version is rejected, and can be renewed again", async () => {
    const { student, counsellor } = await server.pair();
    const verified = await review(counsellor, await upload(student));
    const rejected = await review(
      counsellor,
      await upload(student, { replaces_id: verified.id }),
      "Too blurred",
    );
    expect(papersOf(await documentsOf(student))).toMatchObject([{ latest: rejected, verified }]);

    expect(await upload(student, { replaces_id: verified.id })).toMatchObject({
      replaces_id: rejected.id,
    });
    expect((await tryUpload(student, { replaces_id: verified.id })).error.code).toBe(
      "already_replaced",
    );
  });

  test("a document is replaced once, and only after its review", async () => {
    const { student, counsellor } = await server.pair();
    const { id: replaces_id } = await upload(student);
    expect((await tryUpload(student, { replaces_id })).error.code).toBe("still_pending");

    await review(counsellor, { id: replaces_id }, "Too blurred");
    const outcomes = await times(5, () => tryUpload(student, { replaces_id }));
    expect(statuses(outcomes)).toEqual([200, 409, 409, 409, 409]);
    expect(await keysOf(student)).toHaveLength(2);
  });
});
