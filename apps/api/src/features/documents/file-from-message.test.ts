import { randomUUID } from "node:crypto";
import {
  deleteDocument,
  fileFromMessage,
  getDocumentFile,
} from "@overseas/domain/documents/endpoints";
import { getAttachment, sendMessage } from "@overseas/domain/messages/endpoints";
import exifr from "exifr";
import { expect, test } from "vitest";
import { documentsOf, sendAsMessage, storedKeys } from "../../testing/document-steps.ts";
import { locatedPicture } from "../../testing/sample-files.ts";
import { testServer } from "../../testing/test-server.ts";

const server = await testServer();
const file = (person, body) =>
  person.attempt(fileFromMessage, { body: { category: "visa", type: "Loan letter", ...body } });

test("a student's filing is pending, and deleting it leaves the message whole", async () => {
  const { student, counsellor } = await server.pair();
  const photo = new File([await locatedPicture("jpeg")], "Loan.jpg");
  const message_id = await sendAsMessage(counsellor, student, photo);
  const before = await storedKeys(server.platform, student);
  const { body: document } = await file(student, { message_id });
  expect(document).toMatchObject({ status: "pending", name: "Loan.jpg", preview: { width: 400 } });
  const params = { id: document.id };
  const filed = await student.attempt(getDocumentFile, { params });

  await student.call(deleteDocument, { params });
  const attached = await student.attempt(getAttachment, { params: { id: student.id, message_id } });
  expect(await storedKeys(server.platform, student)).toEqual(before);
  expect(Buffer.compare(attached.body, filed.body)).toBe(0);
  expect(attached.body).toHaveLength(photo.size);
  expect(await exifr.gps(attached.body), "neither has a position").toBeUndefined();
});

test("a counsellor's filing is verified, and a repeat makes no second", async () => {
  const { student, counsellor } = await server.pair();
  const body = { id: randomUUID(), message_id: await sendAsMessage(student, student) };
  await Promise.all([file(counsellor, body), file(counsellor, body)]);
  expect(await documentsOf(student)).toMatchObject([
    { id: body.id, status: "verified", reviewed_by: counsellor.id },
  ]);
  expect(await storedKeys(server.platform, student)).toHaveLength(2);
});

test("a message with no file, or none at all, is refused", async () => {
  const { student } = await server.pair();
  const body = { id: randomUUID(), body: "I will send it tomorrow" };
  await student.call(sendMessage, { params: { id: student.id }, body });
  expect((await file(student, { message_id: body.id })).error.fields).toEqual({
    message_id: "That message has no file",
  });
  expect((await file(student, { message_id: randomUUID() })).status).toBe(404);
});
