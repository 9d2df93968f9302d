import {
  deleteDocument,
  getDocumentFile,
  retractDocument,
  settleRejection,
} from "@overseas/domain/documents/endpoints";
import { papersOf } from "@overseas/domain/documents/papers";
import { FILE_VARIANTS } from "@overseas/domain/files/file-info";
import { listNotices } from "@overseas/domain/notices/endpoints";
import { describe, expect, test } from "vitest";
import {
  documentsOf,
  review,
  storedKeys,
  tryUpload,
  upload,
} from "../../testing/document-steps.ts";
import { photoFile } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const noticesOf = async (person) =>
  (await person.call(listNotices)).items.filter(({ kind }) => kind === "document");

async function pair() {
  const { student, counsellor } = await server.pair();
  return {
    student,
    counsellor,
    add: (body, file) => upload(counsellor, { student_id: student.id, ...body }, file),
    retract: ({ id }) => counsellor.attempt(retractDocument, { params: { id } }),
    settle: ({ id }, settled_as) =>
      counsellor.attempt(settleRejection, { params: { id }, body: { settled_as } }),
  };
}

describe("a document that staff add", () => {
  test("is born verified and locked, and only the student is told", async () => {
    const { student, counsellor, add } = await pair();
    const letter = await add({ type: "offer_letter" });
    expect(letter).toMatchObject({
      status: "verified",
      added_by_staff: true,
      reviewed_by: counsellor.id,
    });
    expect(await documentsOf(student)).toEqual([letter]);
    expect((await student.attempt(deleteDocument, { params: { id: letter.id } })).status).toBe(409);
    expect(await noticesOf(student)).toMatchObject([{ subject_id: letter.id }]);
    expect(await noticesOf(counsellor)).toEqual([]);
  });

  test("takes the place of a rejected one in the student's notices too", async () => {
    const { student, counsellor, add } = await pair();
    const rejected = await review(counsellor, await upload(student), "Too blurred");
    const { id } = await add({ replaces_id: rejected.id });
    expect(await noticesOf(student)).toMatchObject([{ subject_id: id }]);
  });

  test("needs its student named, and a student who names themselves gains nothing", async () => {
    const { student, counsellor } = await pair();
    expect((await tryUpload(counsellor)).error.fields).toHaveProperty("student_id");
    const own = await upload(student, {
      student_id: student.id,
      status: "verified",
      added_by_staff: true,
    });
    expect(own).toMatchObject({ status: "pending", added_by_staff: false });
  });

  test("counts towards the 30 until it is retracted, as a rejection does until it is let go", async () => {
    const { student, counsellor, add, retract, settle } = await pair();
    const rejected = await review(counsellor, await upload(student), "It has expired");
    const [first] = await Promise.all(Array.from({ length: 29 }, () => add()));
    await expect(add()).rejects.toThrow("at most 30");
    await retract(first);
    await upload(student);
    await expect(upload(student)).rejects.toThrow("at most 30");
    await settle(rejected, "not_needed");
    await add();
    await expect(upload(student, { replaces_id: rejected.id })).rejects.toThrow("at most 30");
  });
});

describe("retracting", () => {
  test("keeps the record, and erases the file, its previews and its name", async () => {
    const { student, counsellor, add, retract } = await pair();
    const file = new File([await photoFile()], "Rohan Shah offer.jpg");
    const { id } = await add({}, file);
    const [first, repeat] = await Promise.all([retract({ id }), retract({ id })]);

    expect(first.body).toMatchObject({
      name: "file.jpg",
      retracted_by: counsellor.id,
      retracted_at: expect.any(String),
    });
    expect(repeat.body).toEqual(first.body);
    expect(await add({ id }, file), "a late repeat of the upload").toEqual(first.body);
    expect(await documentsOf(student)).toEqual([first.body]);
    expect(await storedKeys(server.platform, student)).toEqual([]);
    for (const variant of FILE_VARIANTS) {
      const request = { params: { id }, query: { variant } };
      expect((await student.attempt(getDocumentFile, request)).status).toBe(404);
    }
  });

  test("is refused for what the student uploaded", async () => {
    const { student, counsellor, retract } = await pair();
    const own = await review(counsellor, await upload(student));
    expect((await retract(own)).error.code).toBe("students_own");
  });

  test("makes the version before current again, and free to be replaced", async () => {
    const { student, counsellor, add, retract } = await pair();
    const own = await review(counsellor, await upload(student));
    await retract(await add({ replaces_id: own.id }));
    expect(papersOf(await documentsOf(student))).toMatchObject([{ latest: own, verified: own }]);
    const right = await add({ replaces_id: own.id });
    expect(papersOf(await documentsOf(student))).toMatchObject([{ latest: right }]);
  });
});

test("a settled rejection keeps its reason, and is settled once", async () => {
  const { student, counsellor, settle } = await pair();
  const pending = await upload(student);
  expect((await settle(pending, "completed")).error.code).toBe("not_rejected");
  await review(counsellor, pending, "A page is missing");

  const { body } = await settle(pending, "completed");
  expect(body).toMatchObject({
    status: "rejected",
    reject_reason: "A page is missing",
    settled_as: "completed",
    settled_by: counsellor.id,
  });
  expect((await settle(pending, "completed")).body).toEqual(body);
  expect((await settle(pending, "not_needed")).error.code).toBe("already_settled");
  expect(await documentsOf(student)).toEqual([body]);
});
