import { updateProfile } from "@overseas/domain/accounts/endpoints";
import {
  editApplication,
  getApplication,
  moveApplication,
  startApplication,
} from "@overseas/domain/applications/endpoints";
import { listInstitutes } from "@overseas/domain/institutes/endpoints";
import { raiseMarks, sendMessage } from "@overseas/domain/messages/endpoints";
import { expect, test } from "vitest";
import { COMING_INTAKE } from "../testing/coming-intake.ts";
import { testServer } from "../testing/test-server.ts";

const server = await testServer();
const { student, counsellor } = await server.pair();
const institute = await server.institute();
const draft = { institute_id: institute.id, course: "MSc Glaciology", intake: COMING_INTAKE };
const thread = { id: student.id };

test("null means left out, so it is refused only where a value is required", async () => {
  const optional = { id: null, student_id: null, previous_application_id: null };
  await student.call(startApplication, { body: { ...draft, ...optional } });
  await student.call(raiseMarks, { params: thread, body: { delivered_seq: null, read_seq: 0 } });
  const { error } = await student.attempt(startApplication, {
    body: { ...draft, ...optional, course: null },
  });
  expect(Object.keys(error.fields)).toEqual(["course"]);
});

test("in a PATCH null asks to clear a field, so one that cannot be cleared is refused", async () => {
  const { error } = await student.attempt(updateProfile, { body: { phone: null } });
  expect(Object.keys(error.fields)).toEqual(["phone"]);
});

test("a blank in a query or a form means left out", async () => {
  const query = { q: "", destination: "", cursor: "" };
  expect((await student.call(listInstitutes, { query })).items).toHaveLength(1);
  const sent = await student.call(sendMessage, {
    params: thread,
    body: { id: crypto.randomUUID(), body: "", application_id: "", destination: "" },
    file: new File(["%PDF-1.7\n"], "offer.pdf"),
  });
  expect(sent.about).toBeNull();
});

test("an id of any UUID version is looked up, or kept", async () => {
  const id = "00000000-0000-0000-0000-000000000001";
  expect((await student.attempt(getApplication, { params: { id } })).status).toBe(404);
  expect(
    (await student.call(startApplication, { body: { ...draft, id, course: "MSc Geology" } })).id,
  ).toBe(id);
});

test("an id in upper case is the same id", async () => {
  await counsellor.call(updateProfile, { body: { branch_id: counsellor.branch_id.toUpperCase() } });
  const another = { ...draft, course: "MSc Hydrology" };
  const params = { id: (await student.call(startApplication, { body: another })).id };
  await counsellor.call(moveApplication, {
    params,
    body: { from_status: "draft", to_status: "submitted" },
  });
  const body = { institute_id: institute.id.toUpperCase(), intake: "Jan 2028" };
  expect((await counsellor.call(editApplication, { params, body })).intake).toBe("Jan 2028");
});
