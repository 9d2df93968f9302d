import { randomUUID } from "node:crypto";
import * as endpoints from "@overseas/domain/messages/endpoints";
import { aboutTheStudent } from "../../testing/access-case.ts";
import type { AccessCase } from "../../testing/access-case.ts";
import { pdfFile } from "../../testing/sample-files.ts";

export const accessCases: AccessCase[] = [
  aboutTheStudent(endpoints.sendMessage, { body: { id: randomUUID(), body: "Hello" } }),
  aboutTheStudent(endpoints.listMessages),
  aboutTheStudent(endpoints.searchMessages, { query: { q: "visa" } }),
  aboutTheStudent(endpoints.countUnread),
  aboutTheStudent(endpoints.sayTyping),
  {
    endpoint: endpoints.markAnswered,
    guards: "student",
    async arrange({ student }) {
      const params = { id: student.id };
      const body = { id: randomUUID(), body: "Thanks" };
      await student.call(endpoints.sendMessage, { params, body });
      return { params, body: { seq: 1 } };
    },
  },
  {
    endpoint: endpoints.listThreads,
    guards: "student",
    arrange: ({ student }) => ({ query: { student_id: student.id } }),
  },
  {
    endpoint: endpoints.raiseMarks,
    guards: "student",
    async arrange({ student, counsellor }) {
      const params = { id: student.id };
      const body = { id: randomUUID(), body: "Hello" };
      await counsellor.call(endpoints.sendMessage, { params, body });
      return { params, body: { read_seq: 1 } };
    },
  },
  {
    endpoint: endpoints.getAttachment,
    guards: "student",
    async arrange({ student }) {
      const params = { id: student.id, message_id: randomUUID() };
      const body = { id: params.message_id };
      await student.call(endpoints.sendMessage, { params, body, file: pdfFile() });
      return { params };
    },
  },
  // These two span the caller's own threads; receipts.test.ts shows that they reach no other.
  { endpoint: endpoints.listUndelivered, guards: "nothing" },
  { endpoint: endpoints.acknowledgeDeliveries, guards: "nothing" },
];
