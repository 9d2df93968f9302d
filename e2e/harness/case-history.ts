import { randomUUID } from "node:crypto";
import { hashPassword } from "@overseas/api/features/sign-in/passwords";
import { Caller } from "@overseas/api/testing/caller";
import type { Cast, Person } from "@overseas/api/testing/cast";
import { pdfFile } from "@overseas/api/testing/sample-files";
import { logIn } from "@overseas/domain/accounts/endpoints";
import {
  listApplications,
  moveApplication,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import {
  getDocumentFile,
  listDocuments,
  reviewDocument,
  uploadDocument,
} from "@overseas/domain/documents/endpoints";
import {
  getAttachment,
  listMessages,
  raiseMarks,
  sendMessage,
} from "@overseas/domain/messages/endpoints";
import { expect } from "@playwright/test";

const CREDENTIALS = { email: "asha@example.com", password: "a password worth keeping" };
const NOTE = "Sent with both transcripts";
const QUESTION = "क्या मेरा आवेदन पहुँच गया? 🎓";
const PASSPORT = pdfFile(300, "passport.pdf");
const LETTER = pdfFile(200, "letter.pdf");

/** Writes one student's short history through the API: what a backup or an upgrade must not lose. */
export async function writeCaseHistory(cast: Cast): Promise<Person> {
  const counsellor = await cast.counsellor();
  const password_hash = await hashPassword(CREDENTIALS.password);
  const student = await cast.student(counsellor, { email: CREDENTIALS.email, password_hash });
  const thread = { id: student.id };

  const { id } = await student.call(startApplication, {
    body: {
      institute_id: (await cast.institute()).id,
      course: "MSc Data Science",
      intake: `Sep ${new Date().getFullYear() + 1}`,
    },
  });
  await counsellor.call(moveApplication, {
    params: { id },
    body: { from_status: "draft", to_status: "submitted", note: NOTE },
  });
  const document = await student.call(uploadDocument, {
    body: { category: "identity", type: "Passport" },
    file: PASSPORT,
  });
  await counsellor.call(reviewDocument, {
    params: { id: document.id },
    body: { status: "verified" },
  });
  await student.call(sendMessage, { params: thread, body: { id: randomUUID(), body: QUESTION } });
  await counsellor.call(raiseMarks, { params: thread, body: { read_seq: 1 } });
  await counsellor.call(sendMessage, {
    params: thread,
    body: { id: randomUUID(), body: "Yes" },
    file: LETTER,
  });
  return student;
}

/** Signs in as that student with their password, and finds all of it. */
export async function expectCaseHistory(url: string): Promise<Caller & { refresh_token: string }> {
  const { profile, access_token, refresh_token } = await new Caller(url).call(logIn, {
    body: CREDENTIALS,
  });
  const student = new Caller(url, profile.id, access_token);
  expect(profile.counsellor?.full_name).toBe("Meera Kulkarni");

  expect((await student.call(listApplications, { query: {} })).items).toMatchObject([
    {
      course: "MSc Data Science",
      status: "submitted",
      next_step: { text: "A decision on the application", owner: "institute", due_on: null },
      events: [{ kind: "created" }, { note: NOTE }],
    },
  ]);
  const documents = (await student.call(listDocuments, { query: {} })).items;
  expect(documents).toMatchObject([{ type: "Passport", status: "verified" }]);
  const thread = await student.call(listMessages, { params: { id: student.id }, query: {} });
  expect(thread).toMatchObject({ items: [{ body: QUESTION }, { body: "Yes" }] });
  expect(thread.items[0]!.read_at).not.toBeNull();

  const passport = await student.attempt(getDocumentFile, { params: { id: documents[0]!.id } });
  expect(passport.body).toEqual(await PASSPORT.bytes());
  const letter = await student.attempt(getAttachment, {
    params: { id: student.id, message_id: thread.items[1]!.id },
  });
  expect(letter.body).toEqual(await LETTER.bytes());
  return Object.assign(student, { refresh_token: refresh_token! });
}
